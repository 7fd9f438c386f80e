import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

/** Both give `{ status: 'granted' | 'denied' | 'undetermined', canAskAgain }`. */
export const readPushPermission = () => getPermissionsAsync();
export const askPushPermission = () => requestPermissionsAsync();
