import * as LocalAuthentication from 'expo-local-authentication';

import type { BiometricResult, Biometrics } from '../biometrics';

const RESULTS_BY_ERROR: Partial<Record<LocalAuthentication.LocalAuthenticationError, BiometricResult>> = {
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  timeout: 'cancelled',
  lockout: 'locked_out',
  not_enrolled: 'unavailable',
  not_available: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const nativeBiometrics: Biometrics = {
  async getAvailability() {
    if (!(await LocalAuthentication.hasHardwareAsync())) return { isAvailable: false, reason: 'no_hardware' };
    if (!(await LocalAuthentication.isEnrolledAsync())) return { isAvailable: false, reason: 'not_enrolled' };
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    const hasFingerprint = types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT);
    return { isAvailable: true, method: hasFingerprint ? 'fingerprint' : 'face' };
  },
  async authenticate({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: true,
      // An empty label hides the passcode button on iOS.
      fallbackLabel: '',
    });
    return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
  },
};
