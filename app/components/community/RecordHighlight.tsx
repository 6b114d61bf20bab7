import type { SharedRecord } from '@ironweek/core/community/shared-training';
import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { shortenName } from '../../locales/name-format';
import { formatRecordGain, formatRecordParts, joinValueParts } from '../../locales/record-formats';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Stat } from '../common/Stat';
import { Text } from '../common/Text';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { getSharedExerciseName } from './workout-text';

/** Leaves room for the word "record" in the title's two lines. */
const MAX_TITLE_NAME_LENGTH = 24;

export function RecordHighlight({ record }: { record: SharedRecord }) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const gain = formatRecordGain(record, unit);
  return (
    <Card tone="record" padding="none" style={styles.card}>
      <Column flex={1} style={styles.text}>
        <Row gap="sm">
          <Icon icon={Trophy} color="record" size={14} />
          <Text variant="overline" color="record" weight="semibold" numberOfLines={2} style={styles.title}>
            {t('community.post.recordTitle', {
              exercise: shortenName(getSharedExerciseName(record), MAX_TITLE_NAME_LENGTH),
            })}
          </Text>
        </Row>
        <Stat variant="displayLarge" {...formatRecordParts(record.kind, record.value, unit)} />
        <Text color="textSecondary">
          {t(`workout.records.kind.${record.kind}`)}
          {gain && ' · '}
          {gain && (
            <Text variant="label" color="record">
              {joinValueParts(gain).replace(' ', '\u00a0')}
            </Text>
          )}
        </Text>
      </Column>
      <ExerciseThumbnail exerciseId={record.exerciseId} size={96} style={styles.figure} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs, borderRadius: radii.md },
  text: { paddingVertical: spacing.md, paddingLeft: spacing.lg },
  title: { flex: 1 },
  figure: { backgroundColor: 'transparent' },
});
