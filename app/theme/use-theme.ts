import { createContext, useContext } from 'react';
import { darkTheme, type Theme } from './themes';

export const ThemeContext = createContext(darkTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
