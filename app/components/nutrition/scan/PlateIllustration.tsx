import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { darkTheme } from '../../../theme/themes';
import { useTheme } from '../../../theme/use-theme';

const VIEWFINDER_CORNERS =
  'M6 44V22Q6 6 22 6h22M156 6h22q16 0 16 16v22M194 156v22q0 16-16 16h-22M44 194H22q-16 0-16-16v-22';

/** The light theme's tones are darkened for text. */
const FOOD_COLORS = darkTheme.colors;

/** A plate, seen from above through a viewfinder. */
export function PlateIllustration({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <Path d={VIEWFINDER_CORNERS} stroke={colors.accent} strokeWidth={4} strokeLinecap="round" fill="none" />
      <Circle cx={100} cy={100} r={76} fill={colors.track} />
      <Circle cx={100} cy={100} r={61} fill={colors.card} />
      <Ellipse cx={80} cy={78} rx={26} ry={22} fill={FOOD_COLORS.carbs} transform="rotate(-30 80 78)" />
      <Ellipse cx={127} cy={101} rx={19} ry={35} fill={FOOD_COLORS.streak} />
      <G fill={FOOD_COLORS.protein}>
        <Circle cx={70} cy={121} r={13} />
        <Circle cx={88} cy={136} r={13} />
        <Circle cx={90} cy={118} r={11} />
      </G>
      <Path
        d="M118 89l17-7M116 105l22-9M119 120l17-7M70 76l5-3M85 69l5 2M79 86l6-1"
        stroke={colors.card}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
