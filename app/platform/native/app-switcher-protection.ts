import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Android hides the preview only through `FLAG_SECURE`, which also blocks screenshots. */
export function setNativeAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  }
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}
