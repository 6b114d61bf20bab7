import { RECENT_PERIOD_DAY_COUNT, type PlanAdherence } from '@ironweek/core/coach/plan-adherence';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../locales/number-formats';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const ON_TRACK_FRACTION = 0.75;

export function AdherenceMeter({ adherence }: { adherence: PlanAdherence }) {
  const { t } = useTranslation();
  const { plannedDayCount, completedDayCount } = adherence;
  const dayCount = RECENT_PERIOD_DAY_COUNT;
  if (plannedDayCount === 0) return <Text color="textSecondary">{t('coach.adherence.noPlan', { dayCount })}</Text>;

  const fraction = completedDayCount / plannedDayCount;
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text weight="medium">{t('coach.adherence.title')}</Text>
        <Text variant="heading" weight="bold">
          {t('coach.adherence.percent', { percent: formatNumber(fraction * 100, 0) })}
        </Text>
      </Row>
      <ProgressBar
        label={t('coach.adherence.title')}
        progress={fraction}
        color={fraction >= ON_TRACK_FRACTION ? 'success' : 'warning'}
      />
      <Text variant="caption" color="textSecondary">
        {t('coach.adherence.summary', { completed: completedDayCount, count: plannedDayCount, dayCount })}
      </Text>
    </Column>
  );
}
