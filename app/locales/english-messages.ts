import { account } from './en/account';
import { coach } from './en/coach';
import { common } from './en/common';
import { community } from './en/community';
import { errors } from './en/errors';
import { exercises } from './en/exercises';
import { hydration } from './en/hydration';
import { injuries } from './en/injuries';
import { metrics } from './en/metrics';
import { moderation } from './en/moderation';
import { notifications } from './en/notifications';
import { nutrition } from './en/nutrition';
import { onboarding } from './en/onboarding';
import { planner } from './en/planner';
import { progress } from './en/progress';
import { routines } from './en/routines';
import { sync } from './en/sync';
import { taxonomy } from './en/taxonomy';
import { today } from './en/today';
import { transfer } from './en/transfer';
import { workout } from './en/workout';

export const englishMessages = {
  account,
  coach,
  common,
  community,
  errors,
  exercises,
  hydration,
  injuries,
  metrics,
  moderation,
  notifications,
  nutrition,
  onboarding,
  planner,
  progress,
  routines,
  sync,
  taxonomy,
  today,
  transfer,
  workout,
};
