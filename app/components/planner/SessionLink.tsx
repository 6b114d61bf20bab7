import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import { useNavigation } from '@react-navigation/native';
import Check from '@lucide/icons/icons/check';
import { useTranslation } from 'react-i18next';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatSessionTotals } from '../../locales/set-formats';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { SyncBadge } from '../sync/SyncBadge';

/** A finished workout in brief, which opens its detail screen. */
export function SessionLink({ session, onOpen }: { session: SessionSummary; onOpen?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unit } = useWeightFormat();
  return (
    <Card tone="raised" padding="none">
      <ListRow
        leading={<IconTile icon={Check} tone="success" />}
        title={session.name ?? t('workout.defaultName')}
        subtitle={
          <>
            <Text color="textSecondary">{formatSessionTotals(session, unit)}</Text>
            <SyncBadge type="session" entityKey={session.id} />
          </>
        }
        onPress={() => {
          onOpen?.();
          navigation.navigate('SessionDetail', { sessionId: session.id });
        }}
      />
    </Card>
  );
}
