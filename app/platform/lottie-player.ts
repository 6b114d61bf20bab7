import type { AssetModule } from '@ironweek/catalog/exercises/exercise-assets';
import type { StyleProp, ViewStyle } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

/** Draws the frame at `progress`. The player has no clock: the caller animates, pauses or scrubs the shared value. */
export interface LottiePlayerProps {
  /** A bundled `.lottie` archive. */
  source: AssetModule;
  /** Position in the animation, from 0 to 1. */
  progress: DerivedValue<number>;
  /** Must give the player a size. The animation is scaled to fit. */
  style: StyleProp<ViewStyle>;
  onError?: () => void;
}
