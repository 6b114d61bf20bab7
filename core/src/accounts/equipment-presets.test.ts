import { expect, test } from 'vitest';
import { EQUIPMENT_BY_PRESET, findEquipmentPreset } from './equipment-presets';

test('findEquipmentPreset matches the exact set of equipment in any order', () => {
  expect(findEquipmentPreset([])).toBe('bodyweight');
  expect(findEquipmentPreset([...EQUIPMENT_BY_PRESET.home].reverse())).toBe('home');
  expect(findEquipmentPreset([...EQUIPMENT_BY_PRESET.home, 'barbell'])).toBeUndefined();
});
