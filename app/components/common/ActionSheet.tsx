import type { LucideIconData } from '@lucide/icons';
import Check from '@lucide/icons/icons/check';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: LucideIconData;
  isDestructive?: boolean;
  /** When set on the actions, the menu is a single choice and its rows are radio buttons. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  /** Falsy entries are skipped, so an action can be conditional. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

/** A menu. Choosing an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, ...props }: ActionSheetProps) {
  return (
    <Sheet {...props}>
      <View style={styles.list}>
        {actions.map(
          (action, index) =>
            action && (
              <ListRow
                key={index}
                role={action.isSelected === undefined ? 'button' : 'radio'}
                aria-label={action.label}
                aria-checked={action.isSelected}
                accessibilityHint={action.description}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                tone={action.isDestructive ? 'error' : undefined}
                disabled={action.disabled}
                trailing={action.isSelected ? <Icon icon={Check} color="accent" /> : null}
                onPress={() => {
                  props.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.lg } });
