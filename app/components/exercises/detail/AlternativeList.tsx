import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useExerciseAlternatives } from '../../../hooks/use-exercise-alternatives';
import type { Exercise } from '../../../hooks/use-exercise-lookup';
import { useOpenExercise } from '../../../hooks/use-open-exercise';
import { spacing } from '../../../theme/tokens';
import { SectionHeader } from '../../common/SectionHeader';
import { Column } from '../../common/Stack';
import { ExerciseCard } from '../browser/ExerciseCard';

const MAX_ALTERNATIVE_COUNT = 6;

export function AlternativeList({ exercise, loadsActiveInjury }: { exercise: Exercise; loadsActiveInjury: boolean }) {
  const { t } = useTranslation();
  const openExercise = useOpenExercise();
  const alternatives = useExerciseAlternatives(exercise).slice(0, MAX_ALTERNATIVE_COUNT);
  const title = t(loadsActiveInjury ? 'exercises.detail.sparingAlternatives' : 'exercises.detail.alternatives');
  if (alternatives.length === 0) return null;

  return (
    <Column role="group" aria-label={title} gap="sm">
      <SectionHeader title={title} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {alternatives.map((alternative) => (
          <View key={alternative.id} style={styles.cell}>
            <ExerciseCard exercise={alternative} onPress={openExercise} />
          </View>
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
  cards: { paddingHorizontal: spacing.lg - spacing.md / 2 },
  cell: { width: 164 },
});
