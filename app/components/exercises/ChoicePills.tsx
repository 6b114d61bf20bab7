import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Pill } from '../common/Pill';
import { Row } from '../common/Stack';

interface ChoicePillsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  role?: 'checkbox' | 'radio';
  options: readonly Value[];
  selected: readonly Value[];
  getLabel: (value: Value) => string;
  onPress: (value: Value) => void;
}

export function ChoicePills<Value extends string>({
  label,
  role = 'checkbox',
  options,
  selected,
  getLabel,
  onPress,
}: ChoicePillsProps<Value>) {
  return (
    <Row wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {options.map((value) => (
        <Pill
          key={value}
          role={role}
          label={getLabel(value)}
          isSelected={selected.includes(value)}
          icon={selected.includes(value) ? Check : undefined}
          onPress={() => onPress(value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { columnGap: spacing.sm } });
