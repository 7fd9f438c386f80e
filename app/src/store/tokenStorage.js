import * as SecureStore from 'expo-secure-store';

const KEY = 'sign-in';
const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A sign-in is `{ token, userId }`, or null. */
export const readSignIn = async () => JSON.parse(await SecureStore.getItemAsync(KEY));

export const writeSignIn = (signIn) =>
  signIn
    ? SecureStore.setItemAsync(KEY, JSON.stringify(signIn), THIS_DEVICE_ONLY)
    : SecureStore.deleteItemAsync(KEY);

/** Only a browser has other tabs. */
export function watchOtherTabs() {}
