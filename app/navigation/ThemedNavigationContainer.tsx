import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTheme } from '../theme/use-theme';
import { navigationRef } from './navigation-ref';

const DOCUMENT_TITLE = { enabled: false };

export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      {children}
    </NavigationContainer>
  );
}
