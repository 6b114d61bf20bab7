import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { WaterLog } from '@ironweek/core/hydration/schemas';
import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit/array';
import Bell from '@lucide/icons/icons/bell';
import GlassWater from '@lucide/icons/icons/glass-water';
import Trash from '@lucide/icons/icons/trash';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTime } from '../../locales/date-formats';
import { formatNumber } from '../../locales/number-formats';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { showFailureToast } from '../common/failure-toast';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { SyncBadge } from '../sync/SyncBadge';
import { removeWater } from './water-actions';

interface WaterLogSheetProps {
  date: LocalDate;
  logs: readonly WaterLog[];
  onClose: () => void;
}

export function WaterLogSheet({ date, logs, onClose }: WaterLogSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSettings() {
    onClose();
    navigation.navigate('HydrationSettings');
  }

  return (
    <Sheet
      isOpen
      title={t('hydration.water')}
      subtitle={formatDate(date, 'long')}
      onClose={onClose}
      footer={<Button variant="secondary" icon={Bell} label={t('hydration.settings.title')} onPress={openSettings} />}
    >
      {logs.length === 0 ? (
        <EmptyState
          icon={GlassWater}
          tone="water"
          title={t('hydration.log.empty')}
          message={t('hydration.log.emptyMessage')}
        />
      ) : (
        <ListGroup>
          {orderBy(logs, ['at'], ['desc']).map((log) => {
            const values = { amount: formatNumber(log.ml), time: formatTime(log.at) };
            return (
              <ListRow
                key={log.id}
                icon={GlassWater}
                title={t('hydration.amount', values)}
                value={values.time}
                trailing={<SyncBadge type="water" entityKey={log.id} isCompact />}
                action={
                  <IconButton
                    icon={Trash}
                    label={t('hydration.log.remove', values)}
                    onPress={() => removeWater(log).catch(showFailureToast)}
                  />
                }
              />
            );
          })}
        </ListGroup>
      )}
    </Sheet>
  );
}
