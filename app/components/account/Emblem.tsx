import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Icon } from '../common/Icon';

/** A large decorative icon on a solid disc with a halo. */
export function Emblem({ icon, tone }: { icon: LucideIcon; tone: Tone }) {
  const { colors, tints } = useTheme();
  return (
    <View style={[styles.halo, { backgroundColor: tints[tone] }]}>
      <View style={[styles.disc, { backgroundColor: colors[tone] }]}>
        <Icon icon={icon} color="onAccent" size={40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: spacing.md, borderRadius: radii.pill },
  disc: { padding: 20, borderRadius: radii.pill },
});
