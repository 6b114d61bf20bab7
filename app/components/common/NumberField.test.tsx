import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import '../../locales/i18n';
import { NumberField, type NumberFieldProps } from './NumberField';
import { WeightField } from './WeightField';

const mockUser = { units: 'kg' };
jest.mock('../../store/account', () => ({ useOptionalUser: () => mockUser }));

const getInput = () => screen.getByLabelText('Amount');
const typeText = (text: string) => fireEvent.changeText(getInput(), text);

function renderNumberField(props: Partial<NumberFieldProps> = {}) {
  const onChange = jest.fn((value: number | null) => value);
  function ControlledField() {
    const [value, setValue] = useState<number | null>(null);
    return (
      <NumberField
        label="Amount"
        min={0}
        max={1000}
        value={value}
        onChange={(nextValue) => setValue(onChange(nextValue))}
        {...props}
      />
    );
  }
  render(<ControlledField />);
  return onChange;
}

describe('NumberField', () => {
  it.each([
    ['65,5', 65.5],
    ['65.5', 65.5],
    [' 65.5 ', 65.5],
    ['93,', 93],
  ])('reports "%s" as %d and keeps the text', (text, expectedValue) => {
    const onChange = renderNumberField();
    typeText(text);
    expect(onChange).toHaveBeenLastCalledWith(expectedValue);
    expect(getInput().props.value).toBe(text);
  });

  it.each(['1,000', '1.000'])('reports "%s" as 1000 in an integer field', (text) => {
    const onChange = renderNumberField({ kind: 'integer' });
    typeText(text);
    expect(onChange).toHaveBeenLastCalledWith(1000);
  });

  it.each(['1001', '-1', '2.5', 'ten'])('refuses "%s" at the field, with the range', (text) => {
    const onChange = renderNumberField({ kind: 'integer' });
    typeText(text);
    expect(onChange).not.toHaveBeenCalled();
    expect(screen.getByRole('alert').props.children).toBe('Enter a whole number between 0 and 1,000');
  });

  it('shows the error for a number below min only after blur', () => {
    renderNumberField({ min: 30 });
    typeText('5');
    expect(screen.queryByRole('alert')).toBeNull();
    fireEvent(getInput(), 'blur');
    expect(screen.queryByRole('alert')).not.toBeNull();
  });

  it('replaces typed text when the parent sets another value', () => {
    const props = { label: 'Amount', min: 0, max: 1000, onChange: jest.fn() };
    render(<NumberField {...props} value={93} />);
    typeText('93,');
    screen.rerender(<NumberField {...props} value={250} />);
    expect(getInput().props.value).toBe('250');
  });
});

describe('WeightField', () => {
  it.each([
    ['45', 'lb'],
    ['135', 'lb'],
    ['225', 'lb'],
    ['233', 'lb'],
    ['61.25', 'kg'],
  ])('shows %s %s again after a save and reload', (text, units) => {
    mockUser.units = units;
    const onChange = jest.fn();
    render(<WeightField label="Amount" valueKg={null} onChange={onChange} />);
    typeText(text);
    render(<WeightField label="Amount" valueKg={onChange.mock.lastCall[0]} onChange={onChange} />);
    expect(getInput().props.value).toBe(text);
  });

  it('keeps the stored weight when the field is not edited', () => {
    mockUser.units = 'lb';
    const onChange = jest.fn();
    render(<WeightField label="Amount" valueKg={100} onChange={onChange} />);
    fireEvent(getInput(), 'focus');
    fireEvent(getInput(), 'blur');
    expect(getInput().props.value).toBe('220.5');
    expect(onChange).not.toHaveBeenCalled();
  });

  it.each([
    ['kg', '1,000 kg'],
    ['lb', '2,204.62 lb'],
  ])('states the range in %s', (units, expectedMaximum) => {
    mockUser.units = units;
    render(<WeightField label="Amount" valueKg={null} onChange={jest.fn()} />);
    typeText('3000');
    expect(screen.getByRole('alert').props.children).toBe(`Enter a number between 0 and ${expectedMaximum}`);
  });
});
