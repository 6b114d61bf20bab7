import type { CustomExerciseInput } from '@ironweek/core/exercises/custom-exercise';
import { bodyAreaSchema, equipmentSchema, loadTypeSchema } from '@ironweek/core/exercises/taxonomy';
import { difference, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePills } from '../../common/ChoicePills';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import type { SheetProps } from '../../common/Sheet';
import { ChoiceSheet } from '../ChoiceSheet';
import { getBodyAreaLabel, getEquipmentLabel, getMuscleLabel, joinLabels } from '../exercise-labels';
import { MuscleMap } from '../MuscleMap';

export interface AttributeFieldsProps {
  value: CustomExerciseInput;
  isLogged: boolean;
  onChange: (value: CustomExerciseInput) => void;
}

/** A row that summarises a selection and opens `children` in a sheet. */
function ChoiceRow({
  selectedLabels,
  ...props
}: Omit<SheetProps, 'isOpen' | 'onClose'> & { selectedLabels: string[] }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow title={props.title} value={joinLabels(selectedLabels)} onPress={() => setIsOpen(true)} />
      <ChoiceSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />
    </>
  );
}

export function AttributeFields({ value, isLogged, onChange }: AttributeFieldsProps) {
  const { t } = useTranslation();
  const { loadType, primaryMuscles, secondaryMuscles, equipment, stressedBodyAreas } = value;
  const loadTypeLabel = t(`taxonomy.loadType.${loadType}`);
  const updateValue = (patch: Partial<CustomExerciseInput>) => onChange({ ...value, ...patch });

  return (
    <ListGroup footnote={isLogged ? t('exercises.form.loadTypeLocked') : undefined}>
      {isLogged ? (
        <ListRow title={t('exercises.form.loadType')} value={loadTypeLabel} />
      ) : (
        <ChoiceRow title={t('exercises.form.loadType')} selectedLabels={[loadTypeLabel]}>
          <ChoicePills
            role="radio"
            label={t('exercises.form.loadType')}
            options={loadTypeSchema.options}
            selected={[loadType]}
            getLabel={(option) => t(`taxonomy.loadType.${option}`)}
            onPress={(option) => updateValue({ loadType: option })}
          />
        </ChoiceRow>
      )}
      <ChoiceRow
        layout="full"
        title={t('exercises.form.primaryMuscles')}
        selectedLabels={primaryMuscles.map(getMuscleLabel)}
      >
        <MuscleMap
          selected={primaryMuscles}
          onChange={(muscles) =>
            updateValue({ primaryMuscles: muscles, secondaryMuscles: difference(secondaryMuscles, muscles) })
          }
        />
      </ChoiceRow>
      <ChoiceRow
        layout="full"
        title={t('exercises.form.secondaryMuscles')}
        selectedLabels={secondaryMuscles.map(getMuscleLabel)}
      >
        <MuscleMap
          selected={secondaryMuscles}
          onChange={(muscles) =>
            updateValue({ secondaryMuscles: muscles, primaryMuscles: difference(primaryMuscles, muscles) })
          }
        />
      </ChoiceRow>
      <ChoiceRow title={t('exercises.form.equipment')} selectedLabels={equipment.map(getEquipmentLabel)}>
        <ChoicePills
          label={t('exercises.form.equipment')}
          options={equipmentSchema.options}
          selected={equipment}
          getLabel={getEquipmentLabel}
          onPress={(option) => updateValue({ equipment: xor(equipment, [option]) })}
        />
      </ChoiceRow>
      <ChoiceRow
        title={t('exercises.form.stressedBodyAreas')}
        subtitle={t('exercises.form.stressedBodyAreasHint')}
        selectedLabels={stressedBodyAreas.map(getBodyAreaLabel)}
      >
        <ChoicePills
          label={t('exercises.form.stressedBodyAreas')}
          options={bodyAreaSchema.options}
          selected={stressedBodyAreas}
          getLabel={getBodyAreaLabel}
          onPress={(option) => updateValue({ stressedBodyAreas: xor(stressedBodyAreas, [option]) })}
        />
      </ChoiceRow>
    </ListGroup>
  );
}
