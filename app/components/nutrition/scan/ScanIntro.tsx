import { getDeviceDate } from '@ironweek/core/dates/local-date';
import { FREE_SCANS_PER_DAY } from '@ironweek/core/nutrition/scan';
import { useNavigation } from '@react-navigation/native';
import Camera from '@lucide/icons/icons/camera';
import CameraOff from '@lucide/icons/icons/camera-off';
import Crown from '@lucide/icons/icons/crown';
import Images from '@lucide/icons/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { formatRelativeDate, formatTime } from '../../../locales/date-formats';
import { useScanAllowanceQuery } from '../../../services/api/scans';
import type { PhotoSource } from '../../../services/photos/pick-photo';
import { useUser } from '../../../store/account';
import { useIsOnline } from '../../../store/sync-status';
import { useToday } from '../../../store/today';
import { Badge } from '../../common/Badge';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { OfflineState } from '../../common/OfflineState';
import { Screen } from '../../common/Screen';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { PlateIllustration } from './PlateIllustration';

interface ScanIntroProps {
  header: ReactNode;
  isCameraDenied: boolean;
  onPickPhoto: (source: PhotoSource) => void;
  onAddManually: () => void;
}

function LimitState({ resetsAt }: { resetsAt: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = formatRelativeDate(getDeviceDate(new Date(resetsAt)), useToday());
  return (
    <EmptyState
      icon={Crown}
      tone="record"
      title={t('nutrition.scan.limit', { count: FREE_SCANS_PER_DAY })}
      message={t('nutrition.scan.limitMessage', { day, time: formatTime(resetsAt) })}
    >
      <Button
        tone="record"
        icon={Crown}
        label={t('nutrition.scan.getPremium')}
        onPress={() => navigation.navigate('Premium')}
      />
    </EmptyState>
  );
}

export function ScanIntro({ header, isCameraDenied, onPickPhoto, onAddManually }: ScanIntroProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: allowance } = useScanAllowanceQuery(useUser().premium);
  const remainingCount = allowance?.remainingCount;
  const manualButtonProps = { label: t('nutrition.scan.addManually'), onPress: onAddManually };

  if (!isOnline || remainingCount === 0) {
    return (
      <Screen header={header} footer={<Button variant="secondary" {...manualButtonProps} />}>
        {isOnline && allowance ? (
          <LimitState resetsAt={allowance.resetsAt} />
        ) : (
          <OfflineState message={t('nutrition.scan.offline')} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            variant={isCameraDenied ? 'secondary' : 'primary'}
            icon={Camera}
            label={t('nutrition.scan.takePhoto')}
            onPress={() => onPickPhoto('camera')}
          />
          <Button
            variant={isCameraDenied ? 'primary' : 'secondary'}
            icon={Images}
            label={t('nutrition.scan.choosePhoto')}
            onPress={() => onPickPhoto('library')}
          />
          <Button variant="ghost" size="medium" {...manualButtonProps} />
        </>
      }
    >
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon={CameraOff}
          title={t('nutrition.scan.denied')}
          message={t('nutrition.scan.deniedMessage')}
          action={{ label: t('nutrition.scan.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      <Column flex={1} gap="lg" align="center" justify="center">
        <PlateIllustration size={isCameraDenied ? 96 : 200} />
        <Column gap="xs">
          <Text role="heading" variant="value" align="center">
            {t('nutrition.scan.intro')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('nutrition.scan.introMessage')}
          </Text>
        </Column>
        <Column style={styles.allowance}>
          {remainingCount === null && <Badge tone="record" icon={Crown} label={t('nutrition.scan.unlimited')} />}
          {remainingCount ? (
            <Badge tone="accent" label={t('nutrition.scan.remaining', { count: remainingCount })} />
          ) : null}
        </Column>
      </Column>
    </Screen>
  );
}

// The reserved height keeps the content still when the allowance arrives.
const styles = StyleSheet.create({ allowance: { minHeight: 26 } });
