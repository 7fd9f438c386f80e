import { presentSlot } from '../availability/diary.js';
import { bookingWindow } from '../availability/slots.js';
import { FIRST_ID, LAST_NUMBER, pageOf, readCursor } from '../core/paging.js';
import { fold, wordPatterns } from '../core/searchText.js';

const SLOTS_A_CARD = 3;

// Vets with nothing free sort as though their next slot were at the end of time.
const NEVER = `'${new Date(LAST_NUMBER).toISOString()}'::timestamptz`;

const CARD_COLUMNS = `v.id, v.full_name, v.clinic_name, v.city, v.address, v.species_treated,
  v.timezone, v.photo_id`;

/** The statement for these filters. Its text depends only on which of them are present. */
function statementFor({ cityKey, species, date, words, window, after, limit }) {
  const values = [];
  const param = (value) => `$${values.push(value)}`;
  const all = (...conditions) => conditions.filter(Boolean).join(' AND ');

  const from = param(new Date(window.from));
  const city = cityKey && param(cityKey);
  const cursor = `(${param(new Date(after.startAt))}::timestamptz, ${param(after.vetId)}::uuid)`;
  const count = param(limit + 1);
  const vetMatches = all(
    'v.listed',
    city && `v.city_key = ${city}`,
    species && `${param(species)} = ANY (v.species_treated)`,
    words.length > 0 &&
      `v.search_text LIKE ${param(words[0])} AND v.search_text LIKE ALL (${param(words)})`,
  );
  const bookable = all(
    `f.start_at BETWEEN ${from} AND ${param(new Date(window.to))}`,
    date && `f.local_date = ${param(date)}`,
  );

  const withFreeSlots = `
    SELECT ${CARD_COLUMNS}, f.start_at FROM free_slots f JOIN vets v ON v.id = f.vet_id
    WHERE ${all(vetMatches, bookable, city && `f.city_key = ${city}`)}
      AND f.${date ? 'previous_that_day_at' : 'previous_at'} < ${from}
      AND (f.start_at, f.vet_id) > ${cursor}
    ORDER BY f.start_at, f.vet_id LIMIT ${count}`;

  const withNothingFree = `
    SELECT ${CARD_COLUMNS}, ${NEVER} FROM vets v
    WHERE ${vetMatches} AND (${NEVER}, v.id) > ${cursor}
      AND (SELECT min(start_at) FROM free_slots f WHERE f.vet_id = v.id AND ${bookable}) IS NULL
    ORDER BY v.id LIMIT ${count}`;

  // The second half of the union runs only when the first leaves room on the page.
  const page = date
    ? withFreeSlots
    : `(${withFreeSlots}) UNION ALL (${withNothingFree}) LIMIT ${count}`;

  const text = `
    SELECT page.*, (SELECT slot_minutes FROM schedules WHERE vet_id = page.id),
      (SELECT json_agg(slot ORDER BY "startAt") FROM (
        SELECT date_part('epoch', start_at) * 1000 AS "startAt", utc_offset_minutes AS "utcOffsetMinutes"
        FROM free_slots f WHERE f.vet_id = page.id AND f.start_at >= page.start_at AND ${bookable}
        ORDER BY start_at LIMIT ${SLOTS_A_CARD}) slot) AS slots
    FROM (${page}) page ORDER BY start_at, id`;
  return { text, values };
}

const presentCard = ({ startAt, slots, ...vet }) => ({
  ...vet,
  nextSlots: (slots ?? []).map(presentSlot),
});

/** Listed vets, soonest free slot first. */
export async function searchVets(db, { city, species, date, q, cursor, limit }, now) {
  const [startAt = 0, vetId = FIRST_ID] = readCursor(cursor, 'number', 'id');
  const { text, values } = statementFor({
    cityKey: fold(city ?? ''),
    species,
    date,
    // The first word is the one that the index looks up, so it should be the longest.
    words: wordPatterns(q).sort((a, b) => b.length - a.length),
    window: bookingWindow(now),
    after: { startAt, vetId },
    limit,
  });
  return pageOf(
    await db.query(text, values),
    limit,
    (row) => [row.startAt.getTime(), row.id],
    presentCard,
  );
}
