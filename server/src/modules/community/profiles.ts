import { DEFAULT_PRIVACY_SETTINGS, type PrivacySettings, type PublicProfile } from '@ironweek/core/community/profile';
import { WORKOUT_PREVIEW_LENGTH } from '@ironweek/core/community/shared-training';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { selectJsonArray } from '../../database/json';
import { createDenial, requireAccess, type Viewer } from '../access/service';
import { isUserVisible } from '../access/visibility';
import { users } from '../accounts/tables';
import { getUser } from '../accounts/users';
import { personalRecords } from '../progress/tables';
import { getTrainingTotals } from '../progress/training-totals';
import { sessionSummaries } from '../sessions/tables';
import { buildListedPersonFields } from './person-fields';
import { buildSharedWorkout, selectSharedRecords } from './shared-training';
import { follows, posts, privacySettings } from './tables';

const PROFILE_RECORD_COUNT = 3;
const PROFILE_WORKOUT_COUNT = 3;

export async function getPrivacySettings(executor: Executor, userId: string) {
  const [settings] = await executor.select().from(privacySettings).where(eq(privacySettings.userId, userId));
  return settings ?? { userId, ...DEFAULT_PRIVACY_SETTINGS };
}

/** A setting that `changes` omits keeps its value. */
export async function updatePrivacySettings(executor: Executor, userId: string, changes: Partial<PrivacySettings>) {
  const row = { ...changes, userId };
  await executor.insert(privacySettings).values(row).onConflictDoUpdate({ target: privacySettings.userId, set: row });
  return getPrivacySettings(executor, userId);
}

function selectRecentWorkouts(userId: string) {
  return selectJsonArray(
    buildSharedWorkout(WORKOUT_PREVIEW_LENGTH),
    sql`from ${sessionSummaries} where ${sessionSummaries.userId} = ${userId}
      order by ${sessionSummaries.date} desc, ${sessionSummaries.startedAt} desc limit ${PROFILE_WORKOUT_COUNT}`,
  );
}

/** The privacy settings apply to the owner too, so that their own profile is a preview of what others see. */
export async function getPublicProfile(executor: Executor, viewer: Viewer, userId: string): Promise<PublicProfile> {
  await requireAccess(executor, viewer, { kind: 'profile', ownerId: userId }, 'not_found');
  const { showPRs, showStreak, showAchievements, showWorkouts } = await getPrivacySettings(executor, userId);
  const { followerId, followeeId } = follows;
  const [profile] = await executor
    .select({
      ...buildListedPersonFields(viewer.id),
      followerCount: executor.$count(follows, and(eq(followeeId, userId), isUserVisible(viewer.id, followerId))),
      followingCount: executor.$count(follows, and(eq(followerId, userId), isUserVisible(viewer.id, followeeId))),
      postCount: executor.$count(posts, and(eq(posts.authorId, userId), eq(posts.hidden, false))),
      ...(showPRs && {
        personalRecords: selectSharedRecords(eq(personalRecords.userId, userId), PROFILE_RECORD_COUNT),
      }),
      ...(showWorkouts && { workouts: selectRecentWorkouts(userId) }),
    })
    .from(users)
    .where(eq(users.id, userId));
  if (!profile) throw createDenial('profile');
  if (!showStreak && !showAchievements) return profile;
  const { streak, achievements } = await getTrainingTotals(executor, await getUser(executor, userId));
  return { ...profile, ...(showStreak && { streak }), ...(showAchievements && { achievements }) };
}
