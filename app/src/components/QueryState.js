import { useOnline } from '../hooks/useOnline';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

const isGone = (failure) => failure?.status === 403 || failure?.status === 404;

function describe(failure, offlineTitle) {
  if (failure.code === 'offline') {
    return {
      icon: 'wifi-off',
      title: offlineTitle ?? 'No connection',
      message: offlineTitle ? null : failure.message,
    };
  }
  const title = isGone(failure) ? 'Not available' : "That didn't load";
  return { icon: 'alert-circle-outline', title, message: failure.message };
}

/**
 * Draws a query's loading and failed states, and `children(data)` once there is data. Older data
 * stays through a failed refetch, unless access has ended or, with `offlineTitle`, when offline.
 */
export function QueryState({ query, offlineTitle, loading = <Skeleton />, children }) {
  const online = useOnline();
  const { currentData, error, isFetching, refetch } = query;
  const mustConnect = offlineTitle && (!online || error?.code === 'offline');

  if (currentData !== undefined && !mustConnect && !isGone(error)) return children(currentData);
  if (!mustConnect && (!error || (isFetching && currentData === undefined))) return loading;
  return (
    <EmptyState
      {...describe(mustConnect ? { code: 'offline' } : error, offlineTitle)}
      action={{ title: 'Retry', icon: 'refresh', busy: isFetching, onPress: refetch }}
    />
  );
}
