import { createContext, type ReactNode, startTransition, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '../../theme/tokens';

/** `staticStyle` bypasses Reanimated, which flattens and copies `style` on every render. */
function StyledPressable({
  style,
  staticStyle,
  ...props
}: PressableScaleProps & { staticStyle: StyleProp<ViewStyle> }) {
  return <Pressable style={[style, staticStyle]} {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/** True for the content of a control, which a screen reader reads as that control's name. */
export const ControlContentContext = createContext(false);

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. It scales to 0.97 while pressed; with reduced motion it only dims. */
export function PressableScale({
  role = 'button',
  disabled,
  style,
  onPressIn,
  onPressOut,
  children,
  ...props
}: PressableScaleProps) {
  // Null until the first press, which attaches the transition: most controls are never pressed.
  const [isPressed, setIsPressed] = useState<boolean | null>(null);
  const isMotionReduced = useReducedMotion();
  const isActive = isPressed && !disabled;
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        // The result of the press renders before the release.
        startTransition(() => setIsPressed(false));
        onPressOut?.(event);
      }}
      style={
        isPressed !== null && {
          transform: [{ scale: isActive && !isMotionReduced ? 0.97 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: durationsMs.fast,
        }
      }
      staticStyle={[disabled && { opacity: 0.45 }, style, isActive && { opacity: 0.8 }]}
      {...props}
    >
      <ControlContentContext value>{children}</ControlContentContext>
    </AnimatedPressable>
  );
}
