import type { LottiePlayerProps } from '@ironweek/app/platform/lottie-player';
import { lazy, Suspense } from 'react';
import { View } from 'react-native';

const DotLottiePlayer = lazy(async () => ({ default: (await import('./DotLottiePlayer')).DotLottiePlayer }));

/** Loads the player's code at the first animation, which keeps it out of the launch bundle. */
export function BrowserLottiePlayer(props: LottiePlayerProps) {
  return (
    <Suspense fallback={<View style={props.style} />}>
      <DotLottiePlayer {...props} />
    </Suspense>
  );
}
