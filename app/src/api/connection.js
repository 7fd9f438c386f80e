import NetInfo from '@react-native-community/netinfo';
import { API_URL } from '../config/server';
import { connectionChanged, selectOnline } from '../store/connection';
import { onForeground } from '../utils/onForeground';
import { api } from './api';

/** Tracks whether our server can be reached, and refetches on reconnect and on foreground. */
export function watchConnection(store) {
  const { onOnline, onFocus } = api.internalActions;

  // Before subscribing, or updates stop. The default probe would call an outside host.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health/v1`,
    reachabilityMethod: 'GET',
    // Any answer will do, but one that is left unread keeps its request open.
    reachabilityTest: (response) => response.text().then(() => true),
    useNativeReachability: false,
  });

  const stopNetInfo = NetInfo.addEventListener(({ isInternetReachable: online }) => {
    if (online == null || online === selectOnline(store.getState())) return;
    store.dispatch(connectionChanged(online));
    if (online) store.dispatch(onOnline());
  });
  const stopForeground = onForeground(() => store.dispatch(onFocus()));

  return () => {
    stopNetInfo();
    stopForeground();
  };
}
