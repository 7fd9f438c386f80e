// Keeps the free_slots table equal to the slot function, so that search is one index scan.
import { LATEST_BOOKING } from '../../rules/limits.js';
import { DAY, MINUTE } from '../../rules/time.js';
import { loadDiary } from '../availability/diary.js';
import { freeSlotsByDay } from '../availability/slots.js';
import { isoInstant } from '../core/isoText.js';
import { forEachInTurn } from '../core/jobs.js';
import { LAST_NUMBER } from '../core/paging.js';
import { lockVet } from '../vets/profiles.js';
import { speciesBits } from './speciesBits.js';

/** One to two days past the booking window, so the daily extension has a day to finish in. */
export const horizonAt = (now) => (Math.floor(now / DAY) + 2) * DAY + LATEST_BOOKING;

/** The rows that a diary should have at `now`. A slot with none before it points at 1970. */
export function freeSlotRows(diary, now) {
  if (!diary.listed) return [];
  const rows = [];
  let previousAt = 0;
  for (const { date, slots } of freeSlotsByDay(diary, { from: Number(now), to: horizonAt(now) })) {
    let previousThatDayAt = 0;
    for (const { startAt } of slots) {
      rows.push({ startAt, previousAt, previousThatDayAt, localDate: date });
      previousAt = previousThatDayAt = startAt;
    }
  }
  return rows;
}

/** Makes the vet's stored rows that start from `from` to `to` equal `rows`, writing only changes. */
const storeRows = (tx, { vetId, cityKey, speciesTreated }, rows, { from, to }) =>
  tx.queue(
    `WITH gone AS (
       DELETE FROM free_slots
       WHERE vet_id = $1 AND start_at BETWEEN $2 AND $3 AND start_at <> ALL ($4::timestamptz[]))
     INSERT INTO free_slots (start_at, previous_at, previous_that_day_at, local_date,
       vet_id, city_key, species_bits)
     SELECT *, $1::uuid, $8::text, $9::smallint
     FROM unnest($4, $5::timestamptz[], $6::timestamptz[], $7::date[])
     EXCEPT SELECT start_at, previous_at, previous_that_day_at, local_date,
       vet_id, city_key, species_bits
     FROM free_slots WHERE vet_id = $1 AND start_at BETWEEN $2 AND $3
     ON CONFLICT (vet_id, start_at) DO UPDATE SET
       previous_at = excluded.previous_at, previous_that_day_at = excluded.previous_that_day_at,
       local_date = excluded.local_date, city_key = excluded.city_key,
       species_bits = excluded.species_bits`,
    [
      ...[vetId, new Date(from), new Date(to)],
      rows.map((row) => isoInstant(row.startAt)),
      rows.map((row) => isoInstant(row.previousAt)),
      rows.map((row) => isoInstant(row.previousThatDayAt)),
      rows.map((row) => row.localDate),
      cityKey,
      speciesBits(speciesTreated),
    ],
  );

/** Rewrites the vet's rows: all of them, or only those that a change to `span` can affect. */
export function projectFreeSlots(tx, diary, span) {
  const rows = freeSlotRows(diary, tx.now);
  if (span) {
    // The slots that overlap the span, and the one after them, which points back at them.
    const from = span.startAt - diary.slotMinutes * MINUTE + 1;
    const to = rows.find((row) => row.startAt >= span.endAt)?.startAt ?? Number(span.endAt) - 1;
    const affected = rows.filter((row) => row.startAt >= from && row.startAt <= to);
    storeRows(tx, diary, affected, { from, to });
    return;
  }
  storeRows(tx, diary, rows, { from: 0, to: LAST_NUMBER });
  tx.queue(
    `INSERT INTO free_slot_horizons (vet_id, complete_until) VALUES ($1, $2)
     ON CONFLICT (vet_id) DO UPDATE SET complete_until = $2`,
    [diary.vetId, new Date(horizonAt(tx.now))],
  );
}

const VETS_BEHIND = `
  SELECT id FROM vets LEFT JOIN free_slot_horizons ON vet_id = id
  WHERE listed AND (complete_until IS NULL OR complete_until < $1)`;

/** Has work once a day, and at start-up after the server was off. */
export async function extendFreeSlots(context) {
  const horizon = new Date(horizonAt(context.clock.now()));
  await forEachInTurn(context, await context.db.query(VETS_BEHIND, [horizon]), ({ id }) =>
    context.transaction(async (tx) => {
      await lockVet(tx, id);
      // Another process may have got here first.
      if (!(await tx.one(`${VETS_BEHIND} AND id = $2`, [horizon, id]))) return;
      projectFreeSlots(tx, await loadDiary(tx, id, tx.now));
    }),
  );
}
