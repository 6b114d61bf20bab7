import type { Feature } from './feature';
import { accountFeature } from './routes/account';
import { coachFeature } from './routes/coach';
import { communityFeature } from './routes/community';
import { exercisesFeature } from './routes/exercises';
import { hydrationFeature } from './routes/hydration';
import { injuriesFeature } from './routes/injuries';
import { metricsFeature } from './routes/metrics';
import { moderationFeature } from './routes/moderation';
import { notificationsFeature } from './routes/notifications';
import { nutritionFeature } from './routes/nutrition';
import { plannerFeature } from './routes/planner';
import { progressFeature } from './routes/progress';
import { routinesFeature } from './routes/routines';
import { syncFeature } from './routes/sync';
import { transferFeature } from './routes/transfer';
import { workoutFeature } from './routes/workout';

export const features: Feature[] = [
  accountFeature,
  coachFeature,
  communityFeature,
  exercisesFeature,
  hydrationFeature,
  injuriesFeature,
  metricsFeature,
  moderationFeature,
  notificationsFeature,
  nutritionFeature,
  plannerFeature,
  progressFeature,
  routinesFeature,
  syncFeature,
  transferFeature,
  workoutFeature,
];
