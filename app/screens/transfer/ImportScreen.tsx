import { MAX_IMPORT_MB } from '@ironweek/core/transfer/schemas';
import FolderOpen from '@lucide/icons/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { ExportInstructions } from '../../components/transfer/ExportInstructions';
import { pickImportFile } from '../../components/transfer/import-actions';
import { PastImports } from '../../components/transfer/PastImports';
import type { ScreenProps } from '../../navigation/param-lists';
import { useIsOnline } from '../../store/sync-status';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const chooseFile = () => pickImportFile((file) => navigation.navigate('ImportReview', { file }));
  return (
    <Screen
      header={<BackHeader title={t('transfer.importTitle')} />}
      footer={
        <Button icon={FolderOpen} label={t('transfer.start.chooseFile')} disabled={!isOnline} onPress={chooseFile} />
      }
    >
      {!isOnline && <OfflineBanner />}
      <Column gap="xs">
        <Text variant="value">{t('transfer.start.heading')}</Text>
        <Text color="textSecondary">{t('transfer.start.message')}</Text>
      </Column>
      <ExportInstructions />
      <Text variant="caption" color="textSecondary">
        {t('transfer.start.footnote', { limit: MAX_IMPORT_MB })}
      </Text>
      <PastImports />
    </Screen>
  );
}
