import type { LocalDate } from '@ironweek/core/dates/local-date';
import { sumMacros } from '@ironweek/core/nutrition/macros';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useNutritionTargets } from '../../hooks/use-nutrition-targets';
import { useWaterDay } from '../../hooks/use-water-day';
import { useEntitiesInRange } from '../../store/entities';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { PressableScale } from '../common/PressableScale';
import { Column } from '../common/Stack';
import { AddGlassButton } from '../hydration/AddGlassButton';
import { WaterAmount, WaterBar } from '../hydration/WaterProgress';
import { GroupSyncBadge } from '../sync/GroupSyncBadge';
import { CalorieRing } from './CalorieRing';

function DayCalories({ date }: { date: LocalDate }) {
  const navigation = useNavigation();
  const { entities: entries } = useEntitiesInRange('meal', date, date);
  const targets = useNutritionTargets();
  return (
    <PressableScale
      onPress={() => navigation.navigate('Tabs', { screen: 'Nutrition', params: { date: undefined } })}
      style={styles.calories}
    >
      <CalorieRing kcal={sumMacros(entries).kcal} targetKcal={targets.kcal} />
      <View style={styles.mealStatus}>
        <GroupSyncBadge type="meal" entities={entries} />
      </View>
    </PressableScale>
  );
}

function DayWater({ date }: { date: LocalDate }) {
  const { logs, progress } = useWaterDay(date);
  return (
    <Column flex={1} gap="md" justify="space-between">
      <Column gap="sm">
        <WaterAmount {...progress} status={<GroupSyncBadge type="water" entities={logs} />} />
        <WaterBar {...progress} />
      </Column>
      <AddGlassButton date={date} />
    </Column>
  );
}

/** Calories and water on Today. */
export function DailyNutritionCard({ date }: { date: LocalDate }) {
  return (
    <Card style={styles.card}>
      <DayCalories date={date} />
      <Divider isVertical />
      <DayWater date={date} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg, paddingVertical: 14 },
  calories: { flex: 1, justifyContent: 'center' },
  mealStatus: { position: 'absolute', top: 0, right: 0 },
});
