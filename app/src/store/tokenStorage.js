import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export const readToken = () => SecureStore.getItemAsync(KEY);

export const writeToken = (token) =>
  token
    ? SecureStore.setItemAsync(KEY, token, {
        keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      })
    : SecureStore.deleteItemAsync(KEY);
