// Search reads a stored copy of the slot function. Whatever happens, the two must agree.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, dateAt, HOUR, MINUTE } from '../../rules/time.js';
import { book, EVERY_DAY, hoursOn, newAdmin, newOwner, newVet } from '../testing/people.js';
import { startTestServer } from '../testing/server.js';
import { act, everyItem, outcomeOf } from '../testing/visits.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const STEPS = Number(process.env.PROPERTY_RUNS ?? 120);

// The first windows hold the spring clock changes of America and Europe.
const server = await startTestServer({ now: '2027-03-08T07:00:00Z' });

const ZONES = ['Europe/London', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati'];
const CITIES = ['Bristol', 'Leeds'];
const SPECIES = ['dog', 'cat'];
const WORDS = ['dental', 'surgery'];

// Few slots a day, so that bookings empty whole days and whole diaries.
const WEEKS = [
  hoursOn(EVERY_DAY, 9, 10),
  hoursOn([1], 9, 10),
  hoursOn([0, 6], 0, 4),
  [...hoursOn(EVERY_DAY, 23, 24), ...hoursOn(EVERY_DAY, 0, 1)],
  hoursOn([2, 3, 4], 8.25, 11),
  [],
];

const pick = (options, number) => options[number % options.length];

const profileOf = (number) => ({
  city: pick(CITIES, number),
  speciesTreated: pick([['dog'], ['cat'], SPECIES], number >> 1),
  services: [pick(WORDS, number >> 2)],
  timezone: pick(ZONES, number >> 3),
});

const owner = await newOwner(server.url);
const admin = await newAdmin(server.url);
const vets = [];
for (const [index, rules] of WEEKS.entries()) {
  vets.push(await newVet(server.url, { ...profileOf(index * 5), availability: { rules } }));
}

const upcomingOf = (vet) => everyItem(vet, '/appointments/v1', { scope: 'upcoming' });
const dayAhead = (days) => dateAt(server.now().getTime() + days * DAY);

async function bookWith(vet, number, details) {
  const { days } = await owner.get(`/availability/v1/${vet.id}/slots`);
  const slots = days.flatMap((day) => day.slots);
  // Mostly the soonest, which search shows, and sometimes the last in the window.
  const slot = slots.at(pick([0, 0, 0, 1, 2, -1], number));
  return slot && book(owner, vet, { startAt: slot.startAt, ...details });
}

async function onVisit(vet, number, step) {
  const visit = pick(await upcomingOf(vet), number);
  return visit && step(visit);
}

async function advance(milliseconds) {
  await server.advance(milliseconds);
  await Promise.all([owner, admin, ...vets].map((person) => person.reauthenticate()));
}

const CHANGES = {
  request: bookWith,
  async fill(vet, number) {
    for (let count = 0; count < 3; count++) {
      const visit = await bookWith(vet, number * count);
      if (visit) await act(vet, 'confirm', visit);
    }
  },
  confirm: (vet, number) => onVisit(vet, number, (visit) => act(vet, 'confirm', visit)),
  release: (vet, number) =>
    onVisit(vet, number, (visit) =>
      act(vet, visit.status === 'confirmed' ? 'cancel' : 'decline', visit, { reason: 'Away' }),
    ),
  move: (vet, number) =>
    onVisit(vet, number, ({ id }) => bookWith(vet, number >> 2, { replacesId: id })),
  setHours: (vet, number) =>
    vet.put('/availability/v1/me', {
      slotMinutes: pick([15, 30, 60], number >> 3),
      rules: pick(WEEKS, number),
      blockedDates: [dayAhead(number % 4), dayAhead(number % 17)],
      timeOff: [{ date: dayAhead(number % 3), startMinute: 545, endMinute: 550 }],
    }),
  editProfile: (vet, number) => vet.patch('/vets/v1/me', profileOf(number)),
  async relist(vet, number) {
    const { verification } = await vet.get('/vets/v1/me');
    if (verification === 'verified' && number % 3 === 0) {
      return vet.patch('/vets/v1/me', { licenseNumber: `SAMPLE-${number}` });
    }
    const verdict = { verified: 'suspend', suspended: 'reinstate', pending: 'approve' };
    return admin.post(`/vets/v1/${vet.id}/${verdict[verification]}`);
  },
  wait: (_vet, number) => advance(pick([1, 15 * MINUTE, HOUR, 7 * HOUR, DAY], number)),
  async waitUntilSlotIsLastMinute(vet, number) {
    const { days } = await owner.get(`/availability/v1/${vet.id}/slots`);
    const next = days.flatMap((day) => day.slots)[0];
    if (next) await advance(Date.parse(next.startAt) - HOUR - server.now() + (number % 2));
  },
  waitLong: (_vet, number) => advance(pick([2, 3, 21], number) * DAY),
};

/** Each listed vet's profile and slots, from the routes that compute them afresh. */
async function listedVets() {
  const listed = [];
  for (const { id } of vets) {
    const { status, body } = await owner.attempt('GET', `/vets/v1/${id}`);
    if (status === 200) {
      listed.push({ ...body, ...(await owner.get(`/availability/v1/${id}/slots`)) });
    }
  }
  return listed;
}

function naiveSearch(listed, { city, species, q, date }) {
  const rank = ({ id, nextSlots }) => `${nextSlots[0]?.startAt ?? '9999'} ${id}`;
  return listed
    .filter((vet) => !city || vet.city === city)
    .filter((vet) => !species || vet.speciesTreated.includes(species))
    .filter((vet) => !q || vet.services.includes(q))
    .map(({ id, days }) => ({
      id,
      nextSlots: days.flatMap((day) => (!date || day.date === date ? day.slots : [])).slice(0, 3),
    }))
    .filter((card) => !date || card.nextSlots.length > 0)
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}

async function checkTable(listed, story) {
  const now = server.now().getTime();
  const stored = await server.db.query(
    `SELECT vet_id, start_at, local_date FROM free_slots
     WHERE start_at BETWEEN $1 AND $2`,
    [new Date(now + HOUR), new Date(now + 14 * DAY)],
  );
  const computed = listed.flatMap(({ id, days }) =>
    days.flatMap(({ date, slots }) => slots.map((slot) => [id, slot.startAt, date].join())),
  );
  const rows = stored.map((row) => [row.vetId, row.startAt.toISOString(), row.localDate].join());
  assert.deepEqual(rows.sort(), computed.sort(), story);
}

async function checkSearch(listed, number, story) {
  const some = {
    ...(number & 1 && { city: pick(CITIES, number >> 4) }),
    ...(number & 2 && { species: pick(SPECIES, number >> 5) }),
    ...(number & 4 && { q: pick(WORDS, number >> 6) }),
  };
  const date = dayAhead(pick([-1, 0, 0, 1, 1, 2, 7, 13, 14, 15], number >> 3));
  for (const filters of [{}, some, { date }, { ...some, date }]) {
    const cards = await everyItem(owner, '/vets/v1', { ...filters, limit: 1 + (number % 5) });
    assert.deepEqual(
      cards.map(({ id, nextSlots }) => ({ id, nextSlots })),
      naiveSearch(listed, filters),
      `${story}, searching ${JSON.stringify(filters)}`,
    );
  }
}

test('the stored slots and every search equal the slot function after each change', async () => {
  const steps = fc.sample(
    fc.record({
      name: fc.constantFrom(...Object.keys(CHANGES), 'fill', 'fill', 'request', 'release', 'move'),
      vet: fc.constantFrom(...vets),
      number: fc.nat(9999),
    }),
    { seed: SEED, numRuns: STEPS, unbiased: true },
  );
  const taken = new Set();
  for (const [index, { name, vet, number }] of steps.entries()) {
    const story = `after step ${index} (${name})`;
    const outcome = await outcomeOf(CHANGES[name](vet, number));
    assert.match(outcome, /^(ok|not_found|wrong_status|open_request_limit|cancel_cutoff)$/, story);
    if (outcome === 'ok') taken.add(name);
    const listed = await listedVets();
    await checkTable(listed, story);
    await checkSearch(listed, number, story);
  }
  assert.deepEqual([...taken].sort(), Object.keys(CHANGES).sort());
});
