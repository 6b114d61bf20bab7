import { useTranslation } from 'react-i18next';
import { RecordList } from '../../components/progress/records/RecordList';
import type { ScreenProps } from '../../navigation/param-lists';
import { ClientLogScreen } from './ClientLogScreen';

export function ClientRecordsScreen({ route }: ScreenProps<'ClientRecords'>) {
  const { t } = useTranslation();
  return (
    <ClientLogScreen clientId={route.params.clientId} layout="fixed" getTitle={() => t('progress.records.title')}>
      {(log) => <RecordList {...log} />}
    </ClientLogScreen>
  );
}
