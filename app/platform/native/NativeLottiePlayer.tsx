import LottieView, { type LottieViewProps } from 'lottie-react-native';
import { createAnimatedComponent, useAnimatedProps } from 'react-native-reanimated';

import type { LottiePlayerProps } from '../lottie-player';

const AnimatedLottieView = createAnimatedComponent(LottieView);

export function NativeLottiePlayer({ source, progress, style, onError }: LottiePlayerProps) {
  const animatedProps = useAnimatedProps(() => ({ progress: progress.get() }));
  return (
    <AnimatedLottieView
      key={source}
      // The library resolves an asset module to a raw resource or a bundle file, but its typings omit `number`.
      source={source as unknown as LottieViewProps['source']}
      animatedProps={animatedProps}
      style={style}
      onAnimationFailure={onError}
    />
  );
}
