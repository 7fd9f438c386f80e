import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { askPushPermission, readPushPermission } from '../utils/pushPermission';

/** The device's notification permission, read again on returning from the system's settings. */
export function usePushPermission() {
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const read = () => readPushPermission().then(setPermission);
    read();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => appState.remove();
  }, []);

  return {
    status: permission?.status,
    canAskAgain: permission?.canAskAgain,
    ask: () => askPushPermission().then(setPermission),
  };
}
