import { findEquipmentPreset } from '@ironweek/core/accounts/equipment-presets';
import type { ProfileUpdate } from '@ironweek/core/accounts/user';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import ChartNoAxesColumnIncreasing from '@lucide/icons/icons/chart-no-axes-column-increasing';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Target from '@lucide/icons/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../locales/number-formats';
import { updateProfile, useUser } from '../../../store/account';
import { Button } from '../../common/Button';
import { showFailureToast } from '../../common/failure-toast';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { Sheet } from '../../common/Sheet';
import { EquipmentPicker } from '../../onboarding/EquipmentPicker';
import { GoalPicker } from '../../onboarding/GoalPicker';
import { LevelPicker } from '../../onboarding/LevelPicker';
import { TrainingDaysPicker } from '../../onboarding/TrainingDaysPicker';

type TrainingField = 'goal' | 'level' | 'equipment' | 'days';

/** Saves every change. The selection is local state, because the stored value lags behind quick presses. */
function EquipmentEditor() {
  const [equipment, setEquipment] = useState(useUser().equipment);
  return (
    <EquipmentPicker
      value={equipment}
      onChange={(selection) => {
        setEquipment(selection);
        updateProfile({ equipment: selection }).catch(showFailureToast);
      }}
    />
  );
}

export function TrainingSection() {
  const { t } = useTranslation();
  const { goal, level, equipment, trainingDaysPerWeek } = useUser();
  const [openField, setOpenField] = useState<TrainingField | null>(null);
  const preset = findEquipmentPreset(equipment);
  const closeEditor = () => setOpenField(null);

  function getSheetProps(field: TrainingField) {
    return { isOpen: openField === field, title: t(`onboarding.${field}.label`), onClose: closeEditor };
  }

  function saveChoice(patch: ProfileUpdate) {
    updateProfile(patch).then(closeEditor, showFailureToast);
  }

  return (
    <>
      <ListGroup title={t('account.settings.training')} footnote={t('account.settings.trainingNote')}>
        <ListRow
          icon={Target}
          title={t('onboarding.goal.label')}
          value={t(`taxonomy.goal.${goal}`)}
          onPress={() => setOpenField('goal')}
        />
        <ListRow
          icon={ChartNoAxesColumnIncreasing}
          title={t('onboarding.level.label')}
          value={t(`taxonomy.level.${level}`)}
          onPress={() => setOpenField('level')}
        />
        <ListRow
          icon={Dumbbell}
          title={t('onboarding.equipment.label')}
          value={
            preset
              ? t(`onboarding.equipment.presets.${preset}.title`)
              : t('account.settings.equipmentCount', { count: equipment.length })
          }
          onPress={() => setOpenField('equipment')}
        />
        <ListRow
          icon={CalendarDays}
          title={t('account.settings.days')}
          value={formatNumber(trainingDaysPerWeek)}
          onPress={() => setOpenField('days')}
        />
      </ListGroup>
      <Sheet {...getSheetProps('goal')}>
        <GoalPicker value={goal} onChange={(value) => saveChoice({ goal: value })} />
      </Sheet>
      <Sheet {...getSheetProps('level')}>
        <LevelPicker value={level} onChange={(value) => saveChoice({ level: value })} />
      </Sheet>
      <Sheet {...getSheetProps('equipment')} footer={<Button label={t('common.done')} onPress={closeEditor} />}>
        <EquipmentEditor />
      </Sheet>
      <Sheet {...getSheetProps('days')}>
        <TrainingDaysPicker
          value={trainingDaysPerWeek}
          onChange={(value) => saveChoice({ trainingDaysPerWeek: value })}
        />
      </Sheet>
    </>
  );
}
