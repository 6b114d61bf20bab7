import { xor } from 'es-toolkit/array';
import { type Equipment, equipmentSchema } from '../exercises/taxonomy';

export const EQUIPMENT_PRESETS = ['gym', 'home', 'bodyweight'] as const;
export type EquipmentPreset = (typeof EQUIPMENT_PRESETS)[number];

export const EQUIPMENT_BY_PRESET: Record<EquipmentPreset, Equipment[]> = {
  gym: equipmentSchema.options,
  home: ['dumbbell', 'band', 'bench', 'pull_up_bar'],
  bodyweight: [],
};

/** Returns the preset that holds exactly `equipment`, in any order. */
export function findEquipmentPreset(equipment: readonly Equipment[]): EquipmentPreset | undefined {
  return EQUIPMENT_PRESETS.find((preset) => xor(EQUIPMENT_BY_PRESET[preset], equipment).length === 0);
}
