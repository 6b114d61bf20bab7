import type { MetricValues } from '@ironweek/core/metrics/schemas';
import { createChange } from '@ironweek/core/sync/changes';
import { renderSignedIn } from '@ironweek/test/app/render-signed-in';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { RootStackParamList } from '../../navigation/param-lists';
import { requireAccount } from '../../services/account/current-account';
import { DailyMetricsScreen } from './DailyMetricsScreen';

jest.mock('../../services/api/http-client', () => ({ createHttpClient: () => () => new Promise(() => undefined) }));

const date = '2025-03-10';
const Stack = createNativeStackNavigator<RootStackParamList>();

function MetricsNavigator() {
  return (
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="DailyMetrics" component={DailyMetricsScreen} initialParams={{ date }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const getSaveButton = () => screen.getByRole('button', { name: 'Save metrics' });
const saveForm = () => act(async () => void (await fireEvent.press(getSaveButton())));
const getStoredMetric = () => requireAccount().engine.entities.get('metric', date);

function pullMetric(values: MetricValues, updatedAt: string): Promise<void> {
  const change = createChange('metric', { date, ...values, updatedAt });
  return act(() => requireAccount().engine.entities.applyConfirmedChanges([change]));
}

beforeEach(async () => {
  await renderSignedIn(<MetricsNavigator />);
  await screen.findByLabelText(/^Sleep/, {}, { timeout: 30_000 });
  await pullMetric({ sleepHours: 6 }, '2025-03-10T08:00:00.000Z');
});

it('keeps a typed value when the day syncs, and adopts the other synced values', async () => {
  fireEvent.changeText(screen.getByLabelText(/^Sleep/), '7.');
  await pullMetric({ sleepHours: 5, restingHr: 60 }, '2025-03-10T09:00:00.000Z');
  expect(screen.getByLabelText(/^Sleep/)).toHaveDisplayValue('7.');
  expect(screen.getByLabelText(/^Resting heart rate/)).toHaveDisplayValue('60');

  await saveForm();
  expect(getStoredMetric()).toMatchObject({ sleepHours: 7, restingHr: 60 });
  expect(getSaveButton()).toBeDisabled();
});

it("clears the last value without a deletion, which would also remove another phone's values", async () => {
  fireEvent.changeText(screen.getByLabelText(/^Sleep/), '');
  await saveForm();
  expect(getStoredMetric()).toMatchObject({ sleepHours: null });
});
