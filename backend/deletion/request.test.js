import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../rules/time.js';
import { refused } from '../testing/client.js';
import { book, bookConfirmed, freeStarts, newAdmin, signIn } from '../testing/people.js';
import { startTestServer } from '../testing/server.js';
import { act, everyItem, newAllHoursVet, newScene, noticesOf, reread } from '../testing/visits.js';

const server = await startTestServer();

const DELETION = '/users/v1/me/deletion';

const comeBack = ({ user }) => signIn(server.url, user.email);
const statusesOf = (party, visits) =>
  Promise.all(visits.map(async (visit) => (await reread(party, visit)).status));

test('deletion needs a fresh sign-in, and then signs out every device', async () => {
  const { owner } = await newScene(server);
  const tablet = await comeBack(owner);
  await server.advance(20 * MINUTE);
  await refused(owner.post(DELETION), 401, 'reauth_required');
  assert.equal((await owner.get('/users/v1/me')).deletionRequestedAt, null);
  await owner.reauthenticate();
  assert.equal((await owner.attempt('POST', DELETION)).status, 204);
  for (const device of [owner, tablet]) {
    await refused(device.get('/users/v1/me'), 401, 'unauthenticated');
  }
});

test("an owner's future visits are cancelled, even inside the cutoff, and their details hidden", async () => {
  const { owner, vet, at, goTo } = await newScene(server);
  await owner.patch('/users/v1/me', { phone: '0117 496 0999' });
  const past = await bookConfirmed(owner, vet, { startAt: at(1) });
  const soon = await bookConfirmed(owner, vet, { startAt: at(3) });
  const moving = await bookConfirmed(owner, vet, { startAt: at(9) });
  const proposal = await book(owner, vet, { startAt: at(10), replacesId: moving.id });
  assert.deepEqual((await reread(vet, past)).owner, {
    displayName: 'Robin Hale',
    phone: '0117 496 0999',
  });
  await goTo(at(2));
  await owner.post(DELETION);

  assert.deepEqual(await statusesOf(vet, [past, soon]), ['confirmed', 'cancelled']);
  for (const visit of [soon, moving, proposal]) {
    assert.deepEqual(await noticesOf(vet, visit), ['booking_requested', 'cancelled']);
    assert.ok((await freeStarts(vet, vet)).includes(visit.startAt));
  }
  assert.doesNotMatch(JSON.stringify(await reread(vet, past)), /Robin|0999/);
  await refused(vet.get(`/pets/v1/${owner.pet.id}`), 404, 'not_found');
});

test('a vet must cancel future confirmed visits first, and is then hidden at once', async () => {
  const { owner, at } = await newScene(server);
  const city = randomUUID();
  const vet = await newAllHoursVet(server.url, { city });
  const visits = [
    await book(owner, vet, { startAt: at(3) }),
    await bookConfirmed(owner, vet, { startAt: at(4) }),
  ];
  await refused(vet.post(DELETION), 409, 'has_upcoming_visits');
  assert.deepEqual(await statusesOf(vet, visits), ['requested', 'confirmed']);
  await act(vet, 'cancel', visits[1]);
  await vet.post(DELETION);

  assert.deepEqual(await noticesOf(owner, visits[0]), ['cancelled']);
  assert.deepEqual(await everyItem(owner, '/vets/v1', { city }), []);
  await refused(owner.get(`/vets/v1/${vet.id}`), 404, 'not_found');
  await refused(book(owner, vet, { startAt: at(5) }), 404, 'not_found');

  await (await comeBack(vet)).delete(DELETION);
  const [card] = await everyItem(owner, '/vets/v1', { city });
  assert.equal(card.nextSlots[0].startAt, at(1));
});

test('undoing a deletion does not lift a suspension', async () => {
  const { owner, vet } = await newScene(server);
  await (await newAdmin(server.url)).post(`/vets/v1/${vet.id}/suspend`);
  await vet.post(DELETION);
  await (await comeBack(vet)).delete(DELETION);
  await refused(owner.get(`/vets/v1/${vet.id}`), 404, 'not_found');
});

test('signing in within 30 days offers to undo it; after that the account is gone', async () => {
  const { owner: gone, vet, at } = await newScene(server);
  const { owner: kept } = await newScene(server);
  const visit = await book(gone, vet, { reason: 'Lump' });
  for (const owner of [gone, kept]) await owner.post(DELETION);
  await server.advance(30 * DAY - 1);

  const returned = await comeBack(kept);
  assert.equal(returned.user.deletionRequestedAt, at(0));
  await refused(returned.get('/pets/v1'), 403, 'forbidden');
  await returned.delete(DELETION);
  await server.advance(1);
  assert.deepEqual(await everyItem(returned, '/pets/v1'), [kept.pet]);

  const { user } = await comeBack(gone);
  assert.deepEqual([user.id === gone.user.id, user.role], [false, null]);
  const anonymous = await reread(await comeBack(vet), visit);
  assert.deepEqual([anonymous.ownerId, anonymous.startAt], [null, visit.startAt]);
  assert.doesNotMatch(JSON.stringify(anonymous), /Robin|Biscuit|Lump/);
});

test("an owner's history still opens after their vet is purged", async () => {
  const { owner, vet, at, goTo } = await newScene(server);
  const visit = await bookConfirmed(owner, vet, { startAt: at(1) });
  await goTo(at(2));
  await vet.reauthenticate();
  await vet.post(DELETION);
  await server.advance(30 * DAY);

  const returned = await comeBack(owner);
  const shown = JSON.stringify([
    await everyItem(returned, '/appointments/v1', { scope: 'past' }),
    await everyItem(returned, '/notifications/v1'),
    String(await returned.get(`/appointments/v1/${visit.id}/calendar.ics`)),
  ]);
  assert.match(shown, /Former vet/);
  assert.doesNotMatch(shown, /Okoye|Harbourside|0123"/);
  const { message } = await refused(act(returned, 'cancel', visit), 409, 'cancel_cutoff');
  assert.equal(message, 'Contact the clinic to cancel');
});
