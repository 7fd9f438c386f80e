import { act, screen, waitFor } from '@testing-library/react-native';
import { press, type } from '../../testing/gestures';
import {
  cardOf,
  changeSlots,
  FREE,
  held,
  OKOYE,
  ownerRoutes,
  slotAt,
  SLOTS,
  timesShown,
} from '../../testing/ownerPath';
import { NO_CONNECTION, page, renderApp, renderScreen } from '../../testing/render';
import VetSearch from './VetSearch';

const SEARCH = 'GET /vets/v1';
const LIND = cardOf({ ...OKOYE, id: 'lind', fullName: 'Dr Tomas Lind' }, [slotAt('08:30', 1)]);
const openSearch = (routes, params) =>
  renderScreen(VetSearch, { params, routes: ownerRoutes(routes) });
const vetsShown = () => screen.queryAllByText(/^Dr /).map(({ children }) => children[0]);
const expectSearch = ({ server }, filters) =>
  waitFor(() => expect(server.sent(SEARCH).at(-1).params).toEqual(filters));

test("starts in the owner's city, and a time leads straight to Booking with the pet", async () => {
  const app = await openSearch({}, { petId: 'biscuit', species: 'dog' });
  await press('Today, 10:00');

  await expectSearch(app, { city: 'Bristol', species: 'dog' });
  expect(app.navigated).toEqual([
    { name: 'Booking', params: { vetId: 'okoye', startAt: FREE[1].startAt, petId: 'biscuit' } },
  ]);
  expect(app.server.sent(SLOTS)).toEqual([]);
});

test('filters by a suggested city, species and day, and clears them all', async () => {
  const app = await openSearch({
    'GET /vets/v1/cities': page([{ city: 'Orléans' }]),
    [SEARCH]: ({ params }) => page(params.date ? [] : [LIND]),
  });
  await press('City: Bristol');
  await press('Orléans');
  await press('Species: Any pet');
  await press('Rabbit', 'radio');
  await press('Day: Any day');
  await press('Tomorrow', 'radio');
  await expectSearch(app, { city: 'Orléans', species: 'rabbit', date: '2027-01-29' });

  await screen.findByText('No vets match these filters');
  await press('Clear filters');
  await screen.findByText('Dr Tomas Lind');
  await expectSearch(app, {});
});

test('a slow earlier answer never replaces a newer one', async () => {
  const slow = held(page([cardOf(OKOYE)]));
  const app = await openSearch({
    [SEARCH]: ({ params: { q } }) => (q === 'oko' ? slow.answer() : page(q ? [LIND] : [])),
  });
  await type('Name, clinic or service', 'oko');
  await expectSearch(app, { city: 'Bristol', q: 'oko' });
  await type('Name, clinic or service', ' lind ');
  await screen.findByText('Dr Tomas Lind');

  await slow.release();
  expect(vetsShown()).toEqual(['Dr Tomas Lind']);
});

test('a vet who slips onto the next page is shown once', async () => {
  await openSearch({
    [SEARCH]: ({ params }) =>
      params.cursor ? page([cardOf(OKOYE), LIND]) : page([cardOf(OKOYE)], 'more'),
  });
  await press('Show more');
  await screen.findByText('Dr Tomas Lind');
  expect(vetsShown()).toEqual(['Dr Amara Okoye', 'Dr Tomas Lind']);
});

test('live changes grey times in place, reorder nothing and fetch only that vet', async () => {
  const app = await openSearch({ [SEARCH]: page([cardOf(OKOYE), LIND]) });
  await screen.findByText('Dr Tomas Lind');
  const expectTimes = (times) =>
    waitFor(() => expect(timesShown()).toEqual([...times, 'Tomorrow, 08:30']));

  await changeSlots(app, FREE.slice(1));
  await expectTimes(['Today, 09:30, taken', 'Today, 10:00', 'Today, 14:00']);
  await changeSlots(app, FREE.slice(4));
  await expectTimes([
    'Tomorrow, 09:00',
    'Today, 09:30, taken',
    'Today, 10:00, taken',
    'Today, 14:00, taken',
  ]);
  await changeSlots(app, FREE);
  await expectTimes(['Today, 09:30', 'Today, 10:00', 'Today, 14:00']);

  expect(app.server.sent(SEARCH)).toHaveLength(1);
  expect(app.server.sent('GET /availability/v1/lind/slots')).toEqual([]);
});

test('a vet with nothing free says so, and a failed search can be retried', async () => {
  const { server } = await openSearch({ [SEARCH]: NO_CONNECTION });
  await screen.findByText('No connection');
  server.routes[SEARCH] = page([cardOf(OKOYE, [])]);
  await press('Retry');
  await screen.findByText('No free times in the next 14 days');
});

test('the profile draws at once from the result, and Back keeps the list', async () => {
  const profile = held(OKOYE);
  const { server, navigation } = await renderApp({
    routes: ownerRoutes({ 'GET /vets/v1/okoye': profile.answer }),
  });
  await act(async () => navigation.navigate('VetSearch'));
  await press(/^Dr Amara Okoye/);
  await screen.findByRole('heading', { name: 'Dr Amara Okoye' });
  expect(screen.queryByText(OKOYE.bio)).toBeNull();

  await profile.release();
  await screen.findByText(OKOYE.bio);
  await press('Back');
  await screen.findByText('Verified vets, soonest first');
  expect(server.sent(SEARCH)).toHaveLength(1);
});
