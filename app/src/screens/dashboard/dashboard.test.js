import { act, fireEvent, screen } from '@testing-library/react-native';
import { api } from '../../api/api';
import { startAtNoon, wait } from '../../testing/clock';
import { page, renderScreen, VET } from '../../testing/render';
import { visitFor } from '../../testing/visits';
import Dashboard from './Dashboard';
import { HELD_AFTER_ACTING, LOCKED_AFTER_MOVING } from './useSteadyRows';

startAtNoon();

const button = (name) => screen.getByRole('button', { name });
const request = (pet, hours) => ({ pet, hours, status: 'requested' });
const PAGE_SIZE = 2;

/** The headings and the patients, from top to bottom. */
const outline = () =>
  screen
    .getAllByText(/^(Waiting for you|Today \(|Next 7 days|Later|Ace$|Bo$|Cleo$|Dot$|Eli$)/)
    .map((text) => [text.props.children].flat().join(''));

async function open(diary, { verification = 'verified', rules = [{ weekday: 1 }] } = {}) {
  const visits = () =>
    diary.map((facts) => visitFor('vet', facts)).sort((a, b) => a.startAt.localeCompare(b.startAt));
  const hasEnded = (visit) => Date.parse(visit.endAt) <= Date.now();
  function list({ params: { scope, cursor = 0 } }) {
    const open = visits().filter((visit) => ['requested', 'confirmed'].includes(visit.status));
    if (scope === 'unmarked') return page(open.filter(hasEnded).reverse());
    const upcoming = open.filter((visit) => !hasEnded(visit));
    const next = cursor + PAGE_SIZE;
    return page(upcoming.slice(cursor, next), next < upcoming.length ? next : null);
  }
  const routesOf = (facts) => {
    const url = `/appointments/v1/${facts.pet.toLowerCase()}`;
    const become = (status) => () => visitFor('vet', Object.assign(facts, { status, revision: 1 }));
    return [
      [`GET ${url}`, () => visitFor('vet', facts)],
      [`POST ${url}/confirm`, become('confirmed')],
      [`POST ${url}/complete`, become('completed')],
    ];
  };
  const app = await renderScreen(Dashboard, {
    user: VET,
    routes: {
      'GET /appointments/v1': list,
      'GET /vets/v1/me': { verification },
      'GET /availability/v1/me': { rules },
      ...Object.fromEntries(diary.flatMap(routesOf)),
    },
  });
  await wait(100);
  async function refresh() {
    await act(async () => void app.store.dispatch(api.util.invalidateTags(['Appointment'])));
    await wait(100);
  }
  return { ...app, refresh };
}

test('puts every request first, however far ahead, then today, the week and later', async () => {
  await open([
    request('Ace', 13 * 24),
    { pet: 'Bo', hours: -2 },
    { pet: 'Cleo', hours: 11.5 },
    { pet: 'Dot', hours: 12 },
    { pet: 'Eli', hours: 8 * 24 },
  ]);
  expect(outline()).toEqual([
    ...['Waiting for you (1)', 'Ace', 'Today (2)', 'Bo', 'Cleo'],
    ...['Next 7 days (1)', 'Dot', 'Later (1)', 'Eli'],
  ]);

  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
  expect(outline()).toEqual(['Bo', 'Cleo']);
});

test("takes today from the clinic's calendar, not the device's", async () => {
  await open([{ pet: 'Ace', hours: 14, utcOffsetMinutes: -300 }]);
  expect(outline()).toEqual(['Waiting for you', 'Today (1)', 'Ace', 'Next 7 days']);
});

test('confirms in one tap, and the card keeps its place until the vet pauses', async () => {
  const { server } = await open([request('Ace', 24), request('Bo', 25)]);
  fireEvent.press(button(/^Confirm: Ace/));
  fireEvent.press(button(/^Confirm: Ace/));
  await wait(100);
  await wait(HELD_AFTER_ACTING - 500);
  expect(server.sent('POST /appointments/v1/ace/confirm')).toHaveLength(1);
  expect(screen.getByText('Confirmed')).toBeVisible();
  expect(outline().slice(0, 3)).toEqual(['Waiting for you (1)', 'Ace', 'Bo']);
  expect(button(/^Confirm: Bo/)).toBeEnabled();

  await wait(600);
  expect(outline()).toEqual(['Waiting for you (1)', 'Bo', 'Next 7 days (1)', 'Ace']);
  expect(button(/^Confirm: Bo/)).toBeDisabled();
  await wait(LOCKED_AFTER_MOVING);
  expect(button(/^Confirm: Bo/)).toBeEnabled();
});

test('a new request briefly locks the buttons that it pushes down, and no others', async () => {
  const diary = [request('Ace', 24), request('Cleo', 26)];
  const { refresh } = await open(diary);
  diary.push(request('Bo', 25));
  await refresh();
  expect(button(/^Confirm: Ace/)).toBeEnabled();
  expect(button(/^Confirm: Bo/)).toBeDisabled();
  expect(button(/^Confirm: Cleo/)).toBeDisabled();
});

test('a request cancelled while the list is held shows that in its place', async () => {
  const diary = [request('Ace', 24), request('Bo', 25)];
  const { refresh } = await open(diary);
  fireEvent.press(button(/^Confirm: Ace/));
  Object.assign(diary[1], { status: 'cancelled', revision: 1 });
  await refresh();
  expect(await screen.findByText('Cancelled')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Confirm: Bo/ })).toBeNull();
});

test('flags a video visit until it has a link', async () => {
  await open([
    { pet: 'Ace', visitType: 'video' },
    { pet: 'Bo', visitType: 'video', videoLink: 'https://meet.example.test/a' },
  ]);
  expect(screen.getAllByText('No video link yet')).toHaveLength(1);
  expect(button(/^Add link: Ace/)).toBeVisible();
});

test('lists the visits still to be marked', async () => {
  await open([{ pet: 'Ace', hours: -50 }]);
  fireEvent.press(screen.getByRole('tab', { name: 'To mark (1)' }));
  fireEvent.press(button(/^Complete: Ace/));
  expect(await screen.findByText('Completed')).toBeVisible();
  await wait(HELD_AFTER_ACTING + 100);
  expect(screen.getByText('Nothing to mark')).toBeVisible();
});

test('sends a vet without hours to set them', async () => {
  const { navigated } = await open([], { rules: [] });
  fireEvent.press(button('Set your hours'));
  expect(navigated).toEqual([{ name: 'Availability' }]);
});

test('a vet who is no longer listed is told so, and can decline but not confirm', async () => {
  await open([{ ...request('Ace', 24), vet: { listed: false } }], { verification: 'suspended' });
  expect(screen.getByText('You are not listed at the moment')).toBeVisible();
  expect(button(/^Decline: Ace/)).toBeEnabled();
  expect(screen.queryByRole('button', { name: /^Confirm/ })).toBeNull();
});
