import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { joinValueParts, type ValueParts } from '../../../locales/record-formats';
import type { ColorName } from '../../../theme/themes';
import { typography } from '../../../theme/typography';
import { playHaptic } from '../../common/haptics';
import { Text } from '../../common/Text';

const DELAY_MS = 350;
const DURATION_MS = 900;
const MAX_FULL_SIZE_LENGTH = 4;

function useCountUp(from: number, to: number, isEnabled: boolean): number {
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    if (!isEnabled) return;
    const startMs = performance.now() + DELAY_MS;
    let frameId = requestAnimationFrame(function advance() {
      const fraction = Math.min(1, Math.max(0, (performance.now() - startMs) / DURATION_MS));
      setProgress(1 - (1 - fraction) ** 2);
      if (fraction < 1) frameId = requestAnimationFrame(advance);
      else playHaptic('impact');
    });
    return () => cancelAnimationFrame(frameId);
  }, [isEnabled]);
  return isEnabled && progress < 1 ? from + (to - from) * progress : to;
}

interface CountUpValueProps {
  from: number;
  to: number;
  /** The smallest change that is shown while counting. */
  step: number;
  formatParts: (value: number) => ValueParts;
  color: ColorName;
  isAnimated: boolean;
}

export function CountUpValue({ from, to, step, formatParts, color, isAnimated }: CountUpValueProps) {
  const isMotionReduced = useReducedMotion();
  const exactValue = useCountUp(from, to, isAnimated && !isMotionReduced);
  const { value, unit } = formatParts(exactValue === to ? to : from + Math.trunc((exactValue - from) / step) * step);
  const finalParts = formatParts(to);
  const fontSize = typography.hero.fontSize * Math.min(1, (MAX_FULL_SIZE_LENGTH + 0.4) / finalParts.value.length);

  return (
    <View accessible role="img" aria-label={joinValueParts(finalParts)}>
      <Text
        variant="hero"
        color={color}
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={[{ fontSize }, !isAnimated && { fontVariant: ['proportional-nums'] }]}
      >
        {value}
        {unit && <Text variant="value" color={color} allowFontScaling={false}>{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}
