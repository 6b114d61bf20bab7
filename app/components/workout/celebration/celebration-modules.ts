import { findNewAchievements } from '@ironweek/core/achievements/achievements';
import { findRoutineUpdate } from '@ironweek/core/workout/routine-update';
import { Divider } from '../../common/Divider';
import { Emblem } from '../../common/Emblem';
import { Stat } from '../../common/Stat';
import { CelebrationHero } from './CelebrationHero';
import { Confetti } from './Confetti';
import { CountUpValue } from './CountUpValue';
import { Medal } from './Medal';

/** A `ModuleLoader` for what runs between Finish and the celebration's first paint. */
export function loadCelebrationModules(): unknown[] {
  return [
    [findNewAchievements, findRoutineUpdate],
    [CelebrationHero, Medal, Confetti, Emblem, CountUpValue, Stat, Divider],
  ];
}
