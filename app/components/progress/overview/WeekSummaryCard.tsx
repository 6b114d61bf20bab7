import { addDays } from '@ironweek/core/dates/local-date';
import type { WeekTotals } from '@ironweek/core/progress/session-totals';
import type { Streak } from '@ironweek/core/streak/schemas';
import type { WeightUnit } from '@ironweek/core/units/weight';
import Flame from '@lucide/icons/icons/flame';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../../../locales/date-formats';
import { Card } from '../../common/Card';
import { Divider } from '../../common/Divider';
import { IconTile } from '../../common/IconTile';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { TotalsRow } from '../TotalsRow';

interface WeekSummaryCardProps {
  streak: Streak;
  week: WeekTotals;
  unit: WeightUnit;
}

/** The streak, above the totals of the current week. */
export function WeekSummaryCard({ streak: { current, longest }, week, unit }: WeekSummaryCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="md">
        <Row accessible gap="md">
          <IconTile icon={Flame} tone={current > 0 ? 'streak' : undefined} size={44} />
          <Column flex={1}>
            <Text variant="value">
              {current > 0 ? t('workout.celebration.streak', { count: current }) : t('progress.overview.noStreak')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {current < longest
                ? t('workout.celebration.longestStreak', { count: longest })
                : t('workout.celebration.longestYet')}
            </Text>
          </Column>
        </Row>
        <Divider />
        <Column gap="xs">
          <Text variant="overline" color="textMuted">
            {`${t('progress.overview.thisWeek')} · ${formatDateRange(week.weekStart, addDays(week.weekStart, 6))}`}
          </Text>
          <TotalsRow
            totals={week}
            fields={['sessionCount', 'durationSec', week.volumeKg > 0 ? 'volumeKg' : 'setCount']}
            unit={unit}
          />
        </Column>
      </Column>
    </Card>
  );
}
