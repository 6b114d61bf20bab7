import { EQUIPMENT_BY_PRESET, EQUIPMENT_PRESETS, findEquipmentPreset } from '@ironweek/core/accounts/equipment-presets';
import { type Equipment, equipmentSchema } from '@ironweek/core/exercises/taxonomy';
import { xor } from 'es-toolkit/array';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import House from '@lucide/icons/icons/house';
import PersonStanding from '@lucide/icons/icons/person-standing';
import { useTranslation } from 'react-i18next';
import { ChoicePills } from '../common/ChoicePills';
import { OptionGroup } from '../common/OptionGroup';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column } from '../common/Stack';
import type { PickerProps } from './picker-props';

const ICON_BY_PRESET = { gym: Dumbbell, home: House, bodyweight: PersonStanding };

/** Chooses a whole preset with one press. */
export function EquipmentPresetPicker({ value, onChange }: PickerProps<Equipment[]>) {
  const { t } = useTranslation();
  const options = EQUIPMENT_PRESETS.map((preset) => ({
    value: preset,
    title: t(`onboarding.equipment.presets.${preset}.title`),
    description: t(`onboarding.equipment.presets.${preset}.description`),
    icon: ICON_BY_PRESET[preset],
  }));
  return (
    <OptionGroup
      label={t('onboarding.equipment.presetsLabel')}
      options={options}
      value={value && findEquipmentPreset(value)}
      onChange={(preset) => onChange(EQUIPMENT_BY_PRESET[preset])}
    />
  );
}

/** Chooses equipment item by item, starting from any preset. */
export function EquipmentPicker({ value, onChange }: PickerProps<Equipment[]>) {
  const { t } = useTranslation();
  const selectedEquipment = value ?? [];
  return (
    <Column gap="md">
      <SegmentedControl
        label={t('onboarding.equipment.presetsLabel')}
        options={EQUIPMENT_PRESETS.map((preset) => ({
          value: preset,
          label: t(`onboarding.equipment.presets.${preset}.title`),
        }))}
        value={findEquipmentPreset(selectedEquipment) ?? null}
        onChange={(preset) => onChange(EQUIPMENT_BY_PRESET[preset])}
      />
      <ChoicePills
        label={t('onboarding.equipment.label')}
        options={equipmentSchema.options}
        selected={selectedEquipment}
        getLabel={(equipment) => t(`taxonomy.equipment.${equipment}`)}
        onPress={(equipment) => onChange(xor(selectedEquipment, [equipment]))}
      />
    </Column>
  );
}
