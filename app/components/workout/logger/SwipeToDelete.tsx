import Trash from '@lucide/icons/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../../../theme/create-styles';
import { durationsMs, radii, spacing } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';

const ACTIVATION_DISTANCE = 24;
const DELETE_DISTANCE = 110;

/**
 * A shortcut only: `children` must also offer deletion through a control. The library's `Swipeable` is not used because
 * its two gestures and animated panels for each row dominate the time to open the logger.
 */
export function SwipeToDelete({ onDelete, children }: { onDelete: () => void; children: ReactNode }) {
  const styles = useStyles();
  const [wasSwiped, setWasSwiped] = useState(false);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setWasSwiped, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete);
      else offset.set(withTiming(0, { duration: durationsMs.normal }));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.clip}>
        <Animated.View style={slideStyle}>
          {children}
          {wasSwiped && (
            <View style={styles.trailer}>
              <Icon icon={Trash} color="error" />
            </View>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ tints }) => ({
  clip: { overflow: 'hidden' },
  trailer: {
    position: 'absolute',
    left: '100%',
    width: '100%',
    height: '100%',
    justifyContent: 'center',
    marginLeft: spacing.xs,
    paddingLeft: spacing.xl,
    borderRadius: radii.md,
    backgroundColor: tints.error,
  },
}));
