import { sumBy } from 'es-toolkit/math';
import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../../theme/color-math';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** The photo. Initials show without one, and while it loads. */
  source?: ImageProps['source'];
  size?: number;
}

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Decorative: show the name beside it. */
export function Avatar({ name, source, size = 40 }: AvatarProps) {
  const { avatarColors, colors } = useTheme();
  const color =
    avatarColors[sumBy(Array.from(name), (character) => character.charCodeAt(0)) % avatarColors.length] ??
    colors.accent;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: applyOpacity(color, 0.14) }]}
    >
      <Text weight="semibold" allowFontScaling={false} style={{ color, fontSize: size * 0.36, lineHeight: size * 0.5 }}>
        {getInitials(name)}
      </Text>
      {source ? (
        <Image source={source} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.pill },
});
