import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../theme/use-theme';

const VIEW_WIDTH = 808;
const VIEW_HEIGHT = 432;
const BAR_THICKNESS = 60;
const PLATE_SPACING = 78;
const PLATE_HEIGHTS = [160, 304, 432];
const SHAFT_OFFSET = PLATE_HEIGHTS.length * PLATE_SPACING;
const CORNER_RADIUS = 24;

/** A barbell of seven bars, one per weekday. */
export function Logo({ width }: { width: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 ${-VIEW_HEIGHT / 2} ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      {PLATE_HEIGHTS.flatMap((height, index) =>
        [index * PLATE_SPACING, VIEW_WIDTH - BAR_THICKNESS - index * PLATE_SPACING].map((x) => (
          <Rect
            key={x}
            x={x}
            y={-height / 2}
            width={BAR_THICKNESS}
            height={height}
            rx={CORNER_RADIUS}
            fill={colors.accent}
          />
        )),
      )}
      <Rect
        x={SHAFT_OFFSET}
        y={-BAR_THICKNESS / 2}
        width={VIEW_WIDTH - 2 * SHAFT_OFFSET}
        height={BAR_THICKNESS}
        rx={CORNER_RADIUS}
        fill={colors.textPrimary}
      />
    </Svg>
  );
}
