import { randomUUID } from 'node:crypto';
import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { compareSessions, summarizeSession } from '@ironweek/core/sessions/session-summary';
import type { EntityChange } from '@ironweek/core/sync/changes';
import { type Entity, getEntityKey, SINGLETON_KEY } from '@ironweek/core/sync/registry';
import { keyBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildEntity } from '../../fixtures/entities';
import { buildSessionOn, buildSet } from '../../fixtures/training-history';
import { listAllItems } from '../../server/list-all-items';
import { createTestServer } from '../../server/test-server';
import type { NetworkFault } from './faulty-network';
import { backUpAccount, createAccountWithPhone } from './test-account';
import type { TestPhone } from './test-phone';

const server = await createTestServer();

const TARGET_TYPES = ['session', 'session', 'water', 'routine', 'metric', 'nutritionTargets'] as const;
const DAY_MS = 86_400_000;

const writeArbitrary = fc.record({
  targetIndex: fc.nat(TARGET_TYPES.length - 1),
  isDeletion: fc.constantFrom(false, false, true),
  date: fc.constantFrom('2025-01-31', '2025-02-01', '2025-03-15'),
});
const faultArbitrary = fc.oneof(
  fc.constant(null),
  fc.constantFrom<NetworkFault>(
    'offline',
    'lost_response',
    'lost_response',
    'expired_token',
    'html_response',
    500,
    503,
    429,
  ),
);
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  // 20 minutes outlast an access token; a negative value is a clock that was set back.
  elapsedMs: fc.constantFrom(0, 0, 1000, 20 * 60_000, -5000),
  writes: fc.array(writeArbitrary, { maxLength: 3 }),
  sync: fc.option(
    fc.record({
      faults: fc.array(faultArbitrary, { maxLength: 3 }),
      writeInFlight: fc.option(writeArbitrary, { freq: 2 }),
    }),
  ),
  killPoint: fc.option(fc.nat(24), { freq: 2 }),
  serverEvent: fc.oneof({ arbitrary: fc.constant(null), weight: 8 }, fc.constantFrom('backup', 'restore')),
});

type Write = typeof writeArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** One entity that both phones write, with what the test knows about those writes. */
class Target {
  readonly key: string;
  /** Saves are compared without `updatedAt`; `marker` makes each one unique. */
  private readonly attemptedContents = new Set<string>();
  private readonly supersededContents = new Set<string>();
  private latestAcknowledgedAt = '';

  constructor(
    readonly type: (typeof TARGET_TYPES)[number],
    private readonly routineId: string,
  ) {
    this.key = {
      routine: routineId,
      metric: '2025-01-01',
      nutritionTargets: SINGLETON_KEY,
      session: randomUUID(),
      water: randomUUID(),
    }[type];
  }

  async write(phone: TestPhone, { isDeletion, date }: Write): Promise<void> {
    const { type, key } = this;
    const visibleEntity = await phone.entities.load(type, key);
    if (isDeletion && !visibleEntity) return;
    const entity = isDeletion ? undefined : this.buildVersion(this.attemptedContents.size + 21, date);
    this.attemptedContents.add(getContent(entity));
    await (entity ? phone.entities.save(type, entity) : phone.entities.delete(type, key));

    expect(getContent(phone.entities.get(type, key))).toBe(getContent(entity));
    if (visibleEntity) this.supersededContents.add(getContent(visibleEntity));
    const { updatedAt } = phone.entities.queue.getEntry(type, key)!.mutation as EntityChange;
    if (updatedAt > this.latestAcknowledgedAt) this.latestAcknowledgedAt = updatedAt;
  }

  expectNothingLost(serverChange: EntityChange | undefined): void {
    expect((serverChange?.updatedAt ?? '') >= this.latestAcknowledgedAt).toBe(true);
    if (!serverChange) return;
    expect(this.attemptedContents).toContain(getContent(serverChange.entity));
    expect(this.supersededContents).not.toContain(getContent(serverChange.entity));
  }

