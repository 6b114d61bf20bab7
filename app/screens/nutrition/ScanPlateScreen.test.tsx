import { renderWithPlatform } from '@ironweek/test/app/render-with-platform';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { navigationRef } from '../../navigation/navigation-ref';
import type { RootStackParamList } from '../../navigation/param-lists';
import { ScanPlateScreen } from './ScanPlateScreen';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('../../store/account', () => ({ useUser: () => ({ premium: false }) }));
jest.mock('../../services/api/scans', () => ({ useScanAllowanceQuery: () => ({ data: { remainingCount: 3 } }) }));

const SLOT = { date: '2027-01-04', meal: 'lunch' } as const;
const Stack = createNativeStackNavigator<RootStackParamList>();
const pressButton = (name: string) =>
  act(async () => void (await fireEvent.press(screen.getByRole('button', { name }))));

it('offers the gallery and manual entry when the camera is denied', async () => {
  renderWithPlatform(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="ScanPlate" component={ScanPlateScreen} initialParams={SLOT} />
        <Stack.Screen name="AddFood">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  await pressButton('Take photo');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();

  await pressButton('Choose from gallery');
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);

  await pressButton('Add foods manually');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'AddFood', params: SLOT });
});
