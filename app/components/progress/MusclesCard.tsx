import type { ExerciseLookup } from '@ironweek/core/exercises/schemas';
import { computeMuscleLoads } from '@ironweek/core/progress/muscle-load';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { getMuscleLabel } from '../exercises/exercise-labels';
import { MuscleHeatMap } from '../exercises/MuscleHeatMap';

const LISTED_MUSCLE_COUNT = 6;
const MAP_HEIGHT = 168;

interface MusclesCardProps {
  summaries: readonly SessionSummary[];
  lookupExercise: ExerciseLookup;
  /** A control beside the title. */
  action?: ReactNode;
}

/** The body map of the muscles that `summaries` trained, beside the highest set counts. */
export function MusclesCard({ summaries, lookupExercise, action }: MusclesCardProps) {
  const { t } = useTranslation();
  const loads = computeMuscleLoads(
    summaries.flatMap(({ exercises }) => exercises),
    lookupExercise,
  );
  return (
    <Card style={styles.card}>
      <Row wrap gap="sm" justify="space-between">
        <Text role="heading" variant="heading">
          {t('progress.muscles.title')}
        </Text>
        {action}
      </Row>
      {loads.length === 0 ? (
        <Text color="textSecondary">{t('progress.muscles.empty')}</Text>
      ) : (
        <Row gap="md">
          <MuscleHeatMap
            height={MAP_HEIGHT}
            intensityByMuscle={Object.fromEntries(loads.map(({ muscle, intensity }) => [muscle, intensity]))}
          />
          <Column flex={1} gap="xs">
            <Text variant="overline" color="textMuted" align="right" isFixedLayout>
              {t('progress.totals.setCount')}
            </Text>
            {loads.slice(0, LISTED_MUSCLE_COUNT).map(({ muscle, setCount }) => (
              <Row key={muscle} accessible gap="sm">
                <Text color="textSecondary" numberOfLines={1} isFixedLayout style={styles.muscle}>
                  {getMuscleLabel(muscle)}
                </Text>
                <Text variant="label" isFixedLayout>
                  {setCount}
                </Text>
              </Row>
            ))}
          </Column>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, muscle: { flex: 1 } });
