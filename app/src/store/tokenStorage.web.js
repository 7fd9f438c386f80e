// Browsers have no keychain. The content security policy is what keeps other scripts out.
const KEY = 'sign-in';

export const readSignIn = async () => JSON.parse(localStorage.getItem(KEY));

export const writeSignIn = async (signIn) =>
  signIn ? localStorage.setItem(KEY, JSON.stringify(signIn)) : localStorage.removeItem(KEY);

/** Tabs share one sign-in: a renewed token is handed over, and any other change starts afresh. */
export function watchOtherTabs(onRenewed) {
  window.addEventListener('storage', ({ key, oldValue, newValue }) => {
    if (key !== KEY) return;
    const [before, after] = [oldValue, newValue].map((value) => JSON.parse(value));
    if (after && after.userId === before?.userId) onRenewed(after.token);
    else window.location.reload();
  });
}
