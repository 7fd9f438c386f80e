import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { NOT_A_DIAGNOSIS, SEE_A_VET } from '../../rules/assistant.js';
import { DAY, dateAt } from '../../rules/time.js';
import { refused } from '../testing/client.js';
import { newAdmin, newOwner, newVet } from '../testing/people.js';
import { startTestServer } from '../testing/server.js';
import { ask as askDirectly } from './ask.js';
import { careAnswers } from './careAnswers.js';

const server = await startTestServer({ logLevel: 'silent' });
const PATH = '/assistant/v1/messages';
const LILY = 'my cat ate a lily, poison?';
const ask = (owner, text, petId = owner.pet.id) => owner.post(PATH, { text, petId });

test('a reply ends with the note, and joins its question in the asker’s history only', async () => {
  const [owner, other] = await Promise.all([newOwner(server.url), newOwner(server.url)]);
  const { status, body: reply } = await owner.attempt('POST', PATH, { text: ' Trim nails? ' });
  assert.deepEqual([status, reply.role, reply.emergency], [201, 'model', null]);
  assert.ok(reply.text.startsWith('Trimming nails') && reply.text.endsWith(NOT_A_DIAGNOSIS));

  const newest = await owner.get(`${PATH}?limit=1`);
  const older = await owner.get(`${PATH}?cursor=${newest.nextCursor}`);
  assert.deepEqual([newest.items, newest.questionsLeft], [[reply], 29]);
  assert.deepEqual(
    older.items.map(({ role, text }) => [role, text]),
    [['user', 'Trim nails?']],
  );
  assert.deepEqual((await other.get(PATH)).items, []);
});

test('the prompt carries species, breed, age and conditions, and no name', async (t) => {
  const answer = t.mock.method(careAnswers, 'answer');
  const details = { species: 'cat', breed: 'Manx', conditions: ['diabetes'] };
  const owner = await newOwner(server.url, { pet: { ...details, birthDate: '2022-07-01' } });
  assert.match((await ask(owner, 'Treats?')).text, /lists diabetes, so check with your vet/);
  assert.deepEqual(answer.mock.calls[0].arguments[0], {
    question: 'Treats?',
    isEmergency: false,
    pet: { ...details, ageYears: 4.5 },
  });
});

test('an emergency opens with the vet line and links an article while that is published', async () => {
  const [owner, admin] = await Promise.all([newOwner(server.url), newAdmin(server.url)]);
  const { text, emergency } = await ask(owner, 'spilled boiling water on him');
  assert.ok(text.startsWith(SEE_A_VET) && text.endsWith(NOT_A_DIAGNOSIS));
  const article = `/guide/v1/${emergency.guideArticleId}`;
  assert.equal((await owner.get(article)).topic, 'burns');

  const linked = async () => (await owner.get(PATH)).items[0].emergency;
  await admin.patch(article, { topic: 'scalds' });
  assert.deepEqual(await linked(), emergency);
  await admin.patch(article, { published: false });
  assert.deepEqual(await linked(), { guideArticleId: null, text: SEE_A_VET });
});

test('questions are an owner’s, about their own pet, of 1 to 1,000 characters', async () => {
  const [owner, other] = await Promise.all([newOwner(server.url), newOwner(server.url)]);
  await refused((await newVet(server.url)).post(PATH, { text: 'Fleas?' }), 403, 'forbidden');
  await refused(ask(owner, 'Fleas?', other.pet.id), 404, 'not_found');
  await refused(ask(owner, 'Fleas?', 'no-id'), 404, 'not_found');
  await refused(ask(owner, ' '), 400, 'invalid');
  await refused(ask(owner, 'a'.repeat(1001)), 400, 'invalid');
  await ask(owner, '🐶'.repeat(1000));
  assert.equal((await owner.get(PATH)).questionsLeft, 29);
});

test('40 questions at once get 30 answers; the limit keeps the opening and ends at midnight UTC', async (t) => {
  t.mock.method(careAnswers, 'answer', () => sleep(50, 'A slow answer.'));
  const owner = await newOwner(server.url);
  const tries = await Promise.all(
    Array.from({ length: 40 }, () => owner.attempt('POST', PATH, { text: LILY })),
  );
  const count = (status) => tries.filter((one) => one.status === status).length;
  assert.deepEqual([count(201), count(429)], [30, 10]);
  assert.ok(tries.every(({ body }) => body.emergency.guideArticleId));

  const midnight = Date.parse(dateAt(server.now())) + DAY;
  await server.setClock(midnight - 1);
  assert.equal((await refused(ask(owner, 'Fleas?'), 429, 'daily_limit')).emergency, null);
  await server.setClock(midnight);
  await ask(owner, 'Fleas?');
  assert.equal((await owner.get(PATH)).questionsLeft, 29);
});

test('a failing component gives 503 with the opening, and costs no question', async (t) => {
  t.mock.method(careAnswers, 'answer', () => Promise.reject(new Error('out of order')));
  const owner = await newOwner(server.url);
  const { emergency } = await refused(ask(owner, LILY), 503, 'unavailable');
  assert.equal((await owner.get(`/guide/v1/${emergency.guideArticleId}`)).topic, 'poisoning');
  assert.deepEqual(await owner.get(PATH), { items: [], nextCursor: null, questionsLeft: 30 });
});

test('a component that never answers is given up on', async () => {
  const owner = await newOwner(server.url);
  const answerer = { answer: () => new Promise(() => {}) };
  await assert.rejects(
    askDirectly({ ...server.context, answerer, patience: 20 }, owner.user, { text: LILY }),
    { code: 'unavailable' },
  );
});

test('the purge of an account takes its messages', async () => {
  const owner = await newOwner(server.url);
  await ask(owner, 'Fleas?');
  await owner.post('/users/v1/me/deletion');
  const kept = () =>
    server.db.query('SELECT id FROM assistant_messages WHERE user_id = $1', [owner.user.id]);
  assert.equal((await kept()).length, 2);
  await server.advance(30 * DAY);
  assert.deepEqual(await kept(), []);
});
