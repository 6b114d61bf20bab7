import { computeWeeklyAverage, type SessionTotals, type WeekTotals } from '@ironweek/core/progress/session-totals';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinValueParts } from '../../../locales/record-formats';
import { Card } from '../../common/Card';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { CardMenu } from '../CardMenu';
import { formatTotalParts } from '../progress-text';
import { TotalsChart } from '../TotalsChart';

const FIELDS: (keyof SessionTotals)[] = ['volumeKg', 'setCount', 'durationSec', 'sessionCount'];

/** One bar for each of `weeks`, the last of which is the current week. */
export function WeeklyTotalsCard({ weeks, unit }: { weeks: readonly WeekTotals[]; unit: WeightUnit }) {
  const { t } = useTranslation();
  const [selectedField, setSelectedField] = useState<keyof SessionTotals>();
  const field = selectedField ?? (weeks.some(({ volumeKg }) => volumeKg > 0) ? 'volumeKg' : 'setCount');
  const points = useMemo(
    () =>
      weeks.some((week) => week[field] > 0) ? weeks.map((week) => ({ date: week.weekStart, value: week[field] })) : [],
    [weeks, field],
  );
  const average = computeWeeklyAverage(weeks, field);
  const getLabel = (option: keyof SessionTotals) => t(`progress.weekly.${option}`);
  return (
    <Card>
      <Column gap="md">
        <Row wrap gap="sm" justify="space-between">
          <CardMenu
            title={t('progress.weekly.choose')}
            options={FIELDS}
            value={field}
            getLabel={getLabel}
            onChange={setSelectedField}
          />
          {average !== null && (
            <Text variant="label" isFixedLayout>
              {t('progress.weekly.average', { value: joinValueParts(formatTotalParts(field, average, unit)) })}
            </Text>
          )}
        </Row>
        <TotalsChart label={getLabel(field)} field={field} unit={unit} points={points} height={128} />
      </Column>
    </Card>
  );
}
