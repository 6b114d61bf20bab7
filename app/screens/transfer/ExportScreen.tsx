import { useMutation } from '@tanstack/react-query';
import Archive from '@lucide/icons/icons/archive';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import FileSpreadsheet from '@lucide/icons/icons/file-spreadsheet';
import Share from '@lucide/icons/icons/share';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { showFailureToast } from '../../components/common/failure-toast';
import { IconTile } from '../../components/common/IconTile';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { getPlatform } from '../../platform/current-platform';
import { downloadExport } from '../../services/api/transfer';
import { syncNow, useIsOnline, useQueueCounts } from '../../store/sync-status';
import { getToday } from '../../store/today';

const EXPORT_FORMATS = [
  { extension: 'csv', baseName: 'workouts', mimeType: 'text/csv', icon: FileSpreadsheet },
  { extension: 'json', baseName: 'account', mimeType: 'application/json', icon: Archive },
] as const;
type ExportFormat = (typeof EXPORT_FORMATS)[number];

async function shareExport({ extension, baseName, mimeType }: ExportFormat): Promise<void> {
  await syncNow();
  const content = await downloadExport(`${baseName}.${extension}`);
  const fileName = `ironweek-${baseName}-${getToday()}.${extension}`;
  await getPlatform().sharing.shareFile({ fileName, mimeType, content });
}

function ExportCard({ format, disabled }: { format: ExportFormat; disabled: boolean }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: shareExport, onError: showFailureToast });
  return (
    <Card>
      <Column gap="lg">
        <Row gap="md" align="flex-start">
          <IconTile icon={format.icon} tone="accent" />
          <Column flex={1} gap="xxs">
            <Text variant="heading">{t(`transfer.export.${format.extension}.title`)}</Text>
            <Text color="textSecondary">{t(`transfer.export.${format.extension}.description`)}</Text>
          </Column>
        </Row>
        <Button
          variant="secondary"
          size="medium"
          icon={Share}
          label={t(`transfer.export.${format.extension}.action`)}
          disabled={disabled}
          isLoading={isPending}
          onPress={() => mutate(format)}
        />
      </Column>
    </Card>
  );
}

export function ExportScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pendingCount, failedCount } = useQueueCounts();
  const unsyncedCount = pendingCount + failedCount;
  return (
    <Screen header={<BackHeader title={t('transfer.export.title')} />}>
      {!isOnline && <OfflineBanner />}
      {isOnline && unsyncedCount > 0 && (
        <Banner
          tone="warning"
          icon={CloudUpload}
          title={t('transfer.export.unsynced', { count: unsyncedCount })}
          message={t('transfer.export.unsyncedMessage')}
        />
      )}
      {EXPORT_FORMATS.map((format) => (
        <ExportCard key={format.extension} format={format} disabled={!isOnline} />
      ))}
      <Text variant="caption" color="textSecondary">
        {t('transfer.export.footnote')}
      </Text>
    </Screen>
  );
}
