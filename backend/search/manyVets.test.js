// Text that matches many vets takes another way through the tables than text that matches a few.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../rules/time.js';
import { newOwner, newVet } from '../testing/people.js';
import { startTestServer } from '../testing/server.js';

const COPIES = 450;

const server = await startTestServer();

/** Copies of one vet: a tenth at another clinic, a seventh with no hours, the rest on Mondays. */
async function copyVet({ id }) {
  await server.db.run(
    `WITH copies AS (SELECT gen_random_uuid() AS id, n FROM generate_series(1, ${COPIES}) n),
     people AS (
       INSERT INTO users (id, email, role, created_at)
       SELECT id, id || '@example.test', 'vet', $2 FROM copies),
     profiles AS (
       INSERT INTO vets (id, user_id, full_name, clinic_name, city, address, phone, timezone,
         species_treated, license_number, issuing_body, verification, city_key, search_text)
       SELECT c.id, c.id, full_name, clinic, city, address, phone, timezone,
         species_treated, license_number, issuing_body, verification, city_key, lower(clinic)
       FROM vets, copies c,
         LATERAL (SELECT CASE WHEN n % 10 = 0 THEN 'Elm Row' ELSE clinic_name END AS clinic) named
       WHERE vets.id = $1)
     INSERT INTO schedules (vet_id, rules)
     SELECT id, CASE WHEN n % 7 = 0 THEN '[]' ELSE jsonb_build_array(
       jsonb_build_object('weekday', 1, 'startMinute', n % 9 * 60, 'endMinute', 600)) END
     FROM copies`,
    [id, server.now()],
  );
  await server.advance(MINUTE);
}

async function everyCard(owner, filters) {
  const cards = [];
  let cursor = '';
  do {
    const page = await owner.get(
      `/vets/v1?${new URLSearchParams({ ...filters, cursor, limit: 100 })}`,
    );
    cards.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return cards;
}

test('text keeps the order of the search without it, however many vets it matches', async () => {
  const owner = await newOwner(server.url);
  await copyVet(await newVet(server.url));
  assert.equal((await everyCard(owner, { q: 'harbour' })).length, 406);

  for (const filters of [{}, { city: 'Bristol' }, { date: '2027-02-01', species: 'cat' }]) {
    const everyone = await everyCard(owner, filters);
    for (const q of ['Harbour', 'Ha', 'Elm']) {
      const expected = everyone.filter((card) => card.clinicName.includes(q));
      assert.deepEqual(await everyCard(owner, { ...filters, q }), expected);
    }
  }
});
