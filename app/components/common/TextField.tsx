import type { LucideIconData } from '@lucide/icons';
import Eye from '@lucide/icons/icons/eye';
import EyeOff from '@lucide/icons/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../../theme/use-theme';
import { FieldFrame, type FieldFrameProps, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style' | 'onChange'> {
  ref?: Ref<TextInput>;
  icon?: LucideIconData;
  /** A unit after the text, such as `kg`. */
  unit?: string;
  /** An `IconButton` at the end of the field. A field with `secureTextEntry` has its own. */
  action?: ReactNode;
  inputStyle?: TextInputProps['style'];
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  unit,
  action,
  inputStyle,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasAction = secureTextEntry || Boolean(action);
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          hasAction && styles.boxWithAction,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="textMuted" size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={1.5}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...props}
        />
        {unit ? (
          <Text color="textSecondary" isFixedLayout>
            {unit}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.field.hidePassword' : 'common.field.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {action}
      </View>
    </FieldFrame>
  );
}
