import { use } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/themes';
import { ControlContentContext } from './PressableScale';
import { Text } from './Text';

interface StatProps {
  value: string;
  unit?: string;
  /** A caption below the value. */
  label?: string;
  variant?: 'heading' | 'value' | 'display' | 'displayLarge';
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  style?: StyleProp<ViewStyle>;
}

/** A large number with a small unit. */
export function Stat({ value, unit, label, variant = 'value', color, align = 'left', style }: StatProps) {
  // TalkBack omits an accessible view from the name of the enclosing control.
  const isInControl = use(ControlContentContext);
  return (
    <View accessible={!isInControl} style={style}>
      <Text variant={variant} color={color} align={align} isFixedLayout>
        {value}
        {unit ? (
          <Text
            variant={variant.startsWith('display') ? 'bodyLarge' : 'body'}
            color={color ?? 'textSecondary'}
            isFixedLayout
            style={{ letterSpacing: 0 }}
          >{` ${unit}`}</Text>
        ) : null}
      </Text>
      {label ? (
        <Text variant="caption" color="textSecondary" align={align}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}
