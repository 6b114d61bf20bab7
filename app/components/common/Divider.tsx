import { View } from 'react-native';
import { createStyles } from '../../theme/create-styles';

export function Divider({ isVertical = false, inset = 0 }: { isVertical?: boolean; inset?: number }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.line, isVertical ? { width: 1, marginVertical: inset } : { height: 1, marginHorizontal: inset }]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({ line: { alignSelf: 'stretch', backgroundColor: colors.border } }));
