import { screen, waitFor } from '@testing-library/react-native';
import { getPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import { selectSession } from '../../store/session';
import { startAtNoon } from '../../testing/clock';
import { press, type } from '../../testing/gestures';
import { OWNER, page, refuse, renderScreen, VET } from '../../testing/render';
import { visitFor } from '../../testing/visits';
import DeleteAccount from './DeleteAccount';
import Settings from './Settings';

startAtNoon();

const ME = 'PATCH /users/v1/me';

test('a reminder time is saved as it is chosen, and goes back if that fails', async () => {
  const { server } = await renderScreen(Settings, {
    routes: { [ME]: ({ body }) => ({ ...OWNER, ...body }) },
  });
  await press('2 hours', 'radio');
  await waitFor(() => expect(server.sent(ME)[0].body).toEqual({ reminderLeadHours: 2 }));

  server.routes[ME] = refuse(503, 'unavailable', 'Try again in a moment.');
  await press('1 hour', 'radio');
  await screen.findByText('Try again in a moment.');
  expect(screen.getByRole('radio', { name: '2 hours' })).toBeChecked();
});

test('says how to enable push once permission is denied', async () => {
  getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen(Settings);
  await press('Open phone settings');
  expect(openSettings).toHaveBeenCalled();
});

test('an address that is taken comes back to its field', async () => {
  const taken = 'That address belongs to another account.';
  await renderScreen(Settings, {
    routes: {
      'POST /auth/v1/email/code': () => {},
      'POST /auth/v1/email': refuse(400, 'invalid', taken, { fields: { email: taken } }),
    },
  });
  await press('Change email');
  await type('New email', 'new@example.test');
  await press('Send code');
  await type('6-digit code', '123456');
  await screen.findByText(taken);
  expect(screen.getByDisplayValue('new@example.test')).toBeTruthy();
});

test('a vet is shown the confirmed visits to cancel first', async () => {
  const visit = visitFor('vet', { status: 'confirmed' });
  await renderScreen(DeleteAccount, {
    user: VET,
    routes: { 'GET /appointments/v1': page([visit]) },
  });
  await screen.findByText('Cancel your confirmed visits first');
  expect(screen.getByText('Biscuit')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Delete my data' })).toBeNull();
});

test('deletion asks first, then signs the device out', async () => {
  const { store } = await renderScreen(DeleteAccount, {
    routes: { 'POST /users/v1/me/deletion': () => {} },
  });
  await press('Delete my data');
  expect(selectSession(store.getState()).token).toBeTruthy();
  await press('Delete');
  await waitFor(() => expect(selectSession(store.getState()).token).toBeFalsy());
});
