import { memoize } from 'es-toolkit/function';
import { StyleSheet } from 'react-native';
import type { Theme } from './themes';
import { useTheme } from './use-theme';

/** Returns a hook for the style sheet of the current theme. `buildStyles` runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
