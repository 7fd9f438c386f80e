// An owner and a vet, each on a device of their own. No page is ever reloaded.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, bookConfirmed, newOwner, newVet } from '../backend/testing/people.js';
import { dateAt, DAY, epochOf, HOUR, MINUTE } from '../rules/time.js';
import { assertAccessible, button, press, see, seeNo, startApp, text } from './support/index.js';

const app = await startApp();

const tomorrowAt = (time) => `${dateAt(epochOf(app.now()) + DAY)}T${time}:00.000Z`;
const banner = (page) => page.getByRole('log', { name: 'New notification' });
const openVisit = (as, visit) => app.open({ as, path: `/visits/${visit.id}` });
const pressInDialog = (page, name) => press(page.getByRole('dialog').last(), name);
const statusOf = async (person, { id }) => (await person.get(`/appointments/v1/${id}`)).status;

const people = () =>
  Promise.all([newOwner(app.url, { pet: { allergies: ['Penicillin'] } }), newVet(app.url)]);

test('5. Confirmation notice', async () => {
  const [owner, vet] = await people();
  const vets = await app.open({ as: vet });
  await see(vets, 'No upcoming visits');
  await book(owner, vet, { startAt: tomorrowAt('10:00') });
  const owners = await app.open({ as: owner, path: '/visits' });
  await see(owners, 'Requested');

  await press(vets, /^Confirm: Biscuit/);
  await see(banner(owners), 'Visit confirmed');
  await see(owners, /^Confirmed$/);
  await press(owners, 'Notifications, 1 unread');
  await press(owners.getByRole('main'), /Visit confirmed/);
  await see(owners, '10:00 to 10:30');
  await assertAccessible(vets);
  await assertAccessible(owners);
});

test('6. Reminder', async () => {
  const [owner, vet] = await people();
  await owner.patch('/users/v1/me', { reminderLeadHours: 2 });
  const visit = await bookConfirmed(owner, vet, { startAt: tomorrowAt('15:00') });
  const owners = await app.open({ as: owner, path: '/notifications' });
  await see(owners, 'Visit confirmed');
  const reminders = async () =>
    (await owner.get('/notifications/v1')).items.filter(({ kind }) => kind === 'reminder');

  await app.setClock(epochOf(visit.startAt) - 2 * HOUR - MINUTE);
  assert.equal((await reminders()).length, 0);
  await app.advance(2 * MINUTE);
  await see(owners.getByRole('main'), 'Your visit is coming up');
  await app.advance(30 * MINUTE);
  assert.equal((await reminders()).length, 1);
  assert.equal(await text(owners.getByRole('main'), 'Your visit is coming up').count(), 1);
});

test('7. Late cancellation blocked', async () => {
  const [owner, vet] = await people();
  const visit = await bookConfirmed(owner, vet, { startAt: tomorrowAt('15:00') });
  const owners = await openVisit(owner, visit);
  await see(owners, 'Move visit');
  await owners.waitForLoadState('networkidle');

  await app.setClock(epochOf(visit.startAt) - 90 * MINUTE);
  await owners.clock.fastForward(15_000); // to the app's next look at its clock
  await seeNo(owners, 'Move visit');
  await press(owners, 'Cancel visit');
  await see(owners, 'Contact the clinic to cancel');
  await pressInDialog(owners, 'Close');
  await see(owners, /^Confirmed$/);
  assert.equal(await statusOf(owner, visit), 'confirmed');
});

test('12. Vet sees pet only with a booking', async () => {
  const [owner, vet] = await people();
  const visit = await bookConfirmed(owner, vet, { startAt: tomorrowAt('15:00') });
  const [owners, vets] = await Promise.all([openVisit(owner, visit), openVisit(vet, visit)]);
  await press(vets, 'Health details');
  await see(vets, 'Penicillin');

  await press(owners, 'Cancel visit');
  await pressInDialog(owners, 'Cancel visit');
  await see(owners, 'Cancelled by you');
  await see(vets, 'Not available');
  await seeNo(vets, 'Penicillin');
  await press(vets, 'Back');
  await see(vets, 'This visit no longer shares health details.');
});

test('a visit stands until the vet confirms its move', async () => {
  const [owner, vet] = await people();
  const visit = await bookConfirmed(owner, vet, { startAt: tomorrowAt('10:00') });
  const [owners, vets] = await Promise.all([openVisit(owner, visit), app.open({ as: vet })]);
  await press(owners, 'Move visit');
  await button(owners, /, 16:30$/)
    .first()
    .click();
  await press(owners, 'Confirm request');
  await see(owners, /at 10:00 stands until this new time is confirmed/);
  await see(vets, /at 10:00 stands until this new time is confirmed/);
  assert.equal(await statusOf(owner, visit), 'confirmed');

  await press(vets, /^Confirm: Biscuit/);
  await see(owners, /^Confirmed$/);
  await seeNo(owners, /stands until/);
  assert.equal(await statusOf(owner, visit), 'cancelled');
});

test('what happened while the socket was down is shown on reconnecting', async () => {
  const [owner, vet] = await people();
  const visit = await book(owner, vet, { startAt: tomorrowAt('10:00') });
  const owners = await app.open({ as: owner, path: '/api/health/v1' });
  let open;
  let isDown = false;
  await owners.routeWebSocket(/realtime/, (socket) => {
    if (isDown) return socket.close({ code: 4000 });
    socket.connectToServer();
    open = socket;
  });
  await owners.goto(`/visits/${visit.id}`);
  await see(owners, 'Not confirmed yet');
  // The first connection's own refetch must be over, or it would bring the news instead.
  await owners.waitForTimeout(2000);

  isDown = true;
  await open.close({ code: 4000 });
  await vet.post(`/appointments/v1/${visit.id}/confirm`);
  await owners.waitForTimeout(1000);
  assert.equal(await text(owners, 'Not confirmed yet').count(), 1);
  isDown = false;
  await see(owners, /^Confirmed$/);
});
