import type { LucideIconData } from '@lucide/icons';
import { StyleSheet, View } from 'react-native';
import { darkTheme, type Tone } from '../../theme/themes';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Glyph } from './Glyph';

interface EmblemProps {
  icon: LucideIconData;
  tone: Tone;
  /** The diameter of the disc. */
  size?: number;
  isSolid?: boolean;
}

/** A decorative icon on a disc with a halo. */
export function Emblem({ icon, tone, size = 64, isSolid = true }: EmblemProps) {
  const { colors, tints } = useTheme();
  // The light theme's tones are darkened for text; a solid disc stays bright unless it must match the accent buttons.
  const discColors = isSolid && tone !== 'accent' ? darkTheme.colors : colors;
  const backgroundColor = isSolid ? discColors[tone] : tints[tone];
  return (
    <View style={[styles.halo, { padding: size / 8, backgroundColor: tints[tone] }]}>
      <View style={[styles.disc, { width: size, height: size, backgroundColor, borderColor: discColors[tone] }]}>
        <Glyph icon={icon} color={discColors[isSolid ? 'onAccent' : tone]} size={size / 2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', borderRadius: radii.pill },
  disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderRadius: radii.pill },
});
