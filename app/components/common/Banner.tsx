import type { LucideIconData } from '@lucide/icons';
import Info from '@lucide/icons/icons/info';
import TriangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import X from '@lucide/icons/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/use-voice-over-announcement';
import type { Tone } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A longer title moves the action to a line of its own on a narrow phone. */
const MAX_NARROW_TITLE_LENGTH = 56;

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIconData;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ title, message, tone = 'accent', icon, action, onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const { tintBorders } = useTheme();
  useVoiceOverAnnouncement(tone === 'error' ? title : undefined);
  const isTextLong = Boolean(message) || title.length > MAX_NARROW_TITLE_LENGTH;
  const defaultIcon = tone === 'warning' || tone === 'error' ? TriangleExclamationPoint : Info;
  return (
    <Card
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      tone={tone}
      padding="md"
      style={styles.banner}
    >
      <Row flex={1} wrap gap="sm" justify="flex-end">
        <Row gap="md" style={[styles.content, isTextLong && styles.wideContent]}>
          <Icon icon={icon ?? defaultIcon} color={tone} />
          <Column flex={1} gap="xxs">
            <Text variant="label">{title}</Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </Column>
        </Row>
        {action && (
          <Button
            variant="tinted"
            tone={tone}
            size="medium"
            label={action.label}
            onPress={() => action.onPress()}
            style={[styles.action, { borderColor: tintBorders[tone] }]}
          />
        )}
      </Row>
      {onDismiss && (
        <IconButton icon={X} iconSize={18} label={t('common.dismiss')} onPress={onDismiss} style={styles.dismiss} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center' },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 144 },
  wideContent: { flexBasis: 220 },
  action: { maxWidth: '100%', borderWidth: 1, paddingHorizontal: spacing.md },
  dismiss: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
