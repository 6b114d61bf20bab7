import { useNavigation } from '@react-navigation/native';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMeasuredWidth } from '../../hooks/use-measured-width';
import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface BackHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** `close` is for a screen that slides up. */
  variant?: 'back' | 'close';
  /** Defaults to going back in the stack. */
  onBack?: () => void;
}

export function BackHeader({ title, subtitle, actions, variant = 'back', onBack }: BackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The leading side matches the width of the actions, which centres the title.
  const [actionsWidth, measureActions] = useMeasuredWidth();
  return (
    <Row gap="xs" style={styles.header}>
      <View style={[styles.leading, { minWidth: actionsWidth }]}>
        <IconButton
          icon={variant === 'back' ? ChevronLeft : X}
          iconSize={24}
          color="textPrimary"
          label={t(`common.${variant}`)}
          onPress={() => (onBack ? onBack() : navigation.goBack())}
        />
      </View>
      <Column flex={1} align="center">
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={1} isFixedLayout>
            {title}
          </Text>
        ) : null}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1} isFixedLayout>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      <Row justify="flex-end" style={styles.actions} onLayout={measureActions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.sm },
  leading: { alignItems: 'flex-start' },
  actions: { minWidth: sizes.touchTarget },
});
