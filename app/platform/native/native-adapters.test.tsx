import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import LottieView from 'lottie-react-native';
import { Platform, Text } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import { SheetHost } from '../../components/common/overlays/SheetHost';
import '../../locales/i18n';
import { createNativeAdapters } from './native-adapters';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw==' }));

const adapters = createNativeAdapters({ apiBaseUrl: 'https://api.example.com' });

it('protects the app switcher with the mechanism of the platform', async () => {
  const [enableProtection, disableProtection] =
    Platform.OS === 'android'
      ? [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync]
      : [ScreenCapture.enableAppSwitcherProtectionAsync, ScreenCapture.disableAppSwitcherProtectionAsync];

  await adapters.setAppSwitcherProtection(true);
  expect(enableProtection).toHaveBeenCalledTimes(1);
  expect(disableProtection).not.toHaveBeenCalled();

  await adapters.setAppSwitcherProtection(false);
  expect(disableProtection).toHaveBeenCalledTimes(1);
});

describe('storage', () => {
  it('returns values in the order of the keys, with null for a missing key', async () => {
    await adapters.storage.setItem('first', '1');
    await adapters.storage.setItem('second', '2');
    expect(await adapters.storage.getItems(['second', 'missing', 'first'])).toEqual(['2', null, '1']);

    await adapters.storage.removeItems(['first']);
    expect(await adapters.storage.listKeys()).toEqual(['second']);
  });

  it('keeps tokens on this device only', async () => {
    await adapters.secureStorage.setItem('token', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'value', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('biometrics', () => {
  const mockedAuthentication = jest.mocked(LocalAuthentication);
  const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;

  it.each([
    [[], false, { isAvailable: false, reason: 'no_hardware' }],
    [[FINGERPRINT], false, { isAvailable: false, reason: 'not_enrolled' }],
    [[FINGERPRINT], true, { isAvailable: true, method: 'fingerprint' }],
    [[FACIAL_RECOGNITION], true, { isAvailable: true, method: 'face' }],
  ])('maps sensors %j and enrollment %s to %j', async (types, isEnrolled, expectedAvailability) => {
    mockedAuthentication.hasHardwareAsync.mockResolvedValue(types.length > 0);
    mockedAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
    mockedAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);

    expect(await adapters.biometrics.getAvailability()).toEqual(expectedAvailability);
  });

  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'authentication_failed' }, 'failed'],
    [{ success: false, error: 'unknown' }, 'failed'],
    [{ success: false, error: 'system_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'locked_out'],
    [{ success: false, error: 'not_enrolled' }, 'unavailable'],
  ] as const)('maps %j to %s', async (libraryResult, expectedResult) => {
    mockedAuthentication.authenticateAsync.mockResolvedValue(libraryResult);

    expect(await adapters.biometrics.authenticate({ message: 'Unlock', cancelLabel: 'Cancel' })).toBe(expectedResult);
  });
});

describe('sharing', () => {
  const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

  it('shares a named file, and deletes it at the next share', async () => {
    await adapters.sharing.shareFile({ fileName: 'workouts.csv', mimeType: 'text/csv', content: 'date,reps' });
    const csvFile = getSharedFile();
    expect([csvFile.name, await csvFile.text()]).toEqual(['workouts.csv', 'date,reps']);

    await adapters.sharing.shareViewAsImage({ current: null }, 'record.png');
    expect([...(await getSharedFile().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
    expect(csvFile.exists).toBe(false);
  });
});

it('appends a file to a multipart body by its URI', async () => {
  const append = jest.fn();
  const file = { uri: 'file:///plate.jpg', fileName: 'plate.jpg', mimeType: 'image/jpeg' };
  await adapters.appendFilePart({ append } as unknown as FormData, 'file', file);

  expect(append).toHaveBeenCalledWith('file', { uri: 'file:///plate.jpg', name: 'plate.jpg', type: 'image/jpeg' });
});

it("opens the platform's date picker and reports the selected date", () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  const onChange = jest.fn();
  const selectedDate = new Date(2027, 2, 5);
  render(
    <adapters.DateTimePicker
      mode="date"
      value={new Date(2027, 2, 1)}
      valueText="1 March"
      accessibilityLabel="Start date"
      colorScheme="dark"
      accentColor="#06B6D4"
      onChange={onChange}
    >
      <Text>1 March</Text>
    </adapters.DateTimePicker>,
    { wrapper: SheetHost },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Start date' }));
  const pickerProps =
    Platform.OS === 'android' ? openDialog.mock.calls[0]![0] : screen.UNSAFE_getByType(SystemPicker).props;
  act(() => pickerProps.onValueChange({}, selectedDate));
  if (Platform.OS === 'ios') {
    expect(onChange).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});

it('passes the shared progress to the Lottie view', () => {
  render(<adapters.LottiePlayer source={1} progress={makeMutable(0.25)} style={{ height: 200 }} />);

  expect(screen.UNSAFE_getByType(LottieView).props.progress).toBe(0.25);
});
