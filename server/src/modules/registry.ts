import type { ServerModule } from '../server-module';
import { accountsModule } from './accounts/routes';
import { coachModule } from './coach/routes';
import { communityModule } from './community/routes';
import { exercisesModule } from './exercises/routes';
import { exportsModule } from './exports/routes';
import { foodsModule } from './foods/routes';
import { healthModule } from './health/routes';
import { importsModule } from './imports/routes';
import { mealsModule } from './meals/routes';
import { mediaModule } from './media/routes';
import { moderationModule } from './moderation/routes';
import { notificationsModule } from './notifications/routes';
import { passwordsModule } from './passwords/routes';
import { premiumModule } from './premium/routes';
import { progressModule } from './progress/routes';
import { rateLimitsModule } from './rate-limits/routes';
import { routinesModule } from './routines/routes';
import { scansModule } from './scans/routes';
import { sessionsModule } from './sessions/routes';
import { syncModule } from './sync/routes';

export const serverModules: ServerModule[] = [
  accountsModule,
  coachModule,
  communityModule,
  exercisesModule,
  exportsModule,
  foodsModule,
  healthModule,
  importsModule,
  mealsModule,
  mediaModule,
  moderationModule,
  notificationsModule,
  passwordsModule,
  premiumModule,
  progressModule,
  rateLimitsModule,
  routinesModule,
  scansModule,
  sessionsModule,
  syncModule,
];
