import type { DateTimePickerProps } from '@ironweek/app/platform/date-time-picker';
import { type ChangeEvent, useDeferredValue } from 'react';

/** Returns the local date (`YYYY-MM-DD`) and time (`HH:mm`) of `value`, as an `<input>` expects them. */
function formatInputValues(value: Date) {
  const localIsoString = new Date(value.getTime() - value.getTimezoneOffset() * 60_000).toISOString();
  return { date: localIsoString.slice(0, 10), time: localIsoString.slice(11, 16) };
}

/** Covers the drawn field with a transparent `<input>`, which opens the browser's picker. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, onChange } = props;
  const inputValues = formatInputValues(value);
  // The first date input makes Chromium load its calendar. A phone does that work when the picker opens.
  const isPainted = useDeferredValue(true, false);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    const editedValues = { ...inputValues, [mode]: target.value };
    const selectedValue = new Date(`${editedValues.date}T${editedValues.time}`);
    if (target.validity.valid && !Number.isNaN(selectedValue.getTime())) onChange(selectedValue);
  }

  return (
    <div className="date-time-picker">
      <div aria-hidden>{props.children}</div>
      {isPainted && (
        <input
          type={mode}
          aria-label={props.accessibilityLabel}
          value={inputValues[mode]}
          min={mode === 'date' && minimumDate ? formatInputValues(minimumDate).date : undefined}
          max={mode === 'date' && maximumDate ? formatInputValues(maximumDate).date : undefined}
          onChange={handleChange}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          style={{ colorScheme: props.colorScheme }}
        />
      )}
    </div>
  );
}
