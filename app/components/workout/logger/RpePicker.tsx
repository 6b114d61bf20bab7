import type { DraftSet } from '@ironweek/core/workout/draft';
import { updateSets } from '@ironweek/core/workout/set-edits';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { formatNumber } from '../../../locales/number-formats';
import { sizes, spacing } from '../../../theme/tokens';
import { Pill } from '../../common/Pill';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { editDraft, type Logger } from './logger';

const RPE_VALUES = [10, 9.5, 9, 8.5, 8, 7.5, 7, 6.5, 6];

/** Pressing the selected value clears it. */
export function RpePicker({ logger, set }: { logger: Logger; set: DraftSet }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('workout.pad.rpe')} gap="sm" style={styles.picker}>
      <Text variant="label" color="textSecondary" isFixedLayout>
        {t('workout.pad.rpe')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.values}
      >
        {RPE_VALUES.map((rpe) => (
          <Pill
            key={rpe}
            role="radio"
            label={formatNumber(rpe)}
            isSelected={rpe === set.rpe}
            onPress={() =>
              editDraft(logger, (draft) => updateSets(draft, [set.key], { rpe: rpe === set.rpe ? null : rpe }))
            }
            style={styles.value}
          />
        ))}
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1 },
  values: { gap: spacing.xs },
  value: { minWidth: sizes.touchTarget },
});
