import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { press, type } from '../../testing/gestures';
import { ADMIN, page, refuse, renderApp, renderScreen } from '../../testing/render';
import { ownProfile } from '../../testing/vetAccount';
import AdminVets from './AdminVets';
import Applications from './Applications';

jest.mock('../../utils/readBlob', () => ({ blobToDataUrl: () => 'data:image/jpeg;base64,AA' }));

const dialog = () => within(screen.getAllByLabelText(/Okoye\?$/)[0]);
const confirm = (name) => act(async () => fireEvent.press(dialog().getByRole('button', { name })));

const LICENCE = 'GET https://api.example.test/api/files/v1/licence-1';

/** A queue of one, which empties on any verdict. */
function queue() {
  let waiting = [ownProfile()];
  const rule = () => void (waiting = []);
  return {
    user: ADMIN,
    routes: {
      'GET /vets/v1/applications': () => page(waiting),
      'POST /vets/v1/vet-1/approve': rule,
      'POST /vets/v1/vet-1/reject': rule,
      [LICENCE]: 'bytes',
    },
  };
}

test('approving names the application that was seen, and clears the badge', async () => {
  const { server } = await renderApp(queue());
  await screen.findByRole('button', { name: 'Applications, 1 waiting' });
  await press('Approve Dr Amara Okoye');
  await confirm('Approve');

  await screen.findByText('No applications waiting');
  await screen.findByRole('button', { name: 'Applications' });
  expect(server.sent('POST /vets/v1/vet-1/approve')[0].body).toEqual({
    note: null,
    applicationNumber: 7,
  });
});

test('a licence is fetched only when asked for, and opens large', async () => {
  const { server } = await renderApp(queue());
  await screen.findByText('Licence RC-1234');
  expect(server.sent(LICENCE)).toEqual([]);

  await press('View licence: Dr Amara Okoye');
  await screen.findByLabelText('Licence document');
  await press('Enlarge: Dr Amara Okoye');
  expect(await screen.findByRole('button', { name: 'Zoom out' })).toBeDisabled();
  await press('Zoom in');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  expect(server.sent(LICENCE)).toHaveLength(1);
});

test('a rejection needs a note', async () => {
  const { server } = await renderScreen(Applications, queue());
  await press('Reject Dr Amara Okoye');
  await confirm('Reject');
  await screen.findByText('Tell the vet why, so that they can apply again.');

  await type('Note to the vet', 'The photo is blurred.');
  await confirm('Reject');
  await screen.findByText('No applications waiting');
  expect(server.sent('POST /vets/v1/vet-1/reject').map(({ body }) => body.note)).toEqual([
    'The photo is blurred.',
  ]);
});

test('details that changed meanwhile are shown, and cannot be approved unseen', async () => {
  const { server } = await renderScreen(Applications, queue());
  await press('Approve Dr Amara Okoye');
  Object.assign(server.routes, {
    'GET /vets/v1/applications': page([ownProfile({ licenseNumber: 'X', applicationNumber: 8 })]),
    'POST /vets/v1/vet-1/approve': refuse(409, 'wrong_status', 'This vet changed their details.'),
  });
  await confirm('Approve');

  await screen.findByText('This vet changed their details.');
  expect(dialog().queryByRole('button', { name: 'Approve' })).toBeNull();
  await press('Close');
  await screen.findByText('Licence X');
});

test('a vet is found, suspended and reinstated', async () => {
  let vet = ownProfile({ verification: 'verified' });
  const become = (verification) => () => (vet = { ...vet, verification });
  await renderScreen(AdminVets, {
    user: ADMIN,
    routes: {
      'GET /vets/v1/reviewed': ({ params }) => page(params.q === 'nobody' ? [] : [vet]),
      'POST /vets/v1/vet-1/suspend': become('suspended'),
      'POST /vets/v1/vet-1/reinstate': become('verified'),
    },
  });
  await type('Search vets', ' nobody ');
  await press('Clear search');

  await press('Suspend Dr Amara Okoye');
  await confirm('Suspend');
  await screen.findByText('Suspended');
  await press('Reinstate Dr Amara Okoye');
  await confirm('Reinstate');
  await screen.findByText('Verified');
});
