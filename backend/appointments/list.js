import { idOrNull } from '../core/ids.js';
import { FIRST_ID, LAST_ID, LAST_NUMBER, pageOf, readCursor } from '../core/paging.js';
import { isUpcoming } from '../core/visitConditions.js';
import { presentVisit, visitOf, withParties } from './visits.js';

const UPCOMING = isUpcoming('$2');

const SOONEST_FIRST = { order: 'start_at, id', beyond: '>', start: [0, FIRST_ID] };
const LATEST_FIRST = {
  order: 'start_at DESC, id DESC',
  beyond: '<',
  start: [LAST_NUMBER, LAST_ID],
};

const SCOPES = {
  upcoming: { where: UPCOMING, ...SOONEST_FIRST },
  past: { where: `NOT (${UPCOMING})`, ...LATEST_FIRST },
  unmarked: { where: "status = 'confirmed' AND end_at <= $2", ...LATEST_FIRST },
};

export async function listVisits(db, user, { scope, status, petId, cursor, limit }, now) {
  const { where, order, beyond, start } = SCOPES[scope ?? 'upcoming'];
  const [startAt, id] = cursor ? readCursor(cursor, 'number', 'id') : start;
  const [column, partyId] = user.role === 'vet' ? ['vet_id', user.vetId] : ['owner_id', user.id];
  const rows = await db.query(
    `${withParties(`
      SELECT * FROM appointments
      WHERE ${column} = $1 AND ${where} AND (start_at, id) ${beyond} ($3, $4)
        AND ($5::text IS NULL OR status = $5) AND ($6::uuid IS NULL OR pet_id = $6)
      ORDER BY ${order} LIMIT $7`)}
     ORDER BY ${order}`,
    [
      partyId,
      now,
      new Date(startAt),
      id,
      status,
      petId && (idOrNull(petId) ?? FIRST_ID),
      limit + 1,
    ],
  );
  return pageOf(
    rows,
    limit,
    (row) => [row.startAt.getTime(), row.id],
    (row) => presentVisit(visitOf(row), user, now),
  );
}
