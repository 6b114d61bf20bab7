import type { LucideIconData } from '@lucide/icons';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/themes';
import { useTheme } from '../../theme/use-theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIconData;
  tone?: Tone;
  size?: number;
}

/** An icon on a rounded square, at the start of a row or card. */
export function IconTile({ icon, tone, size = 40 }: IconTileProps) {
  const { colors, tints } = useTheme();
  const backgroundColor = tone ? tints[tone] : colors.track;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
