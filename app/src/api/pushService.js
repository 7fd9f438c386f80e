import { newId } from '../utils/newId';
import { askPushPermission, readPushPermission } from '../utils/pushPermission';

const listeners = new Set();

const isAllowed = async () => (await readPushPermission()).status !== 'denied';

/** The local PushService: with no vendor, a push comes over the socket while the app is open. */
export const pushService = {
  /** A token to store on the user, or null when this device refuses notifications. */
  async register() {
    // From Android 13 on, an app counts as refused until it has asked.
    const { status, canAskAgain } = await readPushPermission();
    if (status === 'denied' && canAskAgain) await askPushPermission();

    return (await isAllowed()) ? `local:${newId()}` : null;
  },

  /** Calls `listener` with each pushed notice. Returns the function that ends that. */
  onReceive(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  /** Delivers a notice as a push. The server decides when, so it is due at once. */
  async schedule(notice) {
    if (await isAllowed()) listeners.forEach((listener) => listener(notice));
  },
};
