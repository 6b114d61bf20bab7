import { useQuery } from '@tanstack/react-query';
import FingerprintPattern from '@lucide/icons/icons/fingerprint-pattern';
import ScanFace from '@lucide/icons/icons/scan-face';
import type { BiometricAvailability } from '../../../platform/biometrics';
import { usePlatform } from '../../../platform/PlatformProvider';

/** Undefined until it is read. It is read again when the app returns from the system settings. */
export function useBiometricAvailability(): BiometricAvailability | undefined {
  const { biometrics } = usePlatform();
  return useQuery({
    queryKey: ['biometric-availability'],
    queryFn: () => biometrics.getAvailability(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function getBiometricIcon(availability: BiometricAvailability | undefined) {
  return availability?.isAvailable && availability.method === 'face' ? ScanFace : FingerprintPattern;
}
