// Random bookings, actions, moves and clock moves, taken by the server and by a model of the rules.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, MINUTE } from '../../rules/time.js';
import { book, freeStarts, newAdmin, newOwner } from '../testing/people.js';
import { startTestServer } from '../testing/server.js';
import { act, everyItem, newAllHoursVet, outcomeOf } from '../testing/visits.js';
import { VisitModel } from './testing/visitModel.js';

const server = await startTestServer();

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUNS = Number(process.env.PROPERTY_RUNS ?? 8);

const ACTIONS = ['confirm', 'decline', 'cancel', 'complete', 'no-show'];
const WAITS = [0, 1, 30 * MINUTE, HOUR - 1, HOUR, HOUR, 2 * HOUR, 5 * HOUR];

const seen = new Set();

const pick = (options, number) => options[number % options.length];
const isOpen = ({ status }) => ['requested', 'confirmed'].includes(status);

/** Mostly a visit that is still open, where the rules are. */
const someVisit = ({ model }, number) =>
  (number % 5 > 0 && pick(model.visits.filter(isOpen), number >> 2)) || pick(model.visits, number);

async function request({ model, vet }, owner, number, replaced) {
  const hoursAhead = pick([0, 1, 2, 3, 3, 4, 4, 5, 6, 7, 26, 336, 337], number >> 4);
  const startAt = (Math.floor(model.now / HOUR) + hoursAhead) * HOUR;
  const expected = model.book(owner, startAt, replaced);
  const call = book(owner, vet, { startAt: new Date(startAt), replacesId: replaced?.id });
  const outcome = await outcomeOf(call);
  assert.equal(outcome, expected.status ? 'ok' : expected);
  if (expected.status) expected.id = (await call).id;
  return outcome;
}

async function take(world, actor, action, number) {
  const visit = someVisit(world, number);
  if (!visit) return;
  const party = actor === 'vet' ? world.vet : visit.owner;
  const outcome = await outcomeOf(act(party, action, visit, { reason: 'Away' }));
  assert.equal(outcome, world.model.act(actor, action, visit), `${actor}'s ${action}`);
  return outcome;
}

const STEPS = {
  book: (world, number) => request(world, pick(world.owners, number), number),
  move(world, number) {
    const visit = someVisit(world, number);
    return visit && request(world, visit.owner, number >> 1, visit);
  },
  confirm: (world, number) => take(world, 'vet', 'confirm', number),
  cancel: (world, number) => take(world, 'owner', 'cancel', number),
  anyAction: (world, number) =>
    take(world, number % 7 ? 'vet' : 'owner', pick(ACTIONS, number >> 5), number),
  async wait({ model, owners }, number) {
    model.setClock(model.now + pick(WAITS, number));
    await server.setClock(model.now);
    await Promise.all(owners.map((owner) => owner.reauthenticate()));
  },
  async relist({ model, vet }, number) {
    model.listed = number % 4 > 0;
    const admin = await newAdmin(server.url);
    await admin.post(`/vets/v1/${vet.id}/${model.listed ? 'reinstate' : 'suspend'}`);
  },
};

async function compareView(model, person, actor) {
  const isTheirs = (visit) => actor === 'vet' || visit.owner === person;
  const shown = [
    ...(await everyItem(person, '/appointments/v1', { scope: 'upcoming' })),
    ...(await everyItem(person, '/appointments/v1', { scope: 'past' })),
  ];
  const line = ({ id, status }, actions) => [id, status, ...actions.toSorted()].join(' ');
  assert.deepEqual(
    shown.map((visit) => line(visit, visit.actions)).sort(),
    model.visits
      .filter(isTheirs)
      .map((visit) => line(visit, model.actionsOf(actor, visit)))
      .sort(),
  );
  const heldStarts = shown.filter(isOpen).map((visit) => visit.startAt);
  assert.equal(new Set(heldStarts).size, heldStarts.length, 'two visits overlap');

  const notices = (await everyItem(person, '/notifications/v1')).filter((notice) => notice.visit);
  assert.deepEqual(
    notices.map(({ kind, targetId }) => `${targetId} ${kind}`).sort(),
    model.notices
      .filter(([to]) => to === (actor === 'vet' ? 'vet' : person))
      .map(([, kind, visit]) => `${visit.id} ${kind}`)
      .sort(),
  );
  for (const { kind } of notices) seen.add(kind);
}

async function compareSlots({ model, vet }) {
  const held = model.visits.filter(isOpen).map((visit) => visit.startAt);
  const expected = [];
  for (let at = Math.ceil(model.now / HOUR + 1) * HOUR; at <= model.now + 336 * HOUR; at += HOUR) {
    if (!held.includes(at)) expected.push(new Date(at).toISOString());
  }
  assert.deepEqual(await freeStarts(vet, vet), expected);
}

async function newWorld() {
  await server.setClock(Math.ceil(server.now() / HOUR) * HOUR);
  const owners = [await newOwner(server.url), await newOwner(server.url)];
  owners[0].user = await owners[0].patch('/users/v1/me', { reminderLeadHours: 2 });
  const vet = await newAllHoursVet(server.url);
  return { owners, vet, model: new VisitModel(server.now().getTime()) };
}

test('no overlap, no illegal transition, and no missing or doubled notice', async () => {
  const names = [...Object.keys(STEPS), 'book', 'book', 'move', 'confirm', 'anyAction', 'wait'];
  const stories = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(99_999)), {
    minLength: 50,
    maxLength: 60,
  });
  const property = fc.asyncProperty(stories, async (story) => {
    const world = await newWorld();
    for (const [name, number] of story) {
      seen.add(`${name}: ${await STEPS[name](world, number)}`);
      await compareView(world.model, world.vet, 'vet');
      await compareView(world.model, pick(world.owners, number), 'owner');
    }
    for (const owner of world.owners) await compareView(world.model, owner, 'owner');
    if (world.model.listed) await compareSlots(world);
  });
  await fc.assert(property, { seed: SEED, numRuns: RUNS, unbiased: true, endOnFailure: true });

  const worthReaching = [
    ...['completed', 'no_show', 'declined', 'reminder', 'unconfirmed'],
    ...['book: slot_taken', 'book: open_request_limit', 'move: ok', 'cancel: cancel_cutoff'],
  ];
  assert.deepEqual(
    worthReaching.filter((each) => !seen.has(each)),
    [],
  );
});
