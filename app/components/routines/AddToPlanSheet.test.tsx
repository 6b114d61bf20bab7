import { addDays, getWeekday, listDates } from '@ironweek/core/dates/local-date';
import { resolveDayPlan } from '@ironweek/core/planner/day-plan';
import { renderSignedIn } from '@ironweek/test/app/render-signed-in';
import { buildItems } from '@ironweek/test/fixtures/plans';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { generateId, saveEntity } from '../../store/entities';
import { getPlan } from '../../store/plan';
import { getToday } from '../../store/today';
import { AddToPlanSheet } from './AddToPlanSheet';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('../../services/api/http-client', () => ({ createHttpClient: () => () => new Promise(() => undefined) }));

const FRIDAY = getWeekday('2027-01-08');
const routine = { id: generateId(), name: 'Push', items: buildItems('push-up') };

const pressButton = (name: RegExp) =>
  act(async () => void (await fireEvent.press(screen.getByRole('button', { name }))));

/** Covers the past week and the next two. */
function listPlannedWeekdays(): number[] {
  return listDates(addDays(getToday(), -7), addDays(getToday(), 13))
    .filter((date) => resolveDayPlan(getPlan(), date).routineId === routine.id)
    .map(getWeekday);
}

test('plans the routine on the chosen weekday from today onward, until Undo', async () => {
  const onClose = jest.fn();
  await renderSignedIn(<AddToPlanSheet routine={routine} onClose={onClose} />);
  await act(() => saveEntity('routine', routine));

  await pressButton(/^Friday/);

  expect(listPlannedWeekdays()).toEqual([FRIDAY, FRIDAY]);
  expect(onClose).toHaveBeenCalledTimes(1);

  await pressButton(/^Undo/);

  expect(listPlannedWeekdays()).toEqual([]);
});
