import type { AssetModule } from '@ironweek/catalog/exercises/exercise-assets';
import { Image } from 'expo-image';
import { clamp } from 'es-toolkit/math';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { usePlatform } from '../../../platform/PlatformProvider';
import { Button } from '../../common/Button';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';

const WINDOW_HEIGHT_SHARE = 0.3;

interface AnimationStageProps {
  label: string;
  animation: AssetModule;
  /** Shown instead of `animation` when set. */
  still?: AssetModule;
  progress: SharedValue<number>;
}

export const AnimationStage = memo(function AnimationStage({ label, animation, still, progress }: AnimationStageProps) {
  const { t } = useTranslation();
  const { LottiePlayer } = usePlatform();
  const [failedAnimation, setFailedAnimation] = useState<AssetModule>();
  const height = Math.round(clamp(useWindowDimensions().height * WINDOW_HEIGHT_SHARE, 180, 300));

  if (failedAnimation === animation) {
    return (
      <Column gap="md" align="center" justify="center" style={{ height }}>
        <Text role="alert" color="textSecondary">
          {t('exercises.player.loadFailed')}
        </Text>
        <Button
          variant="tinted"
          size="medium"
          label={t('common.retry')}
          onPress={() => setFailedAnimation(undefined)}
        />
      </Column>
    );
  }

  return (
    <View accessible role="img" aria-label={label} style={{ height }}>
      {still ? (
        <Image source={still} accessibilityLabel="" contentFit="contain" style={styles.fill} />
      ) : (
        <LottiePlayer
          source={animation}
          progress={progress}
          style={styles.fill}
          onError={() => setFailedAnimation(animation)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
