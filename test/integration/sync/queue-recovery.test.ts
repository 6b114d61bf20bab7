import { recoverEntry } from '@ironweek/app/services/sync/queue-recovery';
import { createChange, type EntityChange } from '@ironweek/core/sync/changes';
import { ENTITY_TYPES } from '@ironweek/core/sync/registry';
import { range } from 'es-toolkit/math';
import { flattenObject, pickBy } from 'es-toolkit/object';
import { expect, it } from 'vitest';
import { buildEntity } from '../../fixtures/entities';

it.each(ENTITY_TYPES)('recovers no wrong number or text from a queued %s that is truncated anywhere', (type) => {
  const change = createChange(type, buildEntity(type));
  const text = JSON.stringify({ sequence: 0, mutation: change, failure: null });
  const originalFields = flattenObject(change.entity!);
  for (const length of range(text.length)) {
    const { mutation, recovery } = recoverEntry({ ...change, text: text.slice(0, length) }, undefined, 0);
    expect(recovery === 'complete').toBe(length >= text.indexOf('},"failure"'));
    if (!mutation) continue;
    const recoveredFields = flattenObject((mutation as EntityChange).entity!);
    expect(originalFields).toMatchObject(
      pickBy(recoveredFields, (value) => value === 0 || (Boolean(value) && !Array.isArray(value))),
    );
  }
});
