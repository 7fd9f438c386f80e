import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { colors } from '../styles/theme';

/** A scroll view's `refreshControl`. It spins for a pull, not for background refetches. */
export function usePullToRefresh(onRefresh) {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} colors={[colors.primary]} />;
}
