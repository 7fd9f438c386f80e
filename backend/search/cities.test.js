import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newAdmin, newOwner, newVet } from '../testing/people.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();

test('suggestions follow vets as they are listed, move and are suspended', async () => {
  const owner = await newOwner(server.url);
  const suggested = async () =>
    (await owner.get('/vets/v1/cities?q=or')).items.map(({ city }) => city);
  const cities = ['Oran', 'Orléans', 'Orléans', 'orleans'];
  const [inOran, ...inOrleans] = await Promise.all(
    cities.map((city) => newVet(server.url, { city })),
  );
  assert.deepEqual(await suggested(), ['Orléans', 'Oran']);

  await inOran.patch('/vets/v1/me', { city: 'West Orange' });
  assert.deepEqual(await suggested(), ['Orléans', 'West Orange']);

  const admin = await newAdmin(server.url);
  await Promise.all(inOrleans.map(({ id }) => admin.post(`/vets/v1/${id}/suspend`)));
  assert.deepEqual(await suggested(), ['West Orange']);
});
