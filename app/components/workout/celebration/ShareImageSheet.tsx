import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../../locales/date-formats';
import { usePlatform } from '../../../platform/PlatformProvider';
import type { WorkoutResult } from '../../../store/finish-workout';
import { createStyles } from '../../../theme/create-styles';
import { radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { showErrorToast } from '../../common/toast';
import { Logo } from '../../onboarding/Logo';
import { CelebrationHero } from './CelebrationHero';

/** Previews the image, so that the user sees exactly what leaves the phone. */
export function ShareImageSheet({ result, onClose }: { result: WorkoutResult; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = usePlatform();
  const imageRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  function shareImage() {
    setIsSharing(true);
    sharing
      .shareViewAsImage(imageRef, `ironweek-${result.summary.date}.png`)
      .catch(() => showErrorToast(t('workout.celebration.shareFailed')))
      .finally(() => setIsSharing(false));
  }

  return (
    <Sheet
      isOpen
      title={t('workout.celebration.shareTitle')}
      footer={
        <Button icon={Share} label={t('workout.celebration.shareImage')} isLoading={isSharing} onPress={shareImage} />
      }
      onClose={onClose}
    >
      <View style={styles.frame}>
        <View ref={imageRef} collapsable={false} style={styles.image}>
          <CelebrationHero result={result} isAnimated={false} />
          <Row gap="sm" style={styles.signature}>
            <Logo width={28} />
            <Text variant="label" isFixedLayout style={{ flex: 1 }}>
              {t('common.appName')}
            </Text>
            <Text variant="caption" color="textSecondary" isFixedLayout>
              {formatDate(result.summary.date, 'withYear')}
            </Text>
          </Row>
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radii.lg },
  image: { overflow: 'hidden', padding: spacing.lg, paddingTop: spacing.sm, backgroundColor: colors.page },
  signature: { marginTop: spacing.md },
}));
