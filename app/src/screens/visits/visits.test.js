import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { startAtNoon, wait } from '../../testing/clock';
import { NO_CONNECTION, OWNER, page, refuse, renderScreen, VET } from '../../testing/render';
import { visitFor } from '../../testing/visits';
import VisitDetail from './VisitDetail';
import Visits from './Visits';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn(function (folder, name) {
    Object.assign(this, { uri: `${folder}/${name}`, create: jest.fn(), write: jest.fn() });
  }),
}));

startAtNoon();
beforeEach(() => jest.spyOn(Linking, 'openURL').mockResolvedValue(true));

const VISIT = '/appointments/v1/biscuit';
const button = (name) => screen.queryByRole('button', { name });
async function press(name) {
  fireEvent.press((await screen.findAllByLabelText(name)).at(-1));
  await wait(100);
}

/** `answers` maps an action's route to the visit's changes after it. */
async function open(user, facts, answers = {}) {
  let visit = visitFor(user.role, facts);
  const change = (changes) => (visit = visitFor(user.role, { ...facts, ...changes, revision: 1 }));
  const routes = Object.entries(answers).map(([route, changes]) => [
    route,
    ({ body }) => change({ ...changes, ...body }),
  ]);
  const app = await renderScreen(VisitDetail, {
    user,
    params: { visitId: 'biscuit' },
    routes: { [`GET ${VISIT}`]: () => visit, ...Object.fromEntries(routes) },
  });
  await screen.findByText('Limping');
  return { ...app, change };
}

test('Upcoming leads to search when empty, and Past tells an expiry from a refusal', async () => {
  const past = [
    visitFor('owner', { hours: -3, status: 'declined', declineReason: 'expired' }),
    visitFor('owner', { pet: 'Miso', status: 'cancelled', movedToId: 'other' }),
  ];
  const { navigated } = await renderScreen(Visits, {
    routes: { 'GET /appointments/v1': ({ params }) => page(params.scope === 'past' ? past : []) },
  });
  await press('Find a vet');
  fireEvent.press(screen.getByRole('tab', { name: 'Past' }));
  expect(await screen.findByText('Expired')).toBeVisible();
  fireEvent.press(screen.getByText('Moved'));
  expect(navigated).toEqual([
    { name: 'VetSearch' },
    { name: 'VisitDetail', params: { visitId: 'miso' } },
  ]);
});

