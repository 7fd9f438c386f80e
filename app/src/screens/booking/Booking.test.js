import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MESSAGES } from '../../../../rules/messages.js';
import { press, type } from '../../testing/gestures';
import {
  BISCUIT,
  changeSlots,
  FREE,
  held,
  OKOYE,
  ownerRoutes,
  slotAt,
  SLOTS,
  slotsAnswer,
  timesShown,
  visitAt,
} from '../../testing/ownerPath';
import { NO_CONNECTION, page, refuse, renderApp, renderScreen } from '../../testing/render';
import Booking from './Booking';

const BOOK = 'POST /appointments/v1';
const PARAMS = { vetId: 'okoye', startAt: FREE[1].startAt };
const PIP = { ...BISCUIT, id: 'pip', name: 'Pip', species: 'bird' };
const WITHOUT_IT = FREE.filter((slot) => slot !== FREE[1]);

const openBooking = (routes, params) =>
  renderScreen(Booking, {
    params: { ...PARAMS, ...params },
    routes: ownerRoutes({ [BOOK]: visitAt(FREE[1]), ...routes }),
  });
const expectBooked = ({ navigated }) =>
  waitFor(() => expect(navigated).toEqual([{ name: 'VisitDetail', params: { visitId: 'visit' } }]));
const keysSent = ({ server }) => server.sent(BOOK).map(({ headers }) => headers['Idempotency-Key']);

async function confirmCheckUp() {
  await press('Check-up', 'radio');
  await press('Confirm request');
}

test('with one pet, a reason and Confirm are all it takes', async () => {
  const app = await openBooking();
  await screen.findByText('Today, 10:00 to 10:30');
  expect(screen.getByText('Harbourside Vets, 1 Example Quay, Bristol')).toBeOnTheScreen();
  await confirmCheckUp();

  await expectBooked(app);
  expect(app.server.sent(BOOK).map(({ body }) => body)).toEqual([
    { ...PARAMS, petId: 'biscuit', visitType: 'clinic', reason: 'Check-up' },
  ]);
});

test("asks for the pet and the reason, and a quick choice keeps the owner's words", async () => {
  const { server } = await openBooking({ 'GET /pets/v1': page([BISCUIT, PIP]) });
  await press('Confirm request');
  await screen.findByText('Choose a pet.');
  expect(screen.getByText('Tell the vet what the visit is for.')).toBeOnTheScreen();
  expect(server.sent(BOOK)).toEqual([]);

  await type('Reason', 'Limping');
  await press('Check-up', 'radio');
  await press('Unwell', 'radio');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Unwell: Limping');
});

test('a slot just taken offers the nearest times, and keeps the pet and the reason', async () => {
  const app = await openBooking({
    'GET /pets/v1': page([PIP, BISCUIT]),
    [BOOK]: refuse(409, 'slot_taken', MESSAGES.slotTaken),
  });
  await press('Biscuit', 'radio');
  await type('Reason', 'Sore paw');
  app.server.routes[SLOTS] = slotsAnswer(WITHOUT_IT);
  await press('Confirm request');

  await screen.findByText('Nearest free times');
  expect(screen.getByText('That slot was just taken')).toBeOnTheScreen();
  expect(timesShown()).toEqual(['Today, 09:30', 'Today, 14:00', 'Today, 17:30']);
  await press('Today, 14:00');
  expect(screen.queryByText('That slot was just taken')).toBeNull();

  app.server.routes[BOOK] = visitAt(FREE[2]);
  await press('Confirm request');
  await expectBooked(app);
  expect(app.server.sent(BOOK)[1].body).toMatchObject({
    startAt: FREE[2].startAt,
    petId: 'biscuit',
    reason: 'Sore paw',
  });
  expect(new Set(keysSent(app)).size).toBe(2);
});

