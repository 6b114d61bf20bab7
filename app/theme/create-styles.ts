import { memoize } from 'es-toolkit/function';
import { StyleSheet } from 'react-native';
import type { Theme } from './themes';
import { useTheme } from './use-theme';

let eagerTheme: Theme | undefined;

/** Modules that are evaluated from now on build their styles for `theme` at once, so preloading them includes that. */
export function setEagerTheme(theme: Theme): void {
  eagerTheme = theme;
}

/** Returns a hook for the style sheet of the current theme. `buildStyles` runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  if (eagerTheme) getStyles(eagerTheme);
  return function useStyles() {
    return getStyles(useTheme());
  };
}
