import Check from '@lucide/icons/icons/check';
import Circle from '@lucide/icons/icons/circle';
import Plus from '@lucide/icons/icons/plus';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Pill } from './Pill';
import { Row } from './Stack';

/** An icon in both states keeps the pills from wrapping differently after a press. */
const UNSELECTED_ICONS = { checkbox: Plus, radio: Circle };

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
          icon={selected.includes(value) ? Check : UNSELECTED_ICONS[role]}
          onPress={() => onPress(value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { columnGap: spacing.sm } });
