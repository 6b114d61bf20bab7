import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function';
import { z } from 'zod';
import '../../../locales/i18n';
import { useToastStore } from '../toast';
import { createSchemaValidation } from './schema-validation';
import { submitForm } from './submit-form';
import { useAppForm } from './use-app-form';

const schema = z.object({ name: z.string().min(1), grams: z.number().min(1).max(5000) });

function FoodForm({ onSave }: { onSave: (value: unknown) => unknown }) {
  const form = useAppForm({
    defaultValues: { name: 'Rice', grams: 100 },
    ...createSchemaValidation(schema),
    onSubmit: ({ value }) => onSave(value),
  });
  return (
    <form.AppForm>
      <form.AppField name="name">
        {(field) => <field.TextField label="Name" onSubmitEditing={() => submitForm(form)} />}
      </form.AppField>
      <form.AppField name="grams">
        {(field) => <field.NumberField label="Amount" unit="g" min={1} max={5000} />}
      </form.AppField>
      <form.SubmitButton label="Save" />
    </form.AppForm>
  );
}

const typeText = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const pressSave = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

it('shows each error at its field and submits once they are corrected', async () => {
  const onSave = jest.fn();
  render(<FoodForm onSave={onSave} />);
  await typeText('Name', '');
  await typeText('Amount', '9000');
  await pressSave();
  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Fill this in',
    'Enter a number between 1 and 5,000 g',
  ]);
  expect(onSave).not.toHaveBeenCalled();

  await typeText('Name', 'Oats');
  await typeText('Amount', '65,5');
  await pressSave();
  expect(onSave.mock.calls).toEqual([[{ name: 'Oats', grams: 65.5 }]]);
});

it('ignores the button and the return key while a save is pending', async () => {
  const onSave = jest.fn(() => new Promise(noop));
  render(<FoodForm onSave={onSave} />);
  const pressReturnKey = () => act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
  await pressReturnKey();
  await pressReturnKey();
  await pressSave();
  expect(onSave).toHaveBeenCalledTimes(1);
});

it('shows a rejected save and keeps the input', async () => {
  render(<FoodForm onSave={() => Promise.reject(new Error('write failed'))} />);
  await typeText('Name', 'Oats');
  await pressSave();
  expect(useToastStore.getState().toast).toMatchObject({ tone: 'error' });
  expect(screen.getByLabelText('Name').props.value).toBe('Oats');
});
