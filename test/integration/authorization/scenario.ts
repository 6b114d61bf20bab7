import { randomUUID } from 'node:crypto';
import { addDays, getDeviceDate } from '@ironweek/core/dates/local-date';
import { ENTITY_TYPES, type Entity, type EntityType } from '@ironweek/core/sync/registry';
import { BENCH_PRESS_ID, buildSessionOn, buildSet } from '../../fixtures/training-history';
import { AMBIGUOUS_DATE_EXPORT } from '../../fixtures/workout-exports';
import { connectCoach, issueInviteCode } from '../../server/coach';
import { publishComment, publishPost, sendReport } from '../../server/community';
import { postImport } from '../../server/imports';
import { putTestEntity } from '../../server/put-entity';
import { uploadTestPhoto } from '../../server/test-photos';
import type { TestServer } from '../../server/test-server';
import { createTestUser, type TestUser } from '../../server/test-user';
import { createRelationship, getActorScope, type Actor } from './actors';
import { MARKERS } from './markers';

type Entities = { [Type in EntityType]: Entity<Type> };
export type PhotoPurpose = 'avatar' | 'post' | 'plate' | 'unattached';

/** One actor and one owner. Each actor has its own owner, because a trainee has one active coach. */
export interface Scenario {
  actor: Actor;
  owner: TestUser;
  /** Undefined for `anonymous`. */
  caller?: TestUser;
  /** A routine of the caller. */
  callerRoutineId: string;
  /** The owner's active coach. Unless that is the caller, it is a third user with every scope. */
  coachId: string;
  /** The remaining fields are the owner's. */
  entities: Entities;
  photoUrls: Record<PhotoPurpose, string>;
  /** A reported post with a photo and a session. */
  postId: string;
  commentId: string;
  inviteCode: string;
  importId: string;
}

async function saveMarkedEntities(owner: TestUser, platePhotoUrl: string): Promise<Entities> {
  const { workoutSummary, workoutNotes, injuries, ownerOnly } = MARKERS;
  const date = addDays(getDeviceDate(new Date()), -2);
  const overrides: { [Type in EntityType]?: Partial<Entity<Type>> } = {
    // With one repetition, the session's volume is the marker too.
    session: buildSessionOn(date, [buildSet(workoutSummary.weightKg, 1, { exerciseIndex: 0 })], {
      id: randomUUID(),
      name: workoutSummary.name,
      notes: workoutNotes.session,
      exercises: [{ exerciseId: BENCH_PRESS_ID, exerciseIndex: 0, notes: workoutNotes.exercise }],
    }),
    metric: MARKERS.metrics,
    injury: { description: injuries.description, treatments: [{ date, note: injuries.treatment }] },
    meal: { ...MARKERS.meals, photoUrl: platePhotoUrl },
    water: MARKERS.water,
    routine: { name: ownerOnly.routineName },
    customFood: { name: ownerOnly.foodName },
    customExercise: { notes: ownerOnly.customExerciseNotes },
    nutritionTargets: { proteinG: ownerOnly.targetProteinG },
  };
  // An earlier session makes the marked weight an improved record.
  await putTestEntity(owner, 'session');
  await putTestEntity(owner, 'session', { state: 'draft', notes: ownerOnly.draftNotes });
  const entities: Partial<Record<EntityType, Entity>> = {};
  for (const type of ENTITY_TYPES) entities[type] = await putTestEntity(owner, type, overrides[type]);
  return entities as Entities;
}

async function createCaller(server: TestServer, actor: Actor, owner: TestUser): Promise<TestUser | undefined> {
  if (actor === 'anonymous') return undefined;
  if (actor === 'owner') return owner;
  const caller = await createTestUser(server, { role: actor === 'staff' ? 'staff' : 'trainee' });
  await createRelationship(actor, caller, owner);
  return caller;
}

export async function createScenario(server: TestServer, actor: Actor, thirdUser: TestUser): Promise<Scenario> {
  const owner = await createTestUser(server, { email: `${randomUUID()}@${MARKERS.ownerOnly.emailDomain}` });
  const caller = await createCaller(server, actor, owner);
  const coach = caller && getActorScope(actor) ? caller : thirdUser;
  if (coach === thirdUser) await connectCoach(owner, thirdUser);

  const photoUrls = {
    avatar: await uploadTestPhoto(owner),
    post: await uploadTestPhoto(owner),
    plate: await uploadTestPhoto(owner),
    unattached: await uploadTestPhoto(owner),
  };
  await owner.patch('/me', { avatarUrl: photoUrls.avatar });
  const entities = await saveMarkedEntities(owner, photoUrls.plate);
  const post = await publishPost(owner, { photoUrl: photoUrls.post, sessionId: entities.session.id });
  await sendReport(thirdUser, 'post', post.id);
  await sendReport(thirdUser, 'user', owner.id);
  return {
    actor,
    owner,
    caller,
    callerRoutineId: (await putTestEntity(caller ?? thirdUser, 'routine')).id,
    coachId: coach.id,
    entities,
    photoUrls,
    postId: post.id,
    commentId: (await publishComment(owner, post.id)).id,
    inviteCode: await issueInviteCode(owner),
    importId: String((await postImport(owner, AMBIGUOUS_DATE_EXPORT, 'dateOrder=day_first')).body.importId),
  };
}
