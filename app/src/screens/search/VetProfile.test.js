import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../../testing/gestures';
import {
  changeSlots,
  FREE,
  ownerRoutes,
  slotAt,
  SLOTS,
  slotsAnswer,
  timesShown,
  visitAt,
} from '../../testing/ownerPath';
import { refuse, renderScreen } from '../../testing/render';
import VetProfile from './VetProfile';

const openProfile = (routes, params) =>
  renderScreen(VetProfile, { params: { vetId: 'okoye', ...params }, routes: ownerRoutes(routes) });
const expectTimes = (times) => waitFor(() => expect(timesShown()).toEqual(times));

test("shows the credentials, each day's count and the times by part of day", async () => {
  const { navigated } = await openProfile();
  for (const text of [
    '12 years in practice',
    'BVSc',
    'Dental care',
    'Today, morning',
    'Today, afternoon',
    'Today, evening',
  ]) {
    await screen.findByText(text);
  }
  expect(screen.getAllByRole('radio')).toHaveLength(15);
  expect(screen.getByRole('radio', { name: /28 Jan, 4 free times/ })).toBeChecked();

  await press(/29 Jan, 1 free time/, 'radio');
  await press('Tomorrow, 09:00');
  expect(navigated).toEqual([
    { name: 'Booking', params: { vetId: 'okoye', startAt: FREE[4].startAt } },
  ]);
});

test("opens on the first free day, in the vet's zone with the device's added", async () => {
  await openProfile({
    [SLOTS]: slotsAnswer([slotAt('20:00', 4, -300)], { timezone: 'America/New_York' }),
  });
  expect(await screen.findByRole('radio', { name: /1 Feb, 1 free time/ })).toBeChecked();
  expect(timesShown()).toEqual([
    expect.stringMatching(/1 Feb, 20:00, Tue,? 2 Feb, 01:00 where you are/),
  ]);
  expect(screen.getByText(/New York time · 30 min/)).toBeOnTheScreen();
});

test('no live change moves a time: taken ones grey out and new ones go last', async () => {
  const app = await openProfile({ [SLOTS]: slotsAnswer([FREE[1], FREE[4]]) });
  await expectTimes(['Today, 10:00']);

  await changeSlots(app, [FREE[4]]);
  await expectTimes(['Today, 10:00, taken']);
  expect(screen.getByRole('button', { name: 'Today, 10:00, taken' })).toBeDisabled();

  await changeSlots(app, [FREE[0], FREE[1], FREE[4]]);
  await expectTimes(['Today, 10:00', 'Today, 09:30']);
  expect(screen.getByText('Today, just opened')).toBeOnTheScreen();
});

test('a fully booked vet can be watched, and the alert turned off', async () => {
  let alertOn = false;
  const setAlert = (on) => () => void (alertOn = on);
  await openProfile({
    [SLOTS]: () => slotsAnswer([], { alertOn }),
    'PUT /availability/v1/okoye/alert': setAlert(true),
    'DELETE /availability/v1/okoye/alert': setAlert(false),
  });
  await screen.findByText('No free times in the next 14 days.');
  await press('Tell me if a time opens');
  await screen.findByText("We'll tell you if a time opens.");
  await press('Turn the alert off');
  await screen.findByText('Tell me if a time opens');
});

test('a move says which time stands and passes the visit on', async () => {
  const moving = { petId: 'biscuit', replacesId: 'visit' };
  const { navigated } = await openProfile(
    { 'GET /appointments/v1/visit': visitAt(slotAt('15:00', 1)) },
    moving,
  );
  await screen.findByText('Tomorrow, 15:00 stands until the vet confirms the new time.');
  await press('Today, 14:00');
  expect(navigated[0].params).toMatchObject(moving);
});

test('a vet who is not listed offers no times', async () => {
  await openProfile({ [SLOTS]: refuse(404, 'not_found', 'No such vet.') });
  await screen.findByText("This vet isn't listed");
  expect(timesShown()).toEqual([]);
});
