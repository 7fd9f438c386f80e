import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { readPushPermission } from '../utils/pushPermission';

const listeners = new Set();

const isAllowed = async () => (await readPushPermission()).status !== 'denied';

/** The local PushService: with no vendor, a push comes over the socket while the app is open. */
export const pushService = {
  /** A token to store on the user, or null when this device refuses notifications. */
  async register() {
    return (await isAllowed()) ? `local:${uuid({ random: getRandomBytes(16) })}` : null;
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
