import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../navigation/param-lists';
import { usePlatform } from '../../platform/PlatformProvider';
import type { CorruptValue } from '../../services/sync/quarantine';
import { useEntity } from '../../store/entities';
import { dismissCorruptValue } from '../../store/sync-status';
import { describeEntity } from './describe-mutation';
import { findEntityEditor } from './entity-editors';
import { SyncProblemCard } from './SyncProblemCard';

export function CorruptValueCard({ value }: { value: CorruptValue }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { sharing } = usePlatform();
  const { type, key, recovery, text } = value;
  const isEntity = type !== 'profile' && type !== 'workoutDraft';
  const entity = useEntity(isEntity ? type : 'session', isEntity ? key : null);
  const openEditor = isEntity ? findEntityEditor(type, entity ?? null) : undefined;
  const shareText = () =>
    sharing.shareFile({ fileName: `ironweek-${type}.txt`, mimeType: 'text/plain', content: text });
  return (
    <SyncProblemCard
      {...describeEntity(type, entity)}
      message={t(recovery === 'none' ? 'sync.corrupt.unrecovered' : 'sync.corrupt.partlyRecovered')}
      actions={[
        { label: t('sync.corrupt.saveCopy'), run: shareText },
        openEditor && { label: t('common.edit'), run: async () => openEditor(navigation) },
        { label: t('sync.corrupt.dismiss'), run: () => dismissCorruptValue(value) },
      ]}
    />
  );
}
