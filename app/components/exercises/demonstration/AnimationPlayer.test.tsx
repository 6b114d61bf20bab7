import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { renderWithPlatform } from '@ironweek/test/app/render-with-platform';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { LottiePlayerProps } from '../../../platform/lottie-player';
import { AnimationPlayer } from './AnimationPlayer';

const ASSETS = { thumbnail: 1, animation: 2, secondAngleAnimation: 3, mistakeAnimation: 4 };
const LOOP_DURATION_MS = 3800;

/** Returns a function that reads the latest props of the Lottie adapter. */
function renderPlayer(): () => LottiePlayerProps {
  const LottiePlayer = jest.fn((_props: LottiePlayerProps) => null);
  renderWithPlatform(
    <GestureHandlerRootView>
      <NavigationContainer>
        <AnimationPlayer exercise={getCatalogExercise('barbell-back-squat')!} assets={ASSETS} />
      </NavigationContainer>
    </GestureHandlerRootView>,
    { LottiePlayer },
  );
  return () => LottiePlayer.mock.lastCall![0];
}

function advanceLoops(loopCount: number) {
  return act(() => jest.advanceTimersByTimeAsync(loopCount * LOOP_DURATION_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('plays in a loop, at half speed in slow motion, and not while paused', async () => {
  const getPlayerProps = renderPlayer();

  await advanceLoops(1.2);
  expect(getPlayerProps().progress.get()).toBeCloseTo(0.2, 1);

  fireEvent.press(screen.getByRole('switch', { name: 'Slow motion' }));
  await advanceLoops(1);
  expect(getPlayerProps().progress.get()).toBeCloseTo(0.7, 1);
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'Drive' });

  fireEvent.press(screen.getByLabelText('Pause'));
  await advanceLoops(0.2);
  expect(getPlayerProps().progress.get()).toBeCloseTo(0.7, 1);
});

test('a screen reader steps back from the first phase to the last', async () => {
  renderPlayer();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await advanceLoops(0.2);

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'Lockout' });
});

test('marks only the mistake animation as wrong', () => {
  const getPlayerProps = renderPlayer();

  fireEvent.press(screen.getByRole('radio', { name: 'Common mistake' }));
  expect(getPlayerProps().source).toBe(ASSETS.mistakeAnimation);
  expect(screen.getByRole('img', { name: 'Wrong technique: Knees cave inward' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Correct' }));
  expect(getPlayerProps().source).toBe(ASSETS.animation);
  expect(screen.queryByText(/WRONG/)).toBeNull();
});

test('keeps the cues and offers a retry when the animation fails to load', () => {
  const getPlayerProps = renderPlayer();

  act(() => getPlayerProps().onError?.());
  expect(screen.getByText('Hips back and down, knees out')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByRole('img', { name: 'Back squat demonstration' })).toBeOnTheScreen();
});
