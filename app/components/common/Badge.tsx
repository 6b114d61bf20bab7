import type { LucideIconData } from '@lucide/icons';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIconData;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { colors, tints } = useTheme();
  // The outer row keeps the badge from stretching in a column.
  return (
    <Row>
      <Row gap="xs" style={[styles.badge, { backgroundColor: tone ? tints[tone] : colors.track }]}>
        {icon && <Icon icon={icon} color={tone} size={12} />}
        <Text
          variant="caption"
          weight="medium"
          color={tone ?? 'textSecondary'}
          numberOfLines={1}
          isFixedLayout
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
