import { ENTITY_TYPES, getEntityDefinition, getEntityKey } from '@ironweek/core/sync/registry';
import { BENCH_PRESS_ID } from '../../fixtures/training-history';
import type { PopulatedAccount } from '../../server/populate-database';
import { TEST_PASSWORD, type TestUser } from '../../server/test-user';
import type { KnownValues } from './valid-values';

/** Credentials and blocks name `outsider`, so that no request ends the caller's login or its access to `peer`. */
export function listKnownValues(caller: PopulatedAccount, peer: PopulatedAccount, outsider: TestUser): KnownValues {
  const { entities } = caller;
  const accounts = [caller, peer];
  const userIds = accounts.map(({ user }) => user.id);
  const photoUrls = accounts.map(({ photoUrl }) => photoUrl);
  const entityKeys = ENTITY_TYPES.map((type): [string, string[]] => [
    getEntityDefinition(type).path,
    [getEntityKey(type, entities[type])],
  ]);
  return {
    ...Object.fromEntries(entityKeys),
    '/blocks': [outsider.id],
    '/coach/clients': [peer.user.id],
    '/coach/clients/{id}/sessions': [peer.entities.session.id],
    '/coach/invite-codes': [caller.inviteCode],
    '/comments': [caller.commentId],
    '/foods': ['usda-01123', entities.customFood.id],
    '/imports': [caller.importId],
    '/media': photoUrls.map((url) => url.replace('/media/', '')),
    '/posts': accounts.map(({ postId }) => postId),
    '/users': userIds,
    avatarUrl: photoUrls,
    coachId: [peer.user.id],
    code: [peer.inviteCode],
    currentPassword: [TEST_PASSWORD],
    cursor: [''],
    dryRun: ['true', 'false'],
    email: [outsider.email, 'new@example.com'],
    exerciseId: [BENCH_PRESS_ID, 'push-up', 'assisted-pull-up', 'plank', entities.customExercise.id],
    foodId: ['usda-01123', entities.customFood.id],
    password: [TEST_PASSWORD],
    photoUrl: [caller.unusedPhotoUrl],
    query: ['', 'n', 'ben', 'brocoli'],
    refreshToken: [outsider.refreshToken],
    routineId: [entities.routine.id],
    sessionId: [entities.session.id],
    targetId: [peer.postId, caller.commentId, outsider.id],
    timeZone: ['Pacific/Kiritimati', 'etc/gmt+12', 'America/Santiago'],
    userId: userIds,
  };
}
