import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { vetApplicationSchema } from '../../rules/vets.js';
import { clientOf } from '../testing/client.js';
import { book, signIn } from '../testing/people.js';
import { startDemo } from './demo.js';
import { SAMPLE_VETS } from './sampleData.js';

test('every sample vet would pass the onboarding form', () => {
  for (const { application } of SAMPLE_VETS) {
    const typed = { ...application, licenseDocId: 'photo' };
    assert.deepEqual(vetApplicationSchema.validateSync(typed), typed);
  }
});

test('the demo offers three accounts and 30 vets, and keeps a booking over a restart', async (t) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'demo-'));
  let demo = await startDemo({ dataDir, webRoot: null });
  t.after(() => demo.close().then(() => rm(dataDir, { recursive: true })));

  const { hint } = await clientOf(demo.url).get('/auth/v1/options');
  const people = await Promise.all(hint.accounts.map(({ email }) => signIn(demo.url, email)));
  assert.deepEqual(
    people.map(({ user }) => user.role),
    ['owner', 'vet', 'admin'],
  );

  const [owner] = people;
  const { items: vets } = await owner.get('/vets/v1?limit=100');
  assert.equal(vets.length, 30);
  assert.equal(new Set(vets.map((vet) => vet.timezone)).size, 5);
  [owner.pet] = (await owner.get('/pets/v1')).items;
  const visit = await book(owner, vets.at(-1), { startAt: vets.at(-1).nextSlots[2].startAt });

  await demo.close();
  demo = await startDemo({ dataDir, webRoot: null });
  owner.url = demo.url;
  assert.equal((await owner.get(`/appointments/v1/${visit.id}`)).status, 'requested');
  assert.equal((await owner.get('/vets/v1?limit=100')).items.length, 30);
});
