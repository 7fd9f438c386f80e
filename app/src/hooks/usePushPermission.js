import { useEffect, useState } from 'react';
import { onForeground } from '../utils/onForeground';
import { askPushPermission, readPushPermission } from '../utils/pushPermission';

/** The device's notification permission, read again on returning from the system's settings. */
export function usePushPermission() {
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const read = () => readPushPermission().then(setPermission);
    read();
    return onForeground(read);
  }, []);

  return {
    status: permission?.status,
    canAskAgain: permission?.canAskAgain,
    ask: () => askPushPermission().then(setPermission),
  };
}
