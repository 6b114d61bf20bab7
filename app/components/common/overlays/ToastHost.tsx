import CircleExclamationPoint from '@lucide/icons/icons/circle-exclamation-point';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsAppLocked } from '../../../store/app-lock';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { Button } from '../Button';
import { FadeInView } from '../FadeInView';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { dismissToast, type Toast, useToastStore } from '../toast';
import { useIsSheetOpen } from './sheet-store';

const MESSAGE_TIMEOUT_MS = 3500;
const ACTION_TIMEOUT_MS = 7000;
// Clears the tab bar or a footer with one button.
const DEFAULT_BOTTOM_OFFSET = 84;

function ToastView({ toast }: { toast: Toast }) {
  const {
    message,
    tone,
    icon = tone && (tone === 'error' || tone === 'warning' ? CircleExclamationPoint : CircleCheck),
    action,
  } = toast;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const extraOffset = useToastStore((state) => state.extraOffset);

  const position = useIsSheetOpen()
    ? { top: insets.top + sizes.header + spacing.xxl }
    : { bottom: Math.max(insets.bottom + extraOffset, keyboardHeight) + (toast.bottomOffset ?? DEFAULT_BOTTOM_OFFSET) };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.action || toast.tone === 'error' ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.layer, position]}>
      <FadeInView role="status" style={styles.toast}>
        <Row gap="sm" style={styles.content}>
          {icon && <Icon icon={icon} color={tone} size={18} />}
          <Text weight="medium" style={styles.message}>
            {message}
          </Text>
        </Row>
        {action && (
          <Button variant="ghost" tone="accent" size="medium" label={action.label} onPress={handleActionPress} />
        )}
      </FadeInView>
    </View>
  );
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  // A toast waits for the unlock, since a screen reader would announce it through the lock screen.
  return useIsAppLocked() ? null : toast && <ToastView toast={toast} />;
}

// Only the action receives touches, so a toast never blocks the control below it.
const useStyles = createStyles(({ colors, shadow }) => ({
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
    boxShadow: shadow,
    pointerEvents: 'box-none',
  },
  content: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, pointerEvents: 'none' },
  message: { flexShrink: 1 },
}));
