import { ENTITY_TYPES, type Entity, type EntityType } from '@ironweek/core/sync/registry';
import { buildFileForm, createApiClient } from '@ironweek/dev/server/api-client';
import { issueResetCode } from '@ironweek/server/modules/passwords/reset-codes';
import type { ServerAdapters } from '@ironweek/server/server-context';
import { FakeMailer } from '../fakes/fake-mailer';
import { fixedPlateEstimator } from '../fakes/fake-plate-estimators';
import { buildFakeReceipt, verifyFakeReceipt } from '../fakes/fake-receipts';
import { connectCoach, issueInviteCode, sendAssignment } from './coach';
import { publishComment, publishPost, sendReport } from './community';
import { putTestEntity } from './put-entity';
import { createTestImage, uploadTestPhoto } from './test-photos';
import type { TestServer } from './test-server';
import { createTestUser, type TestUser } from './test-user';

/** The adapters that `populateDatabase` needs. */
export const fakeServerAdapters: ServerAdapters = {
  mailer: new FakeMailer(),
  plateEstimator: fixedPlateEstimator,
  receiptVerifiers: { app_store: verifyFakeReceipt },
};

export const STRONG_CSV_ROWS = [
  ['Date', 'Workout Name', 'Duration', 'Exercise Name', 'Set Order', 'Weight (kg)', 'Reps', 'Seconds', 'Notes', 'RPE'],
  ['2024-11-04 18:00:00', 'Pull', '45m', 'Tyre flip', '1', '80', '6', '0', 'Outdoors', '8'],
];

async function createStaffUser(server: TestServer, displayName: string): Promise<TestUser> {
  const user = await createTestUser(server, { displayName, role: 'staff' });
  return { ...user, ...createApiClient(server.url, { accessToken: user.accessToken, throwOnError: true }) };
}

async function populateAccount(server: TestServer, user: TestUser, peer: TestUser, outsider: TestUser) {
  const savedEntities: Partial<Record<EntityType, Entity>> = {};
  for (const type of ENTITY_TYPES) savedEntities[type] = await putTestEntity(user, type);
  const entities = savedEntities as { [Type in EntityType]: Entity<Type> };
  await user.delete(`/water/${(await putTestEntity(user, 'water')).id}`);
  const importResponse = await user.post<{ importId: string }>('/imports', buildFileForm(STRONG_CSV_ROWS.join('\n')));
  await user.post('/scan', buildFileForm(await createTestImage().jpeg().toBuffer()));
  await user.post('/me/premium', buildFakeReceipt(user.id));
  await user.put('/me/privacy', { showPRs: true, showStreak: true, showAchievements: true, showWorkouts: true });
  await user.put('/me/notification-settings', { coach_connected: false });
  await user.put('/me/device-token', { token: `token-of-${user.id}`, platform: 'ios' });

  const photoUrl = await uploadTestPhoto(user);
  const { id: postId } = await publishPost(user, { photoUrl, sessionId: entities.session.id });
  const { id: commentId } = await publishComment(peer, postId);
  await peer.put(`/follows/${user.id}`);
  await peer.put(`/posts/${postId}/reactions/fire`);
  await sendReport(outsider, 'post', postId);
  await user.put(`/blocks/${outsider.id}`);

  await connectCoach(peer, user);
  await sendAssignment(user, peer, entities.routine.id);
  const inviteCode = await issueInviteCode(user);
  await issueResetCode(server.database, server.context.config, user.id);
  const unusedPhotoUrl = await uploadTestPhoto(user);
  return {
    user,
    entities,
    importId: importResponse.body.importId,
    photoUrl,
    unusedPhotoUrl,
    postId,
    commentId,
    inviteCode,
  };
}

export type PopulatedAccount = Awaited<ReturnType<typeof populateAccount>>;

/** Fills every table, with two staff accounts that follow and coach each other and a suspended one that both block. */
export async function populateDatabase(server: TestServer) {
  const [first, second] = [await createStaffUser(server, 'Ana'), await createStaffUser(server, 'Ben')];
  const outsider = await createTestUser(server);
  const accounts = [
    await populateAccount(server, first, second, outsider),
    await populateAccount(server, second, first, outsider),
  ] as const;
  await first.post('/moderation/actions', {
    action: 'suspend',
    targetType: 'user',
    targetId: outsider.id,
    reason: 'spam',
  });
  return { accounts, outsider };
}
