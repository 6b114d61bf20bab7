import { z } from 'zod';
import { createPersistedStore } from '../store/persisted-store';

export const themePreferenceSchema = z.enum(['system', 'light', 'dark']);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

const useThemeStore = createPersistedStore({
  name: 'theme',
  scope: 'device',
  schema: z.object({ preference: themePreferenceSchema }),
  initialState: { preference: 'system' },
});

export function useThemePreference(): ThemePreference {
  return useThemeStore((state) => state.preference);
}

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference });
}
