import { recoverEntry } from '@ironweek/app/services/sync/queue-recovery';
import { createChange, type EntityChange } from '@ironweek/core/sync/changes';
import { ENTITY_TYPES, parseEntity } from '@ironweek/core/sync/registry';
import { range } from 'es-toolkit/math';
import { flattenObject } from 'es-toolkit/object';
import { expect, it } from 'vitest';
import { buildEntity } from '../../fixtures/entities';
import { BENCH_PRESS_ID, buildSet } from '../../fixtures/training-history';

const LATER_TIMESTAMP = '2100-01-01T00:00:00.000Z';
const session = parseEntity(
  'session',
  buildEntity('session', {
    name: 'Push',
    exercises: [{ exerciseId: BENCH_PRESS_ID, exerciseIndex: 0, notes: 'Paused', name: 'Board press' }],
    sets: [buildSet(60, 5), { ...buildSet(100, 5), type: 'warmup' }],
  }),
);

function serializeEntry(mutation: object): string {
  return JSON.stringify({ sequence: 0, mutation, failure: null });
}

function recoverEntity(change: EntityChange, text: string, confirmedChange?: EntityChange) {
  return (recoverEntry({ ...change, text }, confirmedChange).mutation as EntityChange<'session'> | undefined)?.entity;
}

it.each(ENTITY_TYPES)('recovers no wrong value from a queued %s that is truncated anywhere', (type) => {
  const change = createChange(type, parseEntity(type, buildEntity(type)));
  const text = serializeEntry(change);
  const originalFields = flattenObject(change.entity!);
  for (const length of range(text.length)) {
    const { mutation, recovery } = recoverEntry({ ...change, text: text.slice(0, length) });
    expect(recovery === 'complete').toBe(length >= text.indexOf('},"failure"'));
    if (mutation) expect(originalFields).toMatchObject(flattenObject((mutation as EntityChange).entity!));
  }
});

it('recovers only whole sets and its own name from a session with an invalid character anywhere', () => {
  const change = createChange('session', session);
  const text = serializeEntry(change);
  for (const index of range(text.length)) {
    const entity = recoverEntity(change, `${text.slice(0, index)}\0${text.slice(index + 1)}`) ?? session;
    expect(entity).toEqual({ ...session, sets: entity.sets });
    expect(session.sets).toEqual(expect.arrayContaining(entity.sets));
  }
});

it('loses no confirmed value to an edit that is truncated anywhere', () => {
  const change = createChange('session', { ...session, updatedAt: LATER_TIMESTAMP });
  const text = serializeEntry(change);
  for (const length of range(text.indexOf('"date"'), text.length)) {
    expect(recoverEntity(change, text.slice(0, length), createChange('session', session))).toEqual(change.entity);
  }
});

it.each([5, 25])('restores no removed set or field when an edit lacks its last %i characters', (lostLength) => {
  const { name, ...unnamedSession } = { ...session, sets: session.sets.slice(1), updatedAt: LATER_TIMESTAMP };
  const change = createChange('session', unnamedSession);
  const text = serializeEntry(change).slice(0, -lostLength);
  expect(recoverEntity(change, text, createChange('session', session))).toEqual(unnamedSession);
});

it('omits a truncated list from a profile edit', () => {
  const mutation = { type: 'profile', key: 'me', patch: { units: 'lb', equipment: ['barbell', 'dumbbell'] } } as const;
  const text = serializeEntry(mutation).replace(/dumbbell.*/, '');
  expect(recoverEntry({ ...mutation, text }).mutation).toEqual({ ...mutation, patch: { units: 'lb' } });
});
