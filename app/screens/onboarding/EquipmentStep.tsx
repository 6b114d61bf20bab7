import { findEquipmentPreset } from '@ironweek/core/accounts/equipment-presets';
import type { ProfileUpdate, User } from '@ironweek/core/accounts/user';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { SectionHeader } from '../../components/common/SectionHeader';
import { EquipmentPicker, EquipmentPresetPicker } from '../../components/onboarding/EquipmentPicker';
import { UnitPicker } from '../../components/onboarding/UnitPicker';
import { getDeviceWeightUnit } from '../../locales/device-locale';
import { QuestionStep } from './QuestionStep';

interface EquipmentStepProps {
  /** Null until the step has been answered once. */
  answers: Pick<User, 'equipment' | 'units'> | null;
  onAnswer: (answer: ProfileUpdate) => void;
}

/** A preset answers the step with one press; a custom selection needs Continue. */
export function EquipmentStep({ answers, onAnswer }: EquipmentStepProps) {
  const { t } = useTranslation();
  const savedEquipment = answers && answers.equipment;
  const [units, setUnits] = useState(() => answers?.units ?? getDeviceWeightUnit());
  const [customEquipment, setCustomEquipment] = useState(
    savedEquipment && !findEquipmentPreset(savedEquipment) ? savedEquipment : null,
  );
  const footer = customEquipment && (
    <Button label={t('common.continue')} onPress={() => onAnswer({ units, equipment: customEquipment })} />
  );
  return (
    <QuestionStep question="equipment" footer={footer}>
      <UnitPicker value={units} onChange={setUnits} />
      <SectionHeader title={t('onboarding.equipment.label')} />
      {customEquipment ? (
        <EquipmentPicker value={customEquipment} onChange={setCustomEquipment} />
      ) : (
        <>
          <EquipmentPresetPicker value={savedEquipment} onChange={(equipment) => onAnswer({ units, equipment })} />
          <Button
            variant="ghost"
            tone="accent"
            size="medium"
            icon={SlidersHorizontal}
            label={t('onboarding.equipment.customize')}
            onPress={() => setCustomEquipment(savedEquipment ?? [])}
          />
        </>
      )}
    </QuestionStep>
  );
}
