import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CircleUserRound from '@lucide/icons/icons/circle-user-round';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import House from '@lucide/icons/icons/house';
import UsersRound from '@lucide/icons/icons/users-round';
import Utensils from '@lucide/icons/icons/utensils';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { PressableScale } from '../components/common/PressableScale';
import { Text } from '../components/common/Text';
import { UnreadBadge } from '../components/notifications/UnreadBadge';
import { useUnreadCount } from '../services/api/notifications';
import { createStyles } from '../theme/create-styles';
import { spacing } from '../theme/tokens';
import type { TabParamList } from './param-lists';
import { TabBarAccessories } from './TabBarAccessories';

const TABS = {
  Today: { icon: House, labelKey: 'common.tabs.today' },
  Train: { icon: Dumbbell, labelKey: 'common.tabs.train' },
  Nutrition: { icon: Utensils, labelKey: 'common.tabs.nutrition' },
  Community: { icon: UsersRound, labelKey: 'common.tabs.community' },
  Profile: { icon: CircleUserRound, labelKey: 'common.tabs.profile' },
} as const;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  isSelected: boolean;
  badgeCount: number;
}

const TabButton = memo(function TabButton({ navigation, route, isSelected, badgeCount }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, labelKey } = TABS[route.name as keyof TabParamList];
  const color = isSelected ? 'accent' : 'textMuted';

  function handlePress() {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <PressableScale
      role="tab"
      aria-label={t('notifications.unreadLabel', { label: t(labelKey), count: badgeCount })}
      aria-selected={isSelected}
      onPress={handlePress}
      style={styles.tab}
    >
      <Icon icon={icon} color={color} size={24} strokeWidth={isSelected ? 2 : 1.75} />
      <Text
        variant="caption"
        color={color}
        weight={isSelected ? 'semibold' : 'medium'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {t(labelKey)}
      </Text>
      <UnreadBadge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const unreadCount = useUnreadCount({ isCacheOnly: true });
  return (
    <View>
      <TabBarAccessories />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            navigation={navigation}
            route={route}
            isSelected={index === state.index}
            badgeCount={route.name === 'Community' ? unreadCount : 0}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, height: 54, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  label: { fontSize: 11.5 },
  badge: { top: 3, left: '50%', marginLeft: 6 },
}));