describe('an owner', () => {
  test("sees a request as not confirmed, in both zones, with the clinic's phone", async () => {
    const inParis = { timezone: 'Europe/Paris', utcOffsetMinutes: 60 };
    const { server } = await open(OWNER, { status: 'requested', ...inParis });
    expect(screen.getByText('Not confirmed yet')).toBeVisible();
    expect(screen.getByText('13:00 to 13:30')).toBeVisible();
    expect(screen.getByText('Paris time · 12:00 where you are')).toBeVisible();
    expect(screen.getByText('1 Quay Street, Bristol')).toBeVisible();
    await press(/^Call/);
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+441174960123');
    expect(server.sent('POST /notifications/v1/read')[0].body).toEqual({ targetId: 'biscuit' });
  });

  test('cancels after a question, then can book again', async () => {
    const cancelled = { status: 'cancelled', cancelledBy: 'owner' };
    const { navigated } = await open(OWNER, {}, { [`POST ${VISIT}/cancel`]: cancelled });
    await press('Cancel visit');
    await screen.findByText('Cancel this visit?');
    await press('Cancel visit');
    expect(await screen.findByText('Cancelled by you')).toBeVisible();
    await press('Book again');
    expect(navigated).toEqual([{ name: 'VetProfile', params: { vetId: 'vet-1', petId: 'pet-1' } }]);
  });

  test('is told to contact the clinic inside the cutoff, and cannot move', async () => {
    const { server } = await open(OWNER, { hours: 1.5 });
    expect(button('Move visit')).toBeNull();
    await press('Cancel visit');
    expect(await screen.findByText('Contact the clinic to cancel')).toBeOnTheScreen();
    expect(server.sent(`POST ${VISIT}/cancel`)).toEqual([]);
  });

  test('is told the same when the cutoff passed while the question was open', async () => {
    const { server } = await open(OWNER, { hours: 2 });
    server.routes[`POST ${VISIT}/cancel`] = refuse(409, 'cancel_cutoff', 'Too late');
    await press('Cancel visit');
    await press('Cancel visit');
    expect(await screen.findByText('Contact the clinic to cancel')).toBeOnTheScreen();
  });

  test("moves a visit through its vet's profile", async () => {
    const { navigated } = await open(OWNER);
    await press('Move visit');
    expect(navigated[0].params).toEqual({ vetId: 'vet-1', petId: 'pet-1', replacesId: 'biscuit' });
  });

  const today = { id: 'other', startAt: '2027-01-28T16:00:00Z', utcOffsetMinutes: 0 };
  test.each([
    [
      { replacement: today },
      'This time stands until the move to Thu 28 Jan at 16:00 is confirmed.',
    ],
    [
      { status: 'requested', replaces: today },
      'The visit on Thu 28 Jan at 16:00 stands until this new time is confirmed.',
    ],
    [{ vet: { listed: false } }, 'This vet is no longer listed'],
    [{ status: 'declined', declineReason: 'Away that day' }, 'Away that day'],
    [{ status: 'declined', declineReason: 'expired' }, 'This request expired'],
    [{ status: 'cancelled', cancelledBy: 'vet' }, 'Cancelled by the vet'],
    [{ status: 'completed', hours: -5, vet: { listed: false } }, 'Find another vet'],
    [{ visitType: 'video', videoLink: 'https://meet.example.test/a' }, 'Join video call'],
  ])('with %j reads "%s"', async (facts, sentence) => {
    await open(OWNER, facts);
    expect(screen.getByText(sentence)).toBeVisible();
  });

  test('adds the visit to a calendar through the share sheet', async () => {
    const { server } = await open(OWNER);
    server.routes[`GET ${VISIT}/calendar.ics`] = 'BEGIN:VCALENDAR';
    await press('Add to calendar');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(File.mock.instances[0].write).toHaveBeenCalledWith('BEGIN:VCALENDAR');
    expect(shareAsync.mock.calls[0]).toMatchObject([
      'file:///cache/vet-visit.ics',
      { mimeType: 'text/calendar' },
    ]);
  });
});

describe('a vet', () => {
  test("sees the owner's phone and opens the pet's health details", async () => {
    const { navigated } = await open(VET);
    expect(button('Call 07700 900123')).toBeVisible();
    await press('Health details');
    expect(navigated).toEqual([{ name: 'PetDetail', params: { petId: 'pet-1' } }]);
  });

  test.each(['cancelled', 'declined'])('gets no health details from a %s visit', async (status) => {
    await open(VET, { status });
    expect(button('Health details')).toBeNull();
  });

  test('confirms a video call with an https link only', async () => {
    const request = { status: 'requested', visitType: 'video' };
    await open(VET, request, { [`POST ${VISIT}/confirm`]: { status: 'confirmed' } });
    await press(/^Confirm:/);
    fireEvent.changeText(screen.getByLabelText(/^Video link/), 'http://meet.example.test/a');
    await press('Confirm');
    await screen.findByText('Enter the whole link, starting with https://');
    fireEvent.changeText(screen.getByLabelText(/^Video link/), ' HTTPS://meet.example.test/a ');
    await press('Confirm');
    await press('Join video call');
    expect(Linking.openURL).toHaveBeenCalledWith('https://meet.example.test/a');
  });

  test('must give a reason to decline, and keeps it when the connection fails', async () => {
    const { server } = await open(VET, { status: 'requested' });
    server.routes[`POST ${VISIT}/decline`] = NO_CONNECTION;
    await press(/^Decline:/);
    await press('Decline');
    await screen.findByText('Give the owner a reason.');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Away that day');
    await press('Decline');
    await screen.findByText(/couldn't reach the server/);
    expect(screen.getByDisplayValue('Away that day')).toBeOnTheScreen();
  });

  test("gets the server's sentence and the current state when an action comes too late", async () => {
    const { server, change } = await open(VET, { status: 'requested' });
    change({ status: 'cancelled', cancelledBy: 'owner' });
    server.routes[`POST ${VISIT}/confirm`] = refuse(
      409,
      'wrong_status',
      'This visit was cancelled.',
    );
    await press(/^Confirm:/);
    expect(await screen.findByText('This visit was cancelled.')).toBeVisible();
    expect(await screen.findByText('Cancelled by the owner')).toBeVisible();
    expect(button(/^Confirm:/)).toBeNull();
  });
});
