import type { LocalDate } from '@ironweek/core/dates/local-date';
import Share from '@lucide/icons/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../locales/date-formats';
import { usePlatform } from '../../platform/PlatformProvider';
import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Logo } from './Logo';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';
import { showErrorToast } from './toast';

interface ImageShareSheetProps {
  title: string;
  /** Printed on the image, and part of its file name. */
  date: LocalDate;
  onClose: () => void;
  /** The content of the image. */
  children: ReactNode;
}

/** Previews the image, so that the user sees exactly what leaves the phone. The sheet is open while mounted. */
export function ImageShareSheet({ title, date, onClose, children }: ImageShareSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = usePlatform();
  const imageRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  function shareImage() {
    setIsSharing(true);
    sharing
      .shareViewAsImage(imageRef, `ironweek-${date}.png`)
      .catch(() => showErrorToast(t('common.imageShare.failed')))
      .finally(() => setIsSharing(false));
  }

  return (
    <Sheet
      isOpen
      title={title}
      footer={<Button icon={Share} label={t('common.imageShare.share')} isLoading={isSharing} onPress={shareImage} />}
      onClose={onClose}
    >
      <View style={styles.frame}>
        <View ref={imageRef} collapsable={false} style={styles.image}>
          {children}
          <Row gap="sm" style={styles.signature}>
            <Logo width={28} />
            <Text variant="label" isFixedLayout style={{ flex: 1 }}>
              {t('common.appName')}
            </Text>
            <Text variant="caption" color="textSecondary" isFixedLayout>
              {formatDate(date, 'withYear')}
            </Text>
          </Row>
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radii.lg },
  image: { overflow: 'hidden', padding: spacing.lg, backgroundColor: colors.page },
  signature: { marginTop: spacing.md },
}));
