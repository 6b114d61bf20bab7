import type { LocalDate } from '@ironweek/core/dates/local-date';
import { METRIC_FIELDS } from '@ironweek/core/metrics/schemas';
import { useNavigation } from '@react-navigation/native';
import Activity from '@lucide/icons/icons/activity';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { useEntitiesInRange } from '../../store/entities';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../sync/SyncBadge';
import { formatMetric } from './metric-formats';

const MAX_SUMMARY_VALUES = 3;

/** Asks for the metrics of `date` on Today, and summarises them once they are logged. */
export function MetricsPromptCard({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unit } = useWeightFormat();
  const [metric] = useEntitiesInRange('metric', date, date).entities;
  const valueTexts = METRIC_FIELDS.flatMap((field) => {
    const value = metric?.[field];
    return value == null ? [] : t(`metrics.prompt.${field}`, { value: formatMetric(field, value, unit) });
  });
  const isLogged = valueTexts.length > 0;
  return (
    <Card padding="none">
      <ListRow
        leading={<IconTile icon={Activity} tone={isLogged ? 'success' : undefined} />}
        title={t(isLogged ? 'metrics.prompt.loggedTitle' : 'metrics.prompt.title')}
        subtitle={isLogged ? valueTexts.slice(0, MAX_SUMMARY_VALUES).join(' · ') : t('metrics.prompt.message')}
        trailing={
          <>
            <SyncBadge type="metric" entityKey={date} isCompact />
            <Icon icon={ChevronRight} color="textMuted" size={18} />
          </>
        }
        onPress={() => navigation.navigate('DailyMetrics')}
      />
    </Card>
  );
}
