import { StyleSheet, View } from 'react-native';
import Body from 'react-native-body-highlighter';

import { blendColors } from '../../../theme/color-math';
import { useTheme } from '../../../theme/use-theme';
import { BODY_PART_SLUGS, BODY_PARTS, BODY_SIDES, type BodyPart } from './body-parts';

/** The height of the library's drawing at scale 1. Each side is half as wide as it is high. */
const DRAWING_HEIGHT = 400;
/** An invisible stroke makes the gaps between the shapes of a muscle pressable. */
const HIT_STROKE_WIDTH = 12;

interface BodyMapProps {
  height: number;
  /** Returns undefined for a part that is not highlighted. */
  getPartColor: (part: BodyPart) => string | undefined;
  onPressPart?: (part: BodyPart) => void;
}

/** The body from the front and the back. It is hidden from screen readers, so the caller provides an alternative. */
export function BodyMap({ height, getPartColor, onPressPart }: BodyMapProps) {
  const { colors } = useTheme();
  const defaultColor = blendColors(colors.borderStrong, colors.card, 0.6);

  return (
    <View aria-hidden style={[styles.sides, !onPressPart && styles.inert]}>
      {BODY_SIDES.map((side) => (
        <Body
          key={side}
          side={side}
          scale={height / DRAWING_HEIGHT}
          border="none"
          defaultStroke="transparent"
          defaultStrokeWidth={HIT_STROKE_WIDTH}
          data={BODY_PART_SLUGS.map((slug) => ({ slug, color: getPartColor(BODY_PARTS[side][slug]) ?? defaultColor }))}
          onBodyPartPress={({ slug }) => slug && onPressPart?.(BODY_PARTS[side][slug])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', justifyContent: 'space-evenly' },
  inert: { pointerEvents: 'none' },
});
