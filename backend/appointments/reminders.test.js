import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, bookConfirmed } from '../testing/people.js';
import { startTestServer } from '../testing/server.js';
import { act, newScene, noticesOf, reread } from '../testing/visits.js';

const server = await startTestServer();

const countOf = async (kind, person, visit) =>
  (await noticesOf(person, visit)).filter((each) => each === kind).length;

for (const reminderLeadHours of [1, 2, 24]) {
  test(`exactly one reminder comes ${reminderLeadHours} h before the visit`, async () => {
    const { owner, vet, at, goTo } = await newScene(server);
    await owner.patch('/users/v1/me', { reminderLeadHours });
    const visit = await bookConfirmed(owner, vet, { startAt: at(reminderLeadHours + 1) });
    await goTo(at(1), -1);
    assert.equal(await countOf('reminder', owner, visit), 0);
    await goTo(at(1));
    assert.equal((await reread(owner, visit)).reminderSentAt, at(1));
    await owner.patch('/users/v1/me', { reminderLeadHours: 1 });
    await goTo(visit.startAt, -1);
    assert.equal(await countOf('reminder', owner, visit), 1);
    assert.equal(await countOf('reminder', vet, visit), 0);
  });
}

test('a late reminder goes at the next run, but never after the start or a cancellation', async () => {
  const { owner, vet, at, goTo } = await newScene(server);
  const started = await bookConfirmed(owner, vet, { startAt: at(3) });
  const due = await bookConfirmed(owner, vet, { startAt: at(4) });
  const cancelled = await act(vet, 'cancel', await bookConfirmed(owner, vet, { startAt: at(5) }));
  const requested = await book(owner, vet, { startAt: at(6) });
  await goTo(at(3));
  const counts = [started, due, cancelled, requested].map((v) => countOf('reminder', owner, v));
  assert.deepEqual(await Promise.all(counts), [0, 1, 0, 0]);
});

test('a request still open 2 hours before its start gives both parties one notice', async () => {
  const { owner, vet, at, goTo } = await newScene(server);
  const madeLate = await book(owner, vet, { startAt: at(2) });
  const open = await book(owner, vet, { startAt: at(3) });
  const answered = await bookConfirmed(owner, vet, { startAt: at(4) });
  const counts = (visit) => Promise.all([owner, vet].map((p) => countOf('unconfirmed', p, visit)));
  await goTo(at(1), -1);
  assert.deepEqual(await counts(open), [0, 0]);
  await goTo(at(1));
  assert.deepEqual(await counts(open), [1, 1]);
  await goTo(at(2.5));
  assert.deepEqual(
    (await Promise.all([open, madeLate, answered].map(counts))).flat(),
    [1, 1, 0, 0, 0, 0],
  );
});
