import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { signedIn, signedOut } from '../store/session';
import { perform } from '../testing/gestures';
import { OWNER, renderApp } from '../testing/render';

test('a link that reaches a running app waits for the sign-in, and is followed only once', async () => {
  const listen = jest.spyOn(Linking, 'addEventListener');
  const { navigation, store } = await renderApp({
    user: null,
    routes: { 'GET /users/v1/me': OWNER },
  });
  const signIn = () => perform(() => store.dispatch(signedIn({ token: 'new', user: OWNER })));
  const arrivesAt = (name) => waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(name));

  await perform(() => listen.mock.lastCall[1]({ url: 'pethealthcare://notifications' }));
  await arrivesAt('SignIn');
  await signIn();
  await arrivesAt('Notices');

  await perform(() => store.dispatch(signedOut()));
  await signIn();
  await arrivesAt('Home');
});
