import type { Macros } from '@ironweek/core/nutrition/schemas';
import { NUTRIENTS } from '@ironweek/core/nutrition/macros';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../common/Stack';

interface MacroFieldsProps {
  renderField: (name: keyof Macros, texts: { label: string; unit: string }) => ReactNode;
}

/** Lays out a form's calories above its protein, carbs and fat. */
export function MacroFields({ renderField }: MacroFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      {renderField('kcal', { label: t('nutrition.macro.kcal'), unit: t('nutrition.unit.kcal') })}
      <Row gap="sm" align="flex-start">
        {NUTRIENTS.map((nutrient) => (
          <Column key={nutrient} flex={1}>
            {renderField(nutrient, { label: t(`nutrition.macro.${nutrient}`), unit: t('nutrition.unit.grams') })}
          </Column>
        ))}
      </Row>
    </>
  );
}
