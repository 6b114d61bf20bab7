import type { SessionTotals } from '@ironweek/core/progress/session-totals';
import type { WeightUnit } from '@ironweek/core/units/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../common/Stack';
import { Stat } from '../common/Stat';
import { formatTotalParts } from './progress-text';

interface TotalsRowProps {
  totals: SessionTotals;
  fields: readonly (keyof SessionTotals)[];
  unit: WeightUnit;
  /** Further statistics. */
  children?: ReactNode;
}

export function TotalsRow({ totals, fields, unit, children }: TotalsRowProps) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm" justify="space-between" align="flex-start">
      {fields.map((field) => (
        <Stat
          key={field}
          {...formatTotalParts(field, totals[field], unit)}
          label={t(`progress.totals.${field}`, { count: totals[field] })}
        />
      ))}
      {children}
    </Row>
  );
}
