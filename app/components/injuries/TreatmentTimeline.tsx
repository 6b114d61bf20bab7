import type { Treatment } from '@ironweek/core/injuries/schemas';
import { sortBy } from 'es-toolkit/array';
import Pencil from '@lucide/icons/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../locales/date-formats';
import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

interface TreatmentTimelineProps {
  treatments: readonly Treatment[];
  /** Receives the index in `treatments`. Without it, the timeline is read-only. */
  onEdit?: (treatmentIndex: number) => void;
}

/** Lists treatments along a line, oldest first. */
export function TreatmentTimeline({ treatments, onEdit }: TreatmentTimelineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = sortBy(
    treatments.map((treatment, treatmentIndex) => ({ ...treatment, treatmentIndex })),
    ['date'],
  );
  return (
    <View role="list" aria-label={t('injuries.treatments.title')}>
      {entries.map(({ date, note, treatmentIndex }, position) => {
        const isLast = position === entries.length - 1;
        const dateText = formatDate(date, 'withYear');
        return (
          <Row key={treatmentIndex} role="listitem" gap="md" align="flex-start">
            <View style={styles.rail}>
              <View style={[styles.dot, isLast && styles.latestDot]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column flex={1} gap="xxs" style={!isLast && styles.entry}>
              <Text variant="caption" color="textSecondary">
                {dateText}
              </Text>
              <Text>{note}</Text>
            </Column>
            {onEdit && (
              <IconButton
                icon={Pencil}
                iconSize={16}
                label={t('injuries.treatments.editOn', { date: dateText })}
                onPress={() => onEdit(treatmentIndex)}
              />
            )}
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  dot: {
    width: 8,
    height: 8,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  latestDot: { backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.track },
  entry: { paddingBottom: spacing.md },
}));
