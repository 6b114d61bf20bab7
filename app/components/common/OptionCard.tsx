import type { LucideIconData } from '@lucide/icons';
import Check from '@lucide/icons/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

export interface OptionContent {
  title: string;
  description?: string;
  icon?: LucideIconData;
  /** A graphic instead of `icon`. */
  leading?: ReactNode;
}

interface OptionCardProps extends OptionContent {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({ title, description, icon, isSelected, ...props }: OptionCardProps) {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      title={title}
      subtitle={description}
      leading={icon && <IconTile icon={icon} tone={isSelected ? 'accent' : undefined} size={44} />}
      trailing={
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          {isSelected && <Icon icon={Check} color="onAccent" size={14} strokeWidth={3} />}
        </View>
      }
      style={[styles.card, isSelected && styles.selectedCard]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  card: {
    paddingVertical: spacing.md + spacing.xxs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: tints.accent },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  selectedIndicator: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
