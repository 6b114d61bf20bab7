import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/use-voice-over-announcement';
import { createStyles } from '../../theme/create-styles';
import { fontFamilies, radii, sizes, spacing } from '../../theme/tokens';
import { Text } from './Text';

export interface FieldFrameProps {
  /** The visible label and the accessible name. */
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above an input, and the hint or error below it. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  useVoiceOverAnnouncement(error && `${label}, ${error}`);
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && (
        <Text aria-hidden color="textSecondary" weight="medium" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  frame: { gap: 6 },
  label: { fontSize: 13, lineHeight: 18 },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  boxWithAction: { paddingRight: 0 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The border of the box is the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
