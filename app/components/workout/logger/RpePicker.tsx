import type { DraftSet } from '@ironweek/core/workout/draft';
import { updateSets } from '@ironweek/core/workout/set-edits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../../locales/number-formats';
import { spacing } from '../../../theme/tokens';
import { Pill } from '../../common/Pill';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { editDraft, type Logger } from './logger';

const RPE_VALUES = [6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

/** The label and the nine values fill two rows of five. Pressing the selected value clears it. */
export function RpePicker({ logger, set }: { logger: Logger; set: DraftSet }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('workout.pad.rpe')} wrap style={styles.picker}>
      <Text variant="label" color="textSecondary" align="center" isFixedLayout style={styles.cell}>
        {t('workout.pad.rpe')}
      </Text>

      {RPE_VALUES.map((rpe) => (
        <Pill
          key={rpe}
          role="radio"
          label={formatNumber(rpe)}
          isSelected={rpe === set.rpe}
          onPress={() =>
            editDraft(logger, (draft) => updateSets(draft, [set.key], { rpe: rpe === set.rpe ? null : rpe }))
          }
          style={styles.cell}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  cell: { width: '20%', paddingHorizontal: spacing.xxs },
});
