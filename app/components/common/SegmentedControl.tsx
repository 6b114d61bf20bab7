import type { LucideIconData } from '@lucide/icons';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/create-styles';
import type { ColorName } from '../../theme/themes';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIconData;
  iconColor?: ColorName;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` chooses a value. */
  role?: 'tab' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        const state = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <PressableScale
            key={option.value}
            role={role}
            {...state}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View collapsable={false} style={[styles.surface, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} color={option.iconColor ?? color} size={sizes.iconSmall} />}
              <Text
                color={color}
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
                isFixedLayout
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    marginVertical: -1,
    paddingVertical: spacing.xs,
  },
  surface: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.track },
  label: { flexShrink: 1 },
}));
