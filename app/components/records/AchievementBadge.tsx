import type { AchievementDefinition, AchievementMetric } from '@ironweek/core/achievements/achievements';
import { range } from 'es-toolkit/math';
import type { LucideIconData } from '@lucide/icons';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Flame from '@lucide/icons/icons/flame';
import Trophy from '@lucide/icons/icons/trophy';
import Weight from '@lucide/icons/icons/weight';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatAchievementThreshold } from '../../locales/achievement-formats';
import { blendColors } from '../../theme/color-math';
import type { Tone } from '../../theme/themes';
import { useTheme } from '../../theme/use-theme';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

export const ACHIEVEMENT_APPEARANCES: Record<AchievementMetric, { icon: LucideIconData; tone: Tone }> = {
  sessionCount: { icon: Dumbbell, tone: 'accent' },
  longestStreak: { icon: Flame, tone: 'streak' },
  recordCount: { icon: Trophy, tone: 'record' },
  volumeKg: { icon: Weight, tone: 'success' },
};

/** The outline of each tier in a 100 x 100 view box: a hexagon, an octagon, then stars with ever more points. */
const TIER_OUTLINES = [
  { pointCount: 6, innerRadius: 40.7 },
  { pointCount: 8, innerRadius: 43.4 },
  { pointCount: 8, innerRadius: 39 },
  { pointCount: 10, innerRadius: 39 },
  { pointCount: 14, innerRadius: 39 },
  { pointCount: 20, innerRadius: 39 },
].map(({ pointCount, innerRadius }) =>
  range(pointCount * 2)
    .map((vertexIndex) => {
      const angle = (vertexIndex * Math.PI) / pointCount;
      const radius = vertexIndex % 2 === 0 ? 47 : innerRadius;
      return `${(50 + radius * Math.sin(angle)).toFixed(1)},${(50 - radius * Math.cos(angle)).toFixed(1)}`;
    })
    .join(' '),
);

const MIN_NUMBERED_SIZE = 56;

interface AchievementBadgeProps {
  achievement: AchievementDefinition;
  isLocked?: boolean;
  size?: number;
}

/** A decorative badge: the adjacent text names the achievement. */
export function AchievementBadge({ achievement, isLocked = false, size = 72 }: AchievementBadgeProps) {
  const { unit } = useWeightFormat();
  const { colors } = useTheme();
  const { icon, tone } = ACHIEVEMENT_APPEARANCES[achievement.metric];
  const rimColor = isLocked ? colors.track : colors[tone];
  const contentColor = isLocked ? 'textMuted' : tone;
  const isNumbered = size >= MIN_NUMBERED_SIZE;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Polygon
          points={TIER_OUTLINES[achievement.tier]}
          fill={rimColor}
          stroke={rimColor}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Circle cx={50} cy={50} r={36} fill={isLocked ? colors.card : blendColors(rimColor, colors.card, 0.07)} />
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon icon={icon} color={contentColor} size={size * (isNumbered ? 0.28 : 0.42)} />
        {isNumbered && (
          <Text
            color={contentColor}
            weight="bold"
            allowFontScaling={false}
            style={{ fontSize: size * 0.16, lineHeight: size * 0.21 }}
          >
            {formatAchievementThreshold(achievement, unit)}
          </Text>
        )}
      </Column>
    </View>
  );
}
