import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/themes';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

interface LegendItem {
  label: string;
  color: ColorName;
  shape?: keyof typeof styles;
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }) {
  const { colors } = useTheme();
  return (
    <Row gap="md" wrap>
      {items.map(({ label, color, shape = 'dot' }) => (
        <Row key={label} gap="xs">
          <View style={[styles[shape], { borderRadius: radii.pill, backgroundColor: colors[color] }]} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8 },
  line: { width: 14, height: 2.5 },
  thinLine: { width: 14, height: 1.5, opacity: 0.45 },
});
