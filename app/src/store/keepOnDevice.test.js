import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { api } from '../api/api';
import { fakeServer, NO_CONNECTION, page } from '../testing/fakeServer';
import { OWNER, VET } from '../testing/render';
import '../api/offlineCopy';
import { createStore } from './createStore';
import { keepOnDevice } from './keepOnDevice';
import { selectSession, signedIn, signedOut } from './session';
import { readSignIn, writeSignIn } from './tokenStorage';

const BISCUIT = { id: 'biscuit', name: 'Biscuit' };
const VISITS = [
  { id: 'first', petId: 'biscuit', status: 'confirmed' },
  { id: 'second', petId: 'miso', status: 'requested' },
];

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({ read: build.query({ query: (request) => request }) }),
});
const kept = async () => (await AsyncStorage.getItem('persist:offlineCopy')) ?? '';

async function coldStart() {
  const store = createStore();
  await keepOnDevice(store);
  return store;
}

async function signInAndCopy(store, user) {
  fakeServer({ 'GET /pets/v1': page([BISCUIT]), 'GET /appointments/v1': page(VISITS) });
  store.dispatch(signedIn({ token: 'secret-token', user }));
  for (const name of ['pets', 'upcoming'])
    await store.dispatch(endpoints.copyList.initiate({ userId: user.id, name }));
  await waitFor(async () =>
    expect(await kept()).toContain(user.role === 'owner' ? 'second' : user.id),
  );
}

async function readOffline(store, url, params) {
  fakeServer({ [`GET ${url}`]: NO_CONNECTION });
  const { data, error } = await store.dispatch(endpoints.read.initiate({ url, params }));
  return data ?? error.code;
}

afterEach(async () => {
  await Promise.all([AsyncStorage.clear(), writeSignIn(null)]);
});

test("after a cold start without a connection, an owner's pets and visits can be read", async () => {
  await signInAndCopy(await coldStart(), OWNER);
  const store = await coldStart();

  expect(selectSession(store.getState())).toMatchObject({ token: 'secret-token', user: OWNER });
  expect(await readOffline(store, '/pets/v1/biscuit')).toEqual(BISCUIT);
  expect(await readOffline(store, '/appointments/v1/second')).toEqual(VISITS[1]);
  expect(
    await readOffline(store, '/appointments/v1', { scope: 'upcoming', petId: 'biscuit' }),
  ).toEqual(page([VISITS[0]]));
  expect(await readOffline(store, '/appointments/v1/first/calendar.ics')).toBe('offline');
  expect(await kept()).not.toContain('secret-token');
});

test('signing out leaves nothing on the device', async () => {
  const store = await coldStart();
  await signInAndCopy(store, OWNER);
  store.dispatch(signedOut());

  await waitFor(async () => expect(await kept()).not.toMatch(/Biscuit|example\.test/));
  expect(await readSignIn()).toBeNull();
});

test("one person's copy is never shown to another", async () => {
  await signInAndCopy(await coldStart(), OWNER);
  await writeSignIn({ token: 'other-token', userId: 'someone-else' });
  const store = await coldStart();

  expect(selectSession(store.getState()).user).toBeNull();
  expect(await readOffline(store, '/pets/v1')).toBe('offline');
});

test("a vet's device keeps no patient records", async () => {
  const store = await coldStart();
  await signInAndCopy(store, VET);

  expect(await kept()).not.toMatch(/biscuit/i);
  expect(await readOffline(store, '/pets/v1/biscuit')).toBe('offline');
});
