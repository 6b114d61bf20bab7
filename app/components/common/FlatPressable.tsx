import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface FlatPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** `PressableScale` without its transition, which is too costly to mount for every cell of a table or grid. */
export function FlatPressable({ role = 'button', style, ...props }: FlatPressableProps) {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7, transform: [{ scale: 0.97 }] } });
