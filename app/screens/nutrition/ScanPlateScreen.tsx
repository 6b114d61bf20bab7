import { MAX_SCAN_EDGE_PX, type ScanResult } from '@ironweek/core/nutrition/scan';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { showErrorToast } from '../../components/common/toast';
import { LocalPlatePhoto } from '../../components/nutrition/scan/LocalPlatePhoto';
import { ScanIntro } from '../../components/nutrition/scan/ScanIntro';
import { ScanReview } from '../../components/nutrition/scan/ScanReview';
import { formatRelativeDate } from '../../locales/date-formats';
import type { ScreenProps } from '../../navigation/param-lists';
import type { LocalFile } from '../../platform/multipart';
import { hasErrorCode } from '../../services/api/api-error';
import { requestPlateScan } from '../../services/api/scans';
import { pickPhoto, type PhotoSource } from '../../services/photos/pick-photo';
import { useToday } from '../../store/today';
import { useTheme } from '../../theme/use-theme';

export function ScanPlateScreen({ route: { params: slot }, navigation }: ScreenProps<'ScanPlate'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const [scan, setScan] = useState<{ photoUri: string; result?: ScanResult } | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const requestControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => requestControllerRef.current?.abort(), []);

  async function estimatePlate(photo: LocalFile) {
    requestControllerRef.current = new AbortController();
    const { signal } = requestControllerRef.current;
    setScan({ photoUri: photo.uri });
    try {
      setScan({ photoUri: photo.uri, result: await requestPlateScan(photo, signal) });
    } catch (error) {
      if (signal.aborted || hasErrorCode(error, 'scan_limit_reached')) setScan(null);
      else navigation.replace('AddFood', { ...slot, hasScanFailed: true });
    }
  }

  async function startScan(source: PhotoSource) {
    const photo = await pickPhoto(source, { maxEdgePx: MAX_SCAN_EDGE_PX }).catch(() => null);
    if (!photo) showErrorToast(t('nutrition.scan.unreadablePhoto'));
    if (source === 'camera') setIsCameraDenied(photo?.status === 'denied');
    if (photo?.status === 'picked' && navigation.isFocused()) await estimatePlate(photo.file);
  }

  const header = (
    <BackHeader title={t('nutrition.scan.title')} subtitle={formatRelativeDate(slot.date, today, 'withWeekday')} />
  );
  if (!scan) {
    return (
      <ScanIntro
        header={header}
        isCameraDenied={isCameraDenied}
        onPickPhoto={startScan}
        onAddManually={() => navigation.replace('AddFood', slot)}
      />
    );
  }
  if (scan.result) return <ScanReview header={header} slot={slot} photoUri={scan.photoUri} result={scan.result} />;
  return (
    <Screen
      header={header}
      footer={
        <Button variant="secondary" label={t('common.cancel')} onPress={() => requestControllerRef.current?.abort()} />
      }
    >
      <Column flex={1} gap="xl" align="center" justify="center">
        <LocalPlatePhoto uri={scan.photoUri} size={280} />
        <Row role="status" aria-live="polite" gap="sm">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="heading">{t('nutrition.scan.estimating')}</Text>
        </Row>
      </Column>
    </Screen>
  );
}
