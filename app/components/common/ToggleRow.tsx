import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStyles } from '../../theme/create-styles';
import { durationsMs, radii } from '../../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

export interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'disabled' | 'style'> {
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** A row that is one switch: the whole row is the touch target, and `title` is its accessible name. */
export function ToggleRow({ value, onChange, style, ...props }: ToggleRowProps) {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : durationsMs.normal;
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      accessibilityHint={props.subtitle}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack, props.disabled && styles.disabledTrack]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration,
              },
            ]}
          />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A disabled row dims only its switch, because `subtitle` may give the reason.
  row: { opacity: 1 },
  disabledTrack: { opacity: 0.35 },
  track: { width: 51, padding: 2, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: { width: 27, height: 27, borderRadius: radii.pill, backgroundColor: colors.thumb },
}));
