import type { LottiePlayerProps } from '@ironweek/app/platform/lottie-player';
import { type DotLottie, DotLottieReact, setWasmUrl } from '@lottiefiles/dotlottie-react';
import wasmAsset from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';

function resolveAssetUrl(assetModule: number): string {
  return new URL(Asset.fromModule(assetModule).uri, window.location.href).href;
}

// The player downloads its WebAssembly module from a CDN by default.
setWasmUrl(resolveAssetUrl(wasmAsset));

function drawFrame(player: DotLottie | null, progress: number): void {
  if (player?.isLoaded) player.setFrame(progress * (player.totalFrames - 1));
}

export function DotLottiePlayer({ source, progress, style, onError }: LottiePlayerProps) {
  const [player, setPlayer] = useState<DotLottie | null>(null);
  const handleLoad = useEffectEvent(() => drawFrame(player, progress.get()));
  const handleError = useEffectEvent(() => onError?.());

  // DotLottieReact destroys the player, and its listeners, on unmount.
  useEffect(() => {
    player?.addEventListener('load', () => handleLoad());
    player?.addEventListener('loadError', () => handleError());
  }, [player]);

  useAnimatedReaction(
    () => progress.get(),
    (currentProgress) => drawFrame(player, currentProgress),
    [player, progress],
  );

  return (
    <View style={style}>
      <DotLottieReact
        src={resolveAssetUrl(source)}
        dotLottieRefCallback={setPlayer}
        renderConfig={{ autoResize: true, devicePixelRatio: window.devicePixelRatio }}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </View>
  );
}
