import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import '../../locales/i18n';
import { requestConfirmation } from './confirmation';
import { ListRow } from './ListRow';
import { OverlayHost } from './overlays/OverlayHost';
import { ReorderList } from './ReorderList';
import { Sheet } from './Sheet';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

function ExerciseList() {
  const [names, setNames] = useState(['Squat', 'Row', 'Dip']);
  return (
    <ReorderList
      items={names}
      getKey={String}
      getLabel={String}
      onReorder={setNames}
      renderItem={(name, handle) => <ListRow title={name} action={handle} />}
    />
  );
}

const getButton = (name: string) => screen.getByRole('button', { name });
const listHandleNames = () =>
  screen.queryAllByRole('button', { name: /^Reorder/ }).map((handle) => handle.props.accessibilityLabel);

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function performBackAction(sheetTitle: string): Promise<void> {
  await act(async () => {
    if (Platform.OS === 'android') (addBackListener.mock.lastCall![1] as () => void)();
    else fireEvent(screen.getByLabelText(sheetTitle), 'accessibilityEscape');
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <GestureHandlerRootView>
      <OverlayHost>
        <ExerciseList />
      </OverlayHost>
    </GestureHandlerRootView>,
  );
});

it('moves a row through its menu, which hides the screen from screen readers while open', () => {
  fireEvent.press(getButton('Reorder Dip'));
  expect(listHandleNames()).toEqual([]);
  fireEvent.press(getButton('Move to top'));
  expect(listHandleNames()).toEqual(['Reorder Dip', 'Reorder Squat', 'Reorder Row']);
});

it('moves a row through accessibility actions, but not past the end', () => {
  fireEvent(getButton('Reorder Squat'), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  fireEvent(getButton('Reorder Squat'), 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });
  expect(listHandleNames()).toEqual(['Reorder Row', 'Reorder Squat', 'Reorder Dip']);
});

it("cancels only the topmost sheet on the platform's back action", async () => {
  const onSettled = jest.fn();
  fireEvent.press(getButton('Reorder Dip'));
  act(() => void requestConfirmation({ title: 'Delete routine?', confirmLabel: 'Delete' }).then(onSettled));

  await performBackAction('Delete routine?');

  expect(onSettled).toHaveBeenCalledWith(false);
  expect(screen.queryByRole('button', { name: 'Move to top' })).not.toBeNull();
});

it("calls the owner's latest onClose on the platform's back action", async () => {
  const [closeSheet, confirmDiscard] = [jest.fn(), jest.fn()];
  screen.unmount();
  render(<Sheet isOpen title="Note" onClose={closeSheet} />, { wrapper: OverlayHost });
  screen.rerender(<Sheet isOpen title="Note" onClose={confirmDiscard} />);

  await performBackAction('Note');

  expect(confirmDiscard).toHaveBeenCalledTimes(1);
  expect(closeSheet).not.toHaveBeenCalled();
});
