import { getExerciseAssets } from '@ironweek/catalog/assets';
import { Image } from 'expo-image';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

interface ExerciseStillProps {
  /** The id of a catalog exercise. */
  exerciseId: string;
}

const StillImage = memo(function StillImage({ exerciseId }: ExerciseStillProps) {
  return (
    <Image
      source={getExerciseAssets(exerciseId)?.thumbnail}
      recyclingKey={exerciseId}
      accessibilityLabel=""
      contentFit="contain"
      style={styles.fill}
    />
  );
});

/**
 * Fills its parent. The image loads after the text around it is painted, and not at all when `exerciseId` changes again
 * before that. The previous exercise's image is hidden meanwhile.
 */
export function ExerciseStill({ exerciseId }: ExerciseStillProps) {
  const deferredId = useDeferredValue<string | null>(exerciseId, null);
  if (deferredId === null) return null;

  return (
    <View collapsable={false} style={[styles.fill, deferredId !== exerciseId && styles.hidden]}>
      <StillImage exerciseId={deferredId} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' }, hidden: { opacity: 0 } });