  private buildVersion(marker: number, date: string): Entity<Target['type']> {
    const { key: id, routineId } = this;
    switch (this.type) {
      case 'session':
        return buildSessionOn(date, [buildSet(marker, 5)], { id, routineId, name: `Version ${marker}` });
      case 'water':
        return buildEntity('water', { id, date, ml: marker });
      case 'routine':
        return buildEntity('routine', { id, name: `Version ${marker}` });
      case 'metric':
        return buildEntity('metric', { date: this.key, weightKg: marker });
      case 'nutritionTargets':
        return buildEntity('nutritionTargets', { kcal: 2000 + marker });
    }
  }
}

function getContent(entity: Entity | null | undefined): string {
  return JSON.stringify(entity ?? null, ['date', 'name', 'ml', 'weightKg', 'kcal']);
}

async function expectPhoneToEqualServer(phone: TestPhone, serverChanges: EntityChange[]): Promise<void> {
  expect(phone.queueEntries).toEqual([]);
  for (const type of TARGET_TYPES) {
    const expectedEntities = serverChanges.flatMap((change) =>
      change.type === type && change.entity ? [change.entity] : [],
    );
    const getKey = (entity: Entity) => getEntityKey(type, entity);
    expect(keyBy(await phone.listAll(type), getKey)).toEqual(keyBy(expectedEntities, getKey));
  }
  const expectedSummaries = phone.entities
    .list('session')
    .map((session) => summarizeSession(session, getCatalogExercise));
  expect(phone.entities.listSessionSummaries()).toEqual(expectedSummaries.sort(compareSessions));
  // An entity that moved between months must not remain in the earlier partition.
  for (const { type, key } of serverChanges) {
    const partitions = [...phone.storedValues].filter(
      ([name, text]) => name.includes(`/entities/${type}/`) && text.includes(`["${key}",`),
    );
    expect(partitions).toHaveLength(1);
  }
}

it('loses nothing, duplicates nothing and converges, under any faults on two phones', async () => {
  const skewsArbitrary = fc.array(fc.constantFrom(0, 0, -3 * DAY_MS, 400 * DAY_MS, 700), {
    minLength: 2,
    maxLength: 2,
  });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 25, size: 'max' });
  const property = fc.asyncProperty(skewsArbitrary, stepsArbitrary, async (skewsMs, steps) => {
    const { user, phone: firstPhone, addPhone } = await createAccountWithPhone(server);
    const phones = [firstPhone, await addPhone()];
    let nowMs = Date.now();
    phones.forEach((phone, index) => (phone.getNowMs = () => nowMs + skewsMs[index]!));
    const routineId = randomUUID();
    const targets = TARGET_TYPES.map((type) => new Target(type, routineId));
    let restoreBackup = await backUpAccount(server, user.id);

    for (const { phoneIndex, elapsedMs, writes, sync, killPoint, serverEvent } of steps) {
      const phone = phones[phoneIndex]!;
      const errors: unknown[] = [];
      const runWrite = (write: Write) =>
        targets[write.targetIndex]!.write(phone, write).catch(
          (error) => phone.storageFaults.isKilled || errors.push(error),
        );
      nowMs += elapsedMs;
      phone.storageFaults.killPointsUntilKill = killPoint ?? Infinity;
      for (const write of writes) await runWrite(write);
      if (sync) {
        const { faults, writeInFlight } = sync;
        Object.assign(phone.network, {
          faults: [...faults],
          runBeforeNextResponse: writeInFlight && (() => runWrite(writeInFlight)),
        });
        await phone.sync();
        Object.assign(phone.network, { faults: [], runBeforeNextResponse: undefined });
      }
      expect(errors).toEqual([]);
      if (killPoint !== null) await phone.launch();
      if (serverEvent === 'backup') restoreBackup = await backUpAccount(server, user.id);
      if (serverEvent === 'restore') await restoreBackup();
    }

    for (const phone of [...phones, ...phones]) await phone.sync();
    const serverChanges = await listAllItems<EntityChange>(user, '/sync/changes');
    const findChange = (target: Target) =>
      serverChanges.find(({ type, key }) => type === target.type && key === target.key);
    for (const target of targets) target.expectNothingLost(findChange(target));
    expect(serverChanges.filter(({ type }) => type !== 'achievement')).toHaveLength(targets.filter(findChange).length);
    for (const phone of phones) {
      await expectPhoneToEqualServer(phone, serverChanges);
      await phone.launch();
      await expectPhoneToEqualServer(phone, serverChanges);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
