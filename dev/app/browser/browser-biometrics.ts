import type { BiometricAvailability, BiometricPrompt, Biometrics } from '@ironweek/app/platform/biometrics';
import { createStore } from 'zustand/vanilla';

import { showSystemDialog } from './system-ui';

export type BiometricSensor = 'face' | 'fingerprint' | 'not_enrolled' | 'no_hardware';

/** Asks for the result of each attempt in a dialog. */
export class BrowserBiometrics implements Biometrics {
  readonly store = createStore<{ sensor: BiometricSensor }>(() => ({ sensor: 'face' }));

  async getAvailability(): Promise<BiometricAvailability> {
    const { sensor } = this.store.getState();
    return sensor === 'face' || sensor === 'fingerprint'
      ? { isAvailable: true, method: sensor }
      : { isAvailable: false, reason: sensor };
  }

  async authenticate({ message, cancelLabel }: BiometricPrompt) {
    if (!(await this.getAvailability()).isAvailable) return 'unavailable';
    const labels = { success: 'Simulate a match', failed: 'Simulate a mismatch', cancelled: cancelLabel };
    return (await showSystemDialog(message, labels)) ?? 'cancelled';
  }
}
