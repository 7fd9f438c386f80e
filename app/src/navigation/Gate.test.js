import { act, screen, waitFor } from '@testing-library/react-native';
import { reauthRequested, signedOut } from '../store/session';
import { perform } from '../testing/gestures';
import { ADMIN, NO_CONNECTION, OWNER, refuse, renderApp, VET } from '../testing/render';
import { ownProfile } from '../testing/vetAccount';

const profile = (verification, wasVerified) => ownProfile({ verification, wasVerified });
const startsAt = (navigation, name) =>
  waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(name));

test.each(
  [
    ['nobody', 'SignIn', null],
    ['someone without a role', 'RoleChoice', { ...OWNER, role: null }],
    [
      'someone awaiting deletion',
      'RestoreAccount',
      { ...VET, deletionRequestedAt: '2027-01-01T00:00:00Z' },
    ],
    ['an owner', 'Home', OWNER],
    ['an administrator', 'Applications', ADMIN],
    ['a vet who has not applied', 'VetOnboarding', VET, refuse(404, 'not_found', 'No profile.')],
    ['a pending vet', 'VetPending', VET, profile('pending', false)],
    ['a rejected vet', 'VetPending', VET, profile('rejected', false)],
    ['a verified vet', 'Dashboard', VET, profile('verified', true)],
    ['a suspended vet', 'Dashboard', VET, profile('suspended', true)],
  ].map(([who, first, user, vetProfile]) => ({ who, first, user, vetProfile })),
)('$who starts at $first', async ({ first, user, vetProfile }) => {
  const { navigation } = await renderApp({ user, routes: { 'GET /vets/v1/me': vetProfile } });
  await startsAt(navigation, first);
});

test('a vet whose profile cannot be read is offered Retry, not the application form', async () => {
  await renderApp({ user: VET, routes: { 'GET /vets/v1/me': NO_CONNECTION } });
  await screen.findByRole('button', { name: 'Retry' });
});

test('going to a tab closes the screens over the tabs, and carries its params', async () => {
  const { navigation } = await renderApp();
  await startsAt(navigation, 'Home');
  await act(async () => navigation.navigate('Notices'));
  await act(async () => navigation.navigate('VetSearch', { species: 'cat' }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'VetSearch',
    params: { species: 'cat' },
  });
  expect(navigation.getRootState().routes).toHaveLength(1);
});

test.each([
  ['Settings', OWNER],
  ['DeleteAccount', OWNER],
  ['VetSearch', OWNER],
  ['RoleChoice', { ...OWNER, role: null }],
  ['RestoreAccount', { ...OWNER, deletionRequestedAt: '2027-01-01T00:00:00Z' }],
  ['VetOnboarding', VET],
])(
  'a sign-in that ends on %s, under the code prompt, leads back to Sign in',
  async (name, user) => {
    const { navigation, store } = await renderApp({ user });
    await perform(() => navigation.navigate(name));
    await perform(() => store.dispatch(reauthRequested()));
    await screen.findByText("Confirm it's you");

    await perform(() => store.dispatch(signedOut({ expired: true })));
    await screen.findByText('Your sign-in has ended. Please sign in again.');
    expect(screen.queryByText("Confirm it's you")).toBeNull();
  },
);
