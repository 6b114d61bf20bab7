import { sumBy } from 'es-toolkit/math';
import type { SessionSummary } from '../sessions/session-summary';

/** A user's all-time totals. */
export interface AchievementTotals {
  sessionCount: number;
  longestStreak: number;
  recordCount: number;
  volumeKg: number;
}
export type AchievementMetric = keyof AchievementTotals;

export interface AchievementDefinition {
  code: string;
  metric: AchievementMetric;
  threshold: number;
  /** Index among the achievements of the same `metric`, from 0. */
  tier: number;
}

export interface AchievementProgress extends AchievementDefinition {
  value: number;
  /** Between 0 and 1. */
  fraction: number;
}

function defineTiers(
  metric: AchievementMetric,
  thresholds: number[],
  createCode: (threshold: number) => string,
): AchievementDefinition[] {
  return thresholds.map((threshold, tier) => ({ code: createCode(threshold), metric, threshold, tier }));
}

export const ACHIEVEMENT_DEFINITIONS: readonly AchievementDefinition[] = [
  ...defineTiers('sessionCount', [1, 10, 50, 100, 250, 500], (count) =>
    count === 1 ? 'first_workout' : `sessions_${count}`,
  ),
  ...defineTiers('longestStreak', [3, 7, 14, 30, 100, 365], (dayCount) => `streak_${dayCount}`),
  ...defineTiers('recordCount', [10, 50, 100, 250, 500, 1000], (count) => `records_${count}`),
  ...defineTiers(
    'volumeKg',
    [10_000, 50_000, 100_000, 500_000, 1_000_000, 5_000_000],
    (volumeKg) => `volume_${volumeKg}`,
  ),
];

export function computeAchievementTotals(
  sessions: readonly Pick<SessionSummary, 'state' | 'volumeKg'>[],
  recordCount: number,
  longestStreak: number,
): AchievementTotals {
  return {
    sessionCount: sumBy(sessions, (session) => (session.state === 'completed' ? 1 : 0)),
    longestStreak,
    recordCount,
    volumeKg: sumBy(sessions, (session) => session.volumeKg),
  };
}

export function computeAchievementProgress(totals: AchievementTotals): AchievementProgress[] {
  return ACHIEVEMENT_DEFINITIONS.map((definition) => {
    const value = totals[definition.metric];
    return { ...definition, value, fraction: Math.min(1, value / definition.threshold) };
  });
}

/** Lists the achievements that `totals` earn and `unlockedCodes` lacks. An unlocked achievement is never revoked. */
export function findNewAchievements(
  totals: AchievementTotals,
  unlockedCodes: readonly string[],
): AchievementDefinition[] {
  return ACHIEVEMENT_DEFINITIONS.filter(
    ({ code, metric, threshold }) => totals[metric] >= threshold && !unlockedCodes.includes(code),
  );
}
