import type { LocalDate } from '@ironweek/core/dates/local-date';
import { useStore } from '@tanstack/react-form';
import { Button, type ButtonProps } from '../Button';
import { DateField, type DateFieldProps } from '../DateField';
import { NumberField, type NumberFieldProps } from '../NumberField';
import { TextField, type TextFieldProps } from '../TextField';
import { TimeField, type TimeFieldProps } from '../TimeField';
import { ToggleRow, type ToggleRowProps } from '../ToggleRow';
import { WeightField, type WeightFieldProps } from '../WeightField';
import { useFieldContext, useFormContext } from './form-context';
import { submitForm } from './submit-form';

type UnboundProps<Props> = Omit<Props, 'value' | 'valueKg' | 'onChange' | 'onChangeText' | 'onInvalid'>;

function useFieldBinding<Value>(externalError?: string) {
  const field = useFieldContext<Value>();
  const value = useStore(field.store, (state) => state.value);
  const error: unknown = useStore(field.store, (state) => state.meta.errors[0]);
  return {
    value,
    error: typeof error === 'string' ? error : externalError,
    onChange: (nextValue: Value) => field.handleChange(() => nextValue),
  };
}

export function BoundTextField(props: UnboundProps<TextFieldProps>) {
  const { value, error, onChange } = useFieldBinding<string | null | undefined>(props.error);
  return <TextField {...props} value={value ?? ''} error={error} onChangeText={onChange} />;
}

// Invalid text becomes NaN, which every zod number schema refuses, so the form cannot submit the previous value.
export function BoundNumberField(props: UnboundProps<NumberFieldProps>) {
  const binding = useFieldBinding<number | null>(props.error);
  return <NumberField {...props} {...binding} onInvalid={() => binding.onChange(NaN)} />;
}

export function BoundWeightField(props: UnboundProps<WeightFieldProps>) {
  const { value, ...binding } = useFieldBinding<number | null>(props.error);
  return <WeightField {...props} {...binding} valueKg={value} onInvalid={() => binding.onChange(NaN)} />;
}

export function BoundDateField(props: UnboundProps<DateFieldProps>) {
  return <DateField {...props} {...useFieldBinding<LocalDate>(props.error)} />;
}

export function BoundTimeField(props: UnboundProps<TimeFieldProps>) {
  return <TimeField {...props} {...useFieldBinding<string>(props.error)} />;
}

export function BoundToggleRow(props: UnboundProps<ToggleRowProps>) {
  const { value, onChange } = useFieldBinding<boolean>();
  return <ToggleRow {...props} value={value} onChange={onChange} />;
}

export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'isLoading'>) {
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return <Button {...props} isLoading={isSubmitting} onPress={() => submitForm(form)} />;
}
