import { clamp } from 'es-toolkit/math';
import { View } from 'react-native';
import { useMeasuredWidth } from '../../hooks/use-measured-width';
import { formatDate } from '../../locales/date-formats';
import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import type { PlottedPoint } from './chart-data';
import type { ChartLayout } from './chart-layout';

const DOT_SIZE = 12;

/** Marks the touched `point` and shows its value beside it, on the side with more room. */
export function ChartReadout({
  point,
  valueText,
  layout,
}: {
  point: PlottedPoint;
  valueText: string;
  layout: ChartLayout;
}) {
  const styles = useStyles();
  const [labelWidth, measureLabel] = useMeasuredWidth();
  const preferredLeft = point.x > layout.plotWidth / 2 ? point.x - labelWidth - spacing.md : point.x + spacing.md;
  return (
    <>
      <View style={[styles.cursor, { left: point.x - 0.5, height: layout.plotBottom }]} />
      <View style={[styles.dot, { left: point.x - DOT_SIZE / 2, top: point.y - DOT_SIZE / 2 }]} />
      <View
        onLayout={measureLabel}
        style={[styles.label, { left: clamp(preferredLeft, 0, layout.plotWidth), opacity: labelWidth > 0 ? 1 : 0 }]}
      >
        <Text variant="label" numberOfLines={1} isFixedLayout>
          {valueText}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} isFixedLayout>
          {formatDate(point.date, 'withYear')}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  cursor: { position: 'absolute', top: 0, width: 1, backgroundColor: colors.textMuted },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.textPrimary,
  },
  label: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadow,
  },
}));
