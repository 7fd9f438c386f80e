import { selectToken, sessionRestored } from './session';
import { readToken, writeToken } from './tokenStorage';

/** Restores the sign-in that the device kept, and keeps every later one. */
export function keepOnDevice(store) {
  readToken().then((token) => {
    store.dispatch(sessionRestored({ token, user: null }));
    let kept = token;
    store.subscribe(() => {
      const current = selectToken(store.getState());
      if (current !== kept) writeToken((kept = current));
    });
  });
}
