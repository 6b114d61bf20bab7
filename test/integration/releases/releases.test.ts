import type { AuthResponse } from '@ironweek/core/accounts/credentials';
import { ENTITY_TYPES, parseEntity } from '@ironweek/core/sync/registry';
import { createApiClient } from '@ironweek/dev/server/api-client';
import { createDatabaseIfMissing } from '@ironweek/dev/server/local-databases';
import { prepareDatabase } from '@ironweek/server/database/prepare-database';
import { refreshTokens } from '@ironweek/server/modules/accounts/tables';
import { syncedEntities } from '@ironweek/server/modules/sync/tables';
import { sql } from 'drizzle-orm';
import { describe, expect, inject, it, vi } from 'vitest';
import { deriveUniqueDatabaseUrl } from '../../server/temporary-databases';
import { createTestServer } from '../../server/test-server';
import { createSignedInPhone } from '../sync/test-phone';
import { dumpDatabase, restoreDatabase } from './database-fixture';
import { launchPhone, readPhoneState } from './phone-fixture';
import { listReleaseVersions, readReleaseFile } from './release-files';

// The stores import these packages, which Node cannot load. Nothing here calls them.
vi.mock('@react-navigation/native', () => ({}));
vi.mock('expo-crypto', () => ({}));

describe.each(await listReleaseVersions())('the data of release %s', async (version) => {
  const databaseFixture = await readReleaseFile(version, 'database');
  const phoneFixture = await readReleaseFile(version, 'phone-storage');
  const { credentials, responsesByPath, phoneState } = await readReleaseFile(version, 'expected');

  // The global teardown drops every database whose name extends the template's.
  const databaseUrl = deriveUniqueDatabaseUrl(inject('templateDatabaseUrl'));
  await createDatabaseIfMissing(databaseUrl);
  await restoreDatabase(databaseUrl, databaseFixture);
  await prepareDatabase(databaseUrl);
  const server = await createTestServer({ environment: { DATABASE_URL: databaseUrl } });

  it('loses no row to the migrations, and no field to the entity schemas', async () => {
    for (const [table, rows] of Object.entries((await dumpDatabase(server.database)).rowsByTable)) {
      expect(rows.length, table).toBeGreaterThanOrEqual(databaseFixture.rowsByTable[table]?.length ?? 0);
    }
    for (const { type, entity } of await server.database.select().from(syncedEntities)) {
      if (entity) expect(parseEntity(type, entity)).toMatchObject(entity);
    }
  });

  it('accepts the password, and gives the recorded responses', async () => {
    const { accessToken } = (await server.post<AuthResponse>('/auth/login', credentials)).body;
    const user = createApiClient(server.url, { accessToken });

    for (const [path, expectedBody] of Object.entries(responsesByPath)) {
      expect((await user.get(path)).body, path).toMatchObject(expectedBody);
    }
  });

  it('opens on the phone without a request, with its entities, queue and draft', async () => {
    const phone = await launchPhone(server.url, phoneFixture);

    expect(await readPhoneState(phone)).toMatchObject(phoneState);
    expect(phone.network.requestLog).toEqual([]);
  });

  it('syncs the queue with the stored tokens', async () => {
    await server.database.update(refreshTokens).set({ createdAt: sql`now()` });
    const phone = await launchPhone(server.url, phoneFixture);
    phone.network.faults = ['expired_token'];
    for (const entry of phone.queueEntries) if (entry.failure) await phone.engine.retryEntry(entry);
    await phone.sync();
    const otherPhone = await createSignedInPhone(server.url, credentials);

    expect(phone.queueEntries).toEqual([]);
    expect(otherPhone.engine.profile.getUser()).toMatchObject(phoneState.user);
    expect(otherPhone.entities.listSessionSummaries()).toMatchObject(phoneState.sessionSummaries);
    for (const type of ENTITY_TYPES) {
      expect(new Set(await otherPhone.listAll(type)), type).toEqual(new Set(await phone.listAll(type)));
    }
  });
});
