import { FREE_SCANS_PER_DAY } from '@ironweek/core/nutrition/scan';
import Check from '@lucide/icons/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../../theme/themes';
import { spacing } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';
import { ListGroup } from '../../common/ListGroup';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';

const FREE_FEATURES = ['training', 'progress', 'community'] as const;

/** Shows a check mark when there is no `text`. */
function PlanCell({ text, color }: { text?: string; color: ColorName }) {
  return (
    <Column align="center" style={styles.cell}>
      {text ? (
        <Text variant="label" color={color} align="center" isFixedLayout>
          {text}
        </Text>
      ) : (
        <Icon icon={Check} color={color} />
      )}
    </Column>
  );
}

function FeatureRow({ feature, free, premium }: { feature: string; free?: string; premium?: string }) {
  const { t } = useTranslation();
  const included = t('account.premium.included');
  const label = t('account.premium.comparison', { feature, free: free ?? included, premium: premium ?? included });
  return (
    <Row accessible tabIndex={0} role="group" aria-label={label} style={styles.row}>
      <Text weight={premium ? 'semibold' : undefined} style={styles.feature}>
        {feature}
      </Text>
      <PlanCell text={free} color="textSecondary" />
      <PlanCell text={premium} color="record" />
    </Row>
  );
}

export function PlanComparison() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <Row aria-hidden justify="flex-end" style={styles.row}>
        <PlanCell text={t('account.premium.free')} color="textSecondary" />
        <PlanCell text={t('account.premium.title')} color="record" />
      </Row>
      <FeatureRow
        feature={t('account.premium.features.scans')}
        free={t('account.premium.scanLimit', { count: FREE_SCANS_PER_DAY })}
        premium={t('account.premium.unlimited')}
      />
      {FREE_FEATURES.map((feature) => (
        <FeatureRow key={feature} feature={t(`account.premium.features.${feature}`)} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: 10 },
  feature: { flex: 1 },
  cell: { width: 82 },
});
