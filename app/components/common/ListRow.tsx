import type { LucideIconData } from '@lucide/icons';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/themes';
import { sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ListRowProps extends Pick<
  PressableScaleProps,
  'role' | 'aria-label' | 'aria-checked' | 'accessibilityHint' | 'disabled' | 'style'
> {
  title: string;
  subtitle?: ReactNode;
  icon?: LucideIconData;
  /** A thumbnail, avatar or `IconTile`. */
  leading?: ReactNode;
  value?: string;
  /** Content at the end of the row, instead of the chevron. It must not be a control. */
  trailing?: ReactNode;
  /** A separate control at the end of the row. */
  action?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  action,
  tone,
  onPress,
  style,
  ...props
}: ListRowProps) {
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const rowStyle = [styles.row, action ? styles.rowBeforeAction : null, style];
  const content = (
    <>
      {icon && <Icon icon={icon} color={tone} />}
      {leading}
      <Column flex={1} gap="xxs">
        <Text variant="heading" weight="medium" color={tone} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {value ? (
        <Text color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </>
  );
  const row = onPress ? (
    <PressableScale onPress={() => onPress()} style={rowStyle} {...props}>
      {content}
    </PressableScale>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
  return action ? (
    <Row style={styles.container}>
      {row}
      {action}
    </Row>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  container: { paddingRight: spacing.sm },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  rowBeforeAction: { flex: 1, paddingRight: spacing.sm },
  subtitle: { fontSize: 13, lineHeight: 18 },
  value: { maxWidth: '45%' },
});
