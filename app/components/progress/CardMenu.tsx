import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { ActionSheet } from '../common/ActionSheet';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Text } from '../common/Text';

interface CardMenuProps<Value> {
  /** The title of the menu. */
  title: string;
  options: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A card's caption, which opens a menu when there is more than one option. It occupies one line of text. */
export function CardMenu<Value>({ title, options, value, getLabel, onChange }: CardMenuProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const caption = (
    <Text color="textSecondary" isFixedLayout>
      {getLabel(value)}
    </Text>
  );
  if (options.length < 2) return caption;

  return (
    <>
      <PressableScale aria-expanded={isOpen} onPress={() => setIsOpen(true)} style={styles.button}>
        {caption}
        <Icon icon={ChevronDown} size={sizes.iconSmall} />
      </PressableScale>
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={options.map((option) => ({
          label: getLabel(option),
          isSelected: option === value,
          onPress: () => onChange(option),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
