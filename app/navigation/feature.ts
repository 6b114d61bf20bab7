import type { ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { RootStackParamList, ScreenProps } from './param-lists';

/** What a feature contributes to the app's frame. */
export interface Feature<ParamList extends ParamListBase = Record<never, never>> {
  /** Screens of the signed-in stack. With Metro's inline requires, a screen's module loads when it first opens. */
  screens: {
    [Name in keyof ParamList]: {
      getComponent: () => ComponentType<ScreenProps<Name & keyof RootStackParamList>>;
      /** A native modal `presentation` would cover sheets and toasts: use `SLIDE_UP_OPTIONS`. */
      options?: Omit<NativeStackNavigationOptions, 'presentation'>;
    };
  };
  /** Mounted while an account is signed in, for background work such as reminders. */
  Effects?: ComponentType;
}

export const SLIDE_UP_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureEnabled: false,
} as const;
