import { StyleSheet } from 'react-native';
import { fontFamilies } from './tokens';

const { regular, medium, semibold, bold } = fontFamilies;

export const typography = StyleSheet.create({
  hero: { fontFamily: bold, fontSize: 80, lineHeight: 88, letterSpacing: -3 },
  displayLarge: { fontFamily: bold, fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
  display: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  value: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: medium, fontSize: 12, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
});
export type TextVariant = keyof typeof typography;
