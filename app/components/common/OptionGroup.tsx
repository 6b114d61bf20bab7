import { OptionCard, type OptionContent } from './OptionCard';
import { Column } from './Stack';

interface OptionGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly (OptionContent & { value: Value })[];
  value: Value | null | undefined;
  /** Also called when the selected option is pressed again. */
  onChange: (value: Value) => void;
}

export function OptionGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map(({ value: optionValue, ...option }) => (
        <OptionCard
          key={optionValue}
          {...option}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </Column>
  );
}
