import { workoutDraftStore } from '@ironweek/app/store/workout-draft';
import { expect, it, vi } from 'vitest';
import { buildEntity } from '../../fixtures/entities';
import { BENCH_PRESS_ID, buildSessionOn, buildSet } from '../../fixtures/training-history';
import { buildRoutineDraft } from '../../fixtures/workout-drafts';
import { fakeServerAdapters, populateDatabase, type PopulatedAccount } from '../../server/populate-database';
import { createTestServer } from '../../server/test-server';
import { TEST_PASSWORD } from '../../server/test-user';
import { createSignedInPhone, type TestPhone } from '../sync/test-phone';
import { dumpDatabase } from './database-fixture';
import { dumpPhone, launchPhone, readPhoneState, runWithStores } from './phone-fixture';
import { writeReleaseFiles } from './release-files';

// The stores import these packages, which Node cannot load. Nothing here calls them.
vi.mock('@react-navigation/native', () => ({}));
vi.mock('expo-crypto', () => ({}));

const server = await createTestServer({ adapters: fakeServerAdapters });

/** Leaves a failed entry, a pending write, deletion and profile edit, and a workout in progress. */
async function addUnsyncedChanges(phone: TestPhone, { entities }: PopulatedAccount): Promise<void> {
  await phone.entities.save('meal', buildEntity('meal'));
  phone.network.faults = [400];
  await phone.sync();

  await phone.entities.save('session', buildSessionOn('2025-04-01', [buildSet(62.5, 5)]));
  await phone.entities.delete('water', entities.water.id);
  await phone.entities.save('water', buildEntity('water', { ml: 500 }));
  await phone.engine.profile.update({ units: 'lb' });
  await runWithStores(phone, () => {
    workoutDraftStore.setState({ draft: buildRoutineDraft([{}, { exerciseId: 'plank' }], [buildSet(60, 5)]) });
    return workoutDraftStore.flush();
  });
}

/** Reads only routes whose response does not depend on the current date. */
async function readResponses({ user, postId }: PopulatedAccount, clientId: string): Promise<Record<string, object>> {
  const paths = [
    '/me',
    '/me/privacy',
    '/me/notification-settings',
    '/sync/changes',
    '/personal-records',
    `/progress/exercises/${BENCH_PRESS_ID}`,
    '/imports',
    '/feed',
    `/posts/${postId}/comments`,
    `/users/${user.id}/followers`,
    '/blocks',
    '/notifications',
    '/coach/link',
    `/coach/clients/${clientId}/routines`,
    '/moderation/queue',
    '/moderation/actions',
  ];
  return Object.fromEntries(
    await Promise.all(paths.map(async (path) => [path, (await user.get<object>(path)).body] as const)),
  );
}

it('writes the fixtures of the current version', async () => {
  const [account, client] = (await populateDatabase(server)).accounts;
  const credentials = { email: account.user.email, password: TEST_PASSWORD };
  const phone = await createSignedInPhone(server.url, credentials);
  await addUnsyncedChanges(phone, account);

  const database = await dumpDatabase(server.database);
  const emptyTables = Object.keys(database.rowsByTable).filter((table) => database.rowsByTable[table]?.length === 0);
  expect(emptyTables, 'populateDatabase must fill every table').toEqual([]);

  const phoneStorage = dumpPhone(phone);
  const phoneState = await readPhoneState(await launchPhone(server.url, phoneStorage));
  expect(phoneState.draft).not.toBeNull();
  expect(Object.values(phoneState.entities)).not.toContainEqual([]);

  const responsesByPath = await readResponses(account, client.user.id);
  const { info } = (await server.get<{ info: { version: string } }>('/openapi.json')).body;
  await writeReleaseFiles(info.version, {
    database,
    'phone-storage': phoneStorage,
    expected: { credentials, responsesByPath, phoneState },
  });
});
