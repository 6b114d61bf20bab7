import { buildEntity } from '@ironweek/test/fixtures/entities';
import { expect, it } from 'vitest';
import { ENTITY_TYPES, getEntityDefinition } from './registry';

it.each(ENTITY_TYPES)('%s refers only to earlier types, so queue entries cannot wait for each other', (type) => {
  const referencedTypes = Object.keys(getEntityDefinition(type).getReferences?.(buildEntity(type)) ?? {});
  expect(ENTITY_TYPES.slice(0, ENTITY_TYPES.indexOf(type))).toEqual(expect.arrayContaining(referencedTypes));
});
