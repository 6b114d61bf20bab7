import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../store/sync-status';
import { useTheme } from '../../theme/use-theme';

/** Returns the pull-to-refresh control of a scroll view, and a function that starts the same refresh. */
export function useRefreshControl(reloadData: () => Promise<unknown>) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    if (!isOnline) return;
    setIsRefreshing(true);
    void reloadData().finally(() => setIsRefreshing(false));
  }

  const element = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
  return { element, startRefresh };
}
