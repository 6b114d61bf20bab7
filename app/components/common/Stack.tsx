import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: StackProps) {
  return (
    <View style={[{ gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex }, style]} {...props} />
  );
}

/** Centres its children vertically unless `align` is given. */
export function Row({ align = 'center', wrap = false, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Column align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} {...props} />
  );
}