test('says before Confirm that its slot has gone, until it comes back', async () => {
  const app = await openBooking();
  await screen.findByText('Today, 10:00 to 10:30');
  await changeSlots(app, WITHOUT_IT);
  await screen.findByText('That slot was just taken');
  await changeSlots(app, FREE);
  await waitFor(() => expect(screen.queryByText('That slot was just taken')).not.toBeOnTheScreen());
});

test('a lost reply is retried under the same key, and the slot is not called taken', async () => {
  const lost = held(NO_CONNECTION);
  const app = await openBooking({ [BOOK]: lost.answer });
  await confirmCheckUp();
  await waitFor(() => expect(keysSent(app)).toHaveLength(1));
  await changeSlots(app, WITHOUT_IT);
  await lost.release();
  await screen.findByText(/couldn't reach the server/);
  expect(screen.queryByText('That slot was just taken')).toBeNull();

  app.server.routes[BOOK] = visitAt(FREE[1]);
  await press('Confirm request');
  await expectBooked(app);
  const [first, second] = keysSent(app);
  expect(first).toMatch(/^[0-9a-f-]{36}$/);
  expect(second).toBe(first);
});

test('an unlisted species and a pet booked elsewhere are warnings, not refusals', async () => {
  const elsewhere = { petId: 'pip', vetId: 'lind', vet: { ...OKOYE, fullName: 'Dr Tomas Lind' } };
  const app = await openBooking({
    'GET /pets/v1': page([PIP]),
    'GET /appointments/v1': page([visitAt(slotAt('09:45'), elsewhere)]),
  });
  await screen.findByText(/doesn't list birds/);
  await screen.findByText(/Pip is already booked with Dr Tomas Lind/);

  await press('Change time');
  await press('Today, 14:00');
  expect(screen.queryByText(/already booked/)).toBeNull();
  await confirmCheckUp();
  await expectBooked(app);
});

test('the limit of open requests is explained', async () => {
  await openBooking({ [BOOK]: refuse(409, 'open_request_limit', MESSAGES.openRequestLimit) });
  await confirmCheckUp();
  await screen.findByText(MESSAGES.openRequestLimit);
});

test('a move is filled in from its visit and says which time stands', async () => {
  const moving = visitAt(slotAt('15:00', 1), {
    id: 'old',
    visitType: 'video',
    reason: 'Itchy ear',
  });
  const app = await openBooking(
    { 'GET /pets/v1': page([PIP, BISCUIT]), 'GET /appointments/v1/old': moving },
    { replacesId: 'old' },
  );
  await screen.findByText(/Tomorrow, 15:00 stands until/);
  await press('Confirm request');
  await expectBooked(app);
  expect(app.server.sent(BOOK)[0].body).toEqual({
    ...PARAMS,
    petId: 'biscuit',
    visitType: 'video',
    reason: 'Itchy ear',
    replacesId: 'old',
  });
});

test('an address with no real time asks for one', async () => {
  await openBooking({}, { startAt: 'soon' });
  await press('Today, 14:00');
  await screen.findByText('Today, 14:00 to 14:30');
});

async function chooseFirstSpecies() {
  if (Platform.OS === 'ios') {
    await press('Species');
    await press('Done');
  } else fireEvent(screen.getByLabelText('Species'), 'valueChange', '0');
}

test('a pet is added without losing the slot or the reason', async () => {
  const pets = [PIP];
  const { navigation } = await renderApp({
    routes: ownerRoutes({
      'GET /pets/v1': () => page(pets),
      'POST /pets/v1': ({ body }) => (pets[1] = { ...body, id: 'new' }),
    }),
  });
  await act(async () => navigation.navigate('Booking', PARAMS));
  await type('Reason', 'First jabs');
  await press('Add a pet');
  await type('Name', 'Nutmeg');
  await chooseFirstSpecies();
  await press('Save');

  await screen.findByRole('radio', { name: 'Nutmeg', checked: true });
  expect(screen.getByText('Today, 10:00 to 10:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('First jabs');
});
