import type { FoodOption } from '@ironweek/core/nutrition/meal-entries';
import { renderSignedIn } from '@ironweek/test/app/render-signed-in';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FoodAmountSheet } from './FoodAmountSheet';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('../../services/api/http-client', () => ({ createHttpClient: () => () => new Promise(() => undefined) }));

const option: FoodOption = {
  label: 'Rice',
  source: 'custom',
  density: { kcalPer100g: 130, proteinG: 3, carbsG: 28, fatG: 0 },
  portions: [],
  amount: { grams: 100 },
};
const onSubmit = jest.fn();
const sheet = <FoodAmountSheet option={option} submitLabel="Add" onSubmit={onSubmit} onClose={jest.fn()} />;

test('a user in lb enters ounces, which are saved as grams', async () => {
  await renderSignedIn(sheet, { units: 'lb' });

  fireEvent.press(screen.getByRole('radio', { name: /^oz/ }));
  fireEvent.changeText(screen.getByLabelText(/^Amount \(oz\)/), '4');
  await act(async () => void (await fireEvent.press(screen.getByRole('button', { name: 'Add' }))));

  expect(onSubmit.mock.calls).toMatchObject([[{ grams: 113.4, portion: { label: 'oz' } }]]);
});

test('a user in kg is not offered ounces', async () => {
  await renderSignedIn(sheet, { units: 'kg' });

  expect(screen.getByLabelText(/^Amount/)).toHaveDisplayValue('100');
  expect(screen.queryByRole('radio')).toBeNull();
});
