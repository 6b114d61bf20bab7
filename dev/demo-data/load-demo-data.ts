import type { User } from '@ironweek/core/accounts/user';
import { addDays, getDeviceDate, getDeviceInstant } from '@ironweek/core/dates/local-date';
import type { Database } from '@ironweek/server/database/database';
import { users } from '@ironweek/server/modules/accounts/tables';
import { updateUser } from '@ironweek/server/modules/accounts/users';
import { eq, sql } from 'drizzle-orm';
import { createApiClient, signUpAccount } from '../server/api-client';
import { loadCoachDemoData } from './coach';
import { loadCommunityDemoData } from './community';
import { DEMO_PASSWORD, demoAccounts, demoLifterAccounts, type DemoAccount } from './demo-accounts';
import type { DemoDataLoader, DemoUser } from './demo-context';
import { loadExercisesDemoData } from './exercises';
import { loadInjuriesDemoData } from './injuries';
import { loadNutritionDemoData } from './nutrition';
import { loadPlannerDemoData } from './planner';
import { createRandomSource } from './random-source';
import { loadRoutinesDemoData } from './routines';
import { loadTrainingDemoData } from './training';

const HISTORY_DAY_COUNT = 26 * 7;

/** In load order: a loader can read what the earlier ones wrote. */
const featureLoaders: Record<string, DemoDataLoader> = {
  exercises: loadExercisesDemoData,
  routines: loadRoutinesDemoData,
  planner: loadPlannerDemoData,
  injuries: loadInjuriesDemoData,
  training: loadTrainingDemoData,
  nutrition: loadNutritionDemoData,
  community: loadCommunityDemoData,
  coach: loadCoachDemoData,
};

async function loadDemoData(baseUrl: string, database: Database): Promise<void> {
  const today = getDeviceDate(new Date());
  const signUpDate = addDays(today, -HISTORY_DAY_COUNT);
  const createdAt = getDeviceInstant(signUpDate, '06:00').toISOString();

  async function createDemoUser(account: DemoAccount, role: User['role'] = 'trainee'): Promise<DemoUser> {
    // Removes what an interrupted load left behind.
    await database.delete(users).where(eq(users.email, account.email));
    const definition = { ...account, password: DEMO_PASSWORD, onboardingCompleted: true };
    const { user, accessToken } = await signUpAccount(baseUrl, definition);
    const changes = { role, createdAt, disclaimerAcceptedAt: createdAt };
    await updateUser(database, user.id, changes);
    return { ...user, ...changes, ...createApiClient(baseUrl, { accessToken, throwOnError: true }) };
  }

  const demoUsers = {
    trainee: await createDemoUser(demoAccounts.trainee),
    coach: await createDemoUser(demoAccounts.coach, 'coach'),
    moderator: await createDemoUser(demoAccounts.moderator, 'staff'),
    lifters: [] as DemoUser[],
  };
  for (const account of demoLifterAccounts) demoUsers.lifters.push(await createDemoUser(account));
  for (const [feature, loadFeature] of Object.entries(featureLoaders)) {
    await loadFeature({ ...demoUsers, signUpDate, today, database, random: createRandomSource(feature) });
  }
}

/** Writes the demo data through the API at `baseUrl`, unless `database` records a completed load. */
export async function loadDemoDataOnce(baseUrl: string, database: Database): Promise<void> {
  await database.execute(sql`create schema if not exists development`);
  await database.execute(sql`create table if not exists development.demo_data_loads (loaded_at timestamptz)`);
  const { rowCount } = await database.execute(sql`select from development.demo_data_loads`);
  if (rowCount) return;
  await loadDemoData(baseUrl, database);
  await database.execute(sql`insert into development.demo_data_loads values (now())`);
}
