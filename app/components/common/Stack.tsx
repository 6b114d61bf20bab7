import { memoize } from 'es-toolkit/function';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

/** Equal layouts share one style object, which the renderer then compares by identity. */
const getSharedStyle = memoize((layout: ViewStyle) => StyleSheet.create({ layout }).layout, {
  getCacheKey: (layout) => JSON.stringify(layout),
});

function renderStack({ gap, align, justify, flex, style, ...props }: StackProps, baseStyle?: ViewStyle) {
  const layoutStyle = getSharedStyle({ gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex });
  return <View style={[baseStyle, layoutStyle, style]} {...props} />;
}

export function Column(props: StackProps) {
  return renderStack(props);
}

/** Centres its children vertically unless `align` is given. */
export function Row({ align = 'center', wrap = false, ...props }: StackProps & { wrap?: boolean }) {
  return renderStack({ align, ...props }, wrap ? styles.wrappingRow : styles.row);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
});
