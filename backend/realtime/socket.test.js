import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '../../rules/time.js';
import { refused } from '../testing/client.js';
import { book, newAdmin, newOwner, signIn } from '../testing/people.js';
import { startTestServer } from '../testing/server.js';
import { connect, openSocket } from '../testing/socket.js';
import { act, ALL_HOURS, newScene } from '../testing/visits.js';

const SIGN_IN_ENDED = 4401;

const server = await startTestServer();
// Opened first, so that its five seconds pass while the other tests run.
const silent = await openSocket(server.url);

const bell = await newScene(server);

/** Events arrive in order, so once a later one has come, any earlier one would have too. */
async function framesSoFar(socket) {
  socket.send({ type: 'watch', targetId: bell.vet.id });
  await socket.settle();
  await bell.vet.put('/availability/v1/me', ALL_HOURS);
  await socket.next('slots_changed', bell.vet.id);
  socket.send({ type: 'unwatch', targetId: bell.vet.id });
  await socket.settle();
  return socket.frames.splice(0).sort((a, b) => a.type.localeCompare(b.type));
}

test('both parties hear of a visit, the other one gets a notice, and a watcher only the slots', async () => {
  const { owner, vet } = await newScene(server);
  const ofOwner = await connect(owner);
  const ofVet = await connect(vet);
  const ofWatcher = await connect(await newOwner(server.url), vet);
  const newestNotice = async (person) => ({
    type: 'notice',
    targetId: (await person.get('/notifications/v1')).items[0].id,
  });

  const visit = await book(owner, vet);
  const changed = { type: 'appointment_changed', targetId: visit.id };
  assert.deepEqual(await framesSoFar(ofOwner), [changed]);
  assert.deepEqual(await framesSoFar(ofVet), [changed, await newestNotice(vet)]);
  assert.deepEqual(await framesSoFar(ofWatcher), [{ type: 'slots_changed', targetId: vet.id }]);

  await act(vet, 'confirm', visit);
  assert.deepEqual(await framesSoFar(ofOwner), [changed, await newestNotice(owner)]);
  assert.deepEqual(await framesSoFar(ofWatcher), []);
});

test('a watcher hears of every change to the slots, until they unwatch', async () => {
  const { owner, vet, at } = await newScene(server);
  const admin = await newAdmin(server.url);
  const visit = await book(owner, vet, { startAt: at(5) });
  const socket = await connect(await newOwner(server.url), vet);
  for (const change of [
    () => act(owner, 'cancel', visit),
    () => vet.put('/availability/v1/me', { ...ALL_HOURS, slotMinutes: 30 }),
    () => vet.patch('/vets/v1/me', { timezone: 'Asia/Tokyo' }),
    () => admin.post(`/vets/v1/${vet.id}/suspend`),
    () => admin.post(`/vets/v1/${vet.id}/reinstate`),
  ]) {
    await change();
    await socket.next('slots_changed', vet.id);
  }
  socket.send({ type: 'unwatch', targetId: vet.id });
  await socket.settle();
  await book(owner, vet);
  assert.deepEqual(await framesSoFar(socket), []);
});

test('a change that is rolled back is announced to nobody', async () => {
  const { owner, vet, at } = await newScene(server);
  const visit = await book(owner, vet, { startAt: at(5) });
  const socket = await connect(vet, vet);
  const move = book(owner, vet, { startAt: at(0), replacesId: visit.id });
  await refused(move, 409, 'slot_unavailable');
  assert.deepEqual(await framesSoFar(socket), []);
});

test("watching a visit's or a person's id overhears nothing, and odd frames are ignored", async () => {
  const { owner, vet } = await newScene(server);
  const visit = await book(owner, vet);
  const socket = await connect(await newOwner(server.url), visit, owner.user, vet.user);
  for (const frame of ['', 'null', '[', '7', { type: 'watch' }, { type: 'watch', targetId: {} }]) {
    socket.send(frame);
  }
  await act(vet, 'confirm', visit);
  assert.deepEqual(await framesSoFar(socket), []);
});

test('beyond 100 watches, the oldest is dropped', async () => {
  const { owner, vet } = await newScene(server);
  const others = Array.from({ length: 100 }, () => ({ id: randomUUID() }));
  const socket = await connect(await newOwner(server.url), vet, ...others);
  await book(owner, vet);
  assert.deepEqual(await framesSoFar(socket), []);
});

test('a first frame without a good token closes the socket', async () => {
  for (const frame of [{ type: 'auth', token: 'wrong' }, { type: 'auth' }, { type: 'ping' }, '{']) {
    const socket = await openSocket(server.url);
    socket.send(frame);
    assert.deepEqual([await socket.closed, socket.frames], [SIGN_IN_ENDED, []]);
  }
});

test('a socket outlives re-authentication, and closes when its own sign-in ends', async () => {
  const phone = await newOwner(server.url);
  const tablet = await signIn(server.url, phone.user.email);
  const [onPhone, onTablet] = [await connect(phone), await connect(tablet)];
  await phone.reauthenticate();
  await phone.get('/users/v1/me');
  assert.deepEqual(await framesSoFar(onPhone), []);
  await phone.post('/auth/v1/sign-out');
  assert.equal(await onPhone.closed, SIGN_IN_ENDED);
  await onTablet.settle();
  await tablet.post('/users/v1/me/deletion');
  assert.equal(await onTablet.closed, SIGN_IN_ENDED);

  const idle = await connect(await newOwner(server.url));
  await server.advance(30 * DAY);
  assert.equal(await idle.closed, SIGN_IN_ENDED);
});

test('a socket closes when its account is purged', async () => {
  const owner = await newOwner(server.url);
  await owner.post('/users/v1/me/deletion');
  await server.advance(29 * DAY);
  const socket = await connect(await signIn(server.url, owner.user.email));
  await server.advance(DAY);
  assert.equal(
    await Promise.race([socket.closed, sleep(5000, 'open', { ref: false })]),
    SIGN_IN_ENDED,
  );
});

test('a socket that never signs in is closed', async () => {
  assert.deepEqual([await silent.closed, silent.frames], [SIGN_IN_ENDED, []]);
});
