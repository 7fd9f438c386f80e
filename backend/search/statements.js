// The SQL of a search. Its text depends only on which filters are present, so it is prepared once.
// Each join is written as a LATERAL subquery with a LIMIT, which leaves the planner one order.
import { LAST_NUMBER } from '../core/paging.js';
import { speciesBits } from './speciesBits.js';

const SLOTS_A_CARD = 3;

// Vets with nothing free sort as though their next slot were at the end of time.
const NEVER = `'${new Date(LAST_NUMBER).toISOString()}'::timestamptz`;

const CARD = `v.id, v.full_name AS "fullName", v.clinic_name AS "clinicName", v.city, v.address,
  v.species_treated AS "speciesTreated", v.timezone, v.photo_id AS "photoId"`;

const all = (...conditions) => conditions.filter(Boolean).join(' AND ');

/** `write` gets `param`, which binds a value and gives its placeholder. */
function statement(write) {
  const values = [];
  return [write((value) => `$${values.push(value)}`), values];
}

const vetMatches = (param, { cityKey, species, words }) =>
  all(
    'v.listed',
    cityKey && `v.city_key = ${param(cityKey)}`,
    species && `${param(species)} = ANY (v.species_treated)`,
    words.length > 0 && `v.search_text LIKE ALL (${param(words)})`,
  );

/** The ids of up to `limit` matching vets, found through the index on `indexedWord` if given. */
export const candidatesStatement = (filters, indexedWord, limit) =>
  statement(
    (param) => `
      SELECT to_json(ARRAY(
        SELECT id FROM vets v
        WHERE ${all(indexedWord && `search_text LIKE ${param(indexedWord)}`, vetMatches(param, filters))}
        LIMIT ${limit})) AS ids`,
  );

/** Reads free slots in order of time, keeps each vet's first, and stops when the page is full. */
function byScanningSlots(param, filters, { from, inRange, bookable, cursor, count }) {
  const { cityKey, species, date } = filters;
  // Without the city, so that a vet is fetched by primary key.
  const matches = vetMatches(param, { ...filters, cityKey: null });
  const city = cityKey && param(cityKey);
  const treats = species && `f.species_bits & ${param(speciesBits([species]))} <> 0`;
  const withFreeSlots = `
    SELECT v.*, f.start_at FROM free_slots f,
      LATERAL (SELECT ${CARD} FROM vets v WHERE v.id = f.vet_id AND ${matches} LIMIT 1) v
    WHERE ${all(inRange, city && `f.city_key = ${city}`, treats)}
      AND f.${date ? 'previous_that_day_at' : 'previous_at'} < ${from}
      AND (f.start_at, f.vet_id) > ${cursor}
    ORDER BY f.start_at, f.vet_id LIMIT ${count}`;
  if (date) return withFreeSlots;

  const withNothingFree = `
    SELECT ${CARD}, ${NEVER} FROM vets v
    WHERE ${all(matches, city && `v.city_key = ${city}`)} AND (${NEVER}, v.id) > ${cursor}
      AND (${firstSlotOf('v.id', bookable)}) IS NULL
    ORDER BY v.id LIMIT ${count}`;
  // The second half runs only when the first leaves room on the page.
  return `(${withFreeSlots}) UNION ALL (${withNothingFree}) LIMIT ${count}`;
}

const firstSlotOf = (vetId, bookable, limit = 1) =>
  `SELECT start_at FROM free_slots f WHERE f.vet_id = ${vetId} AND ${bookable}
   ORDER BY start_at LIMIT ${limit}`;

/** Looks up the first slot of each of a few vets, and sorts them. */
const byLookingUpVets = (param, { vetIds, date }, { bookable, cursor, count }) => `
  SELECT ${CARD}, start_at FROM vets v JOIN (
    SELECT id, coalesce(first.start_at, ${NEVER}) AS start_at
    FROM unnest(${param(vetIds)}::uuid[]) id LEFT JOIN LATERAL (${firstSlotOf('id', bookable)}) first ON true
    WHERE (coalesce(first.start_at, ${NEVER}), id) > ${cursor} ${date ? 'AND first.start_at IS NOT NULL' : ''}
    ORDER BY 2, 1 LIMIT ${count}) soonest USING (id)`;

/**
 * The cards that follow `after`, which is inside the window. `nextSlots` are seconds since 1970.
 * They come from the primary key alone, so they may run past the date that was asked for.
 */
export const pageStatement = (filters, { window, after, limit }) =>
  statement((param) => {
    const from = param(new Date(window.from));
    const inWindow = `f.start_at <= ${param(new Date(window.to))}`;
    const inRange = all(inWindow, filters.date && `f.local_date = ${param(filters.date)}`);
    const parts = {
      from,
      inRange,
      bookable: `f.start_at >= ${from} AND ${inRange}`,
      cursor: `(${param(new Date(after.startAt))}::timestamptz, ${param(after.vetId)}::uuid)`,
      count: param(limit + 1),
    };
    const page = (filters.vetIds ? byLookingUpVets : byScanningSlots)(param, filters, parts);
    const nextSlots = firstSlotOf('v.id', `f.start_at >= v.start_at AND ${inWindow}`, SLOTS_A_CARD);
    // One JSON value: the driver takes longer over 200 separate ones than the database does.
    return `
      SELECT to_json(ARRAY(
        SELECT card FROM (${page}) v, LATERAL (
          SELECT id, "fullName", "clinicName", city, address, "speciesTreated", timezone, "photoId",
            ARRAY(SELECT date_part('epoch', start_at)::bigint FROM (${nextSlots}) next) AS "nextSlots") card
        ORDER BY v.start_at, v.id)) AS cards`;
  });
