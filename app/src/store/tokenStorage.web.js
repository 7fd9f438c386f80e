// Browsers have no keychain. The content security policy is what keeps other scripts out.
const KEY = 'session-token';

export const readToken = async () => localStorage.getItem(KEY);

export const writeToken = async (token) =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY);
