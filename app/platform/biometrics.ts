export type BiometricAvailability =
  | { isAvailable: true; method: 'face' | 'fingerprint' }
  | { isAvailable: false; reason: 'no_hardware' | 'not_enrolled' };

/** `locked_out` and `unavailable` mean that a further attempt cannot succeed. */
export type BiometricResult = 'success' | 'failed' | 'cancelled' | 'locked_out' | 'unavailable';

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

export interface Biometrics {
  getAvailability(): Promise<BiometricAvailability>;
  /** Shows the system prompt, without a fallback to the device passcode. */
  authenticate(prompt: BiometricPrompt): Promise<BiometricResult>;
}
