import { useNavigation } from '@react-navigation/native';
import FileDown from '@lucide/icons/icons/file-down';
import FileUp from '@lucide/icons/icons/file-up';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function TransferSettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('transfer.settingsTitle')}>
      <ListRow
        icon={FileDown}
        title={t('transfer.importTitle')}
        subtitle={t('transfer.importSubtitle')}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon={FileUp}
        title={t('transfer.export.title')}
        subtitle={t('transfer.export.subtitle')}
        onPress={() => navigation.navigate('Export')}
      />
    </ListGroup>
  );
}
