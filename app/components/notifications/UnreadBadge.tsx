import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { formatNumber } from '../../locales/number-formats';
import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';

const MAX_SHOWN_COUNT = 9;

/** A decorative count over the corner of an icon. The enclosing control's label must state it too. */
export function UnreadBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text color="onAccent" weight="bold" allowFontScaling={false} style={styles.count}>
        {count > MAX_SHOWN_COUNT ? t('notifications.overflowCount', { count: MAX_SHOWN_COUNT }) : formatNumber(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
  count: { fontSize: 10.5, lineHeight: 16 },
}));
