import { describe, expect, it } from 'vitest';
import {
  ACHIEVEMENT_DEFINITIONS,
  computeAchievementProgress,
  computeAchievementTotals,
  findNewAchievements,
} from './achievements';
import { achievementSchema } from './schemas';

const ZERO_TOTALS = computeAchievementTotals([], 0, 0);

describe('achievements', () => {
  it.each([
    ['first_workout', 'sessionCount', 1],
    ['streak_7', 'longestStreak', 7],
    ['streak_30', 'longestStreak', 30],
    ['records_10', 'recordCount', 10],
    ['sessions_100', 'sessionCount', 100],
    ['volume_10000', 'volumeKg', 10_000],
  ])('unlocks %s once, when %s reaches %d', (code, metric, threshold) => {
    const findCodes = (value: number, unlockedCodes: string[]) =>
      findNewAchievements({ ...ZERO_TOTALS, [metric]: value }, unlockedCodes).map((definition) => definition.code);
    expect(findCodes(threshold - 1, [])).not.toContain(code);
    expect(findCodes(threshold, [])).toContain(code);
    expect(findCodes(threshold, [code])).not.toContain(code);
  });

  it('defines distinct codes that the schema accepts', () => {
    const codes = ACHIEVEMENT_DEFINITIONS.map(({ code }) => achievementSchema.shape.code.parse(code));
    expect(new Set(codes).size).toBe(ACHIEVEMENT_DEFINITIONS.length);
  });

  it('reports progress from completed sessions, capped at 1', () => {
    const totals = computeAchievementTotals(
      [
        { state: 'completed', volumeKg: 2500 },
        { state: 'discarded', volumeKg: 0 },
      ],
      25,
      0,
    );
    const fractions = Object.fromEntries(
      computeAchievementProgress(totals).map(({ code, fraction }) => [code, fraction]),
    );
    expect(fractions).toMatchObject({ sessions_10: 0.1, records_10: 1, records_50: 0.5, volume_10000: 0.25 });
  });
});
