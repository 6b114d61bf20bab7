import { type NumberKind, parseNumberInput } from '@ironweek/core/units/parse-number';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber, formatNumberInput } from '../../locales/number-formats';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  value: number | null | undefined;
  /** Called only after an edit, with a number from `min` to `max`, or null for an empty field. */
  onChange: (value: number | null) => void;
  /** Called instead of `onChange` when the text is not a number in range. */
  onInvalid?: () => void;
  min: number;
  max: number;
  kind?: NumberKind;
  /** Replaces the default message for text that is not a number in range. */
  rangeMessage?: string;
}

// A parent may round the value that it receives, as WeightField does.
const ROUNDING_TOLERANCE = 0.01;

function isTextOfValue(text: string, value: number | null, kind: NumberKind): boolean {
  if (Number.isNaN(value)) return true;
  if (text.trim() === '') return !value;
  const parsedValue = parseNumberInput(text, kind);
  return parsedValue !== null && value !== null && Math.abs(parsedValue - value) < ROUNDING_TOLERANCE;
}

export function NumberField({
  value = null,
  onChange,
  onInvalid,
  min,
  max,
  kind = 'decimal',
  rangeMessage,
  error,
  onBlur,
  ...props
}: NumberFieldProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const [previousValue, setPreviousValue] = useState(value);

  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (typedText !== null && !isTextOfValue(typedText, value, kind)) setTypedText(null);
  }

  function parseInRange(text: string): number | null {
    const parsedValue = parseNumberInput(text, kind);
    return parsedValue !== null && parsedValue >= min && parsedValue <= max ? parsedValue : null;
  }

  function handleChangeText(nextText: string) {
    setTypedText(nextText);
    setIsTyping(true);
    const nextValue = parseInRange(nextText);
    if (nextValue !== null || nextText.trim() === '') onChange(nextValue);
    else onInvalid?.();
  }

  const text = typedText ?? (value === null || Number.isNaN(value) ? '' : formatNumberInput(value));
  const isInvalid = text.trim() !== '' && parseInRange(text) === null;
  // More digits can still make a lone separator or a number below `min` valid.
  const isIncomplete = /^[.,]$/.test(text) || (parseNumberInput(text, 'decimal') ?? min) < min;
  const isRangeErrorVisible = isInvalid && (Boolean(error) || !isTyping || !isIncomplete);
  const rangeKey = kind === 'integer' ? 'common.validation.integerRange' : 'common.validation.decimalRange';
  const maximum = [formatNumber(max), props.unit].filter(Boolean).join(' ');

  return (
    <TextField
      inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
      selectTextOnFocus
      maxLength={12}
      {...props}
      value={text}
      onChangeText={handleChangeText}
      onBlur={(event) => {
        setIsTyping(false);
        onBlur?.(event);
      }}
      error={isRangeErrorVisible ? (rangeMessage ?? t(rangeKey, { minimum: formatNumber(min), maximum })) : error}
    />
  );
}
