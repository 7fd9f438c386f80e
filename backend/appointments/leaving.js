// What becomes of visits when one of their parties deletes their account.
import { EXPIRED } from '../../rules/transitions.js';
import { Refusal } from '../core/errors.js';
import { lockVet } from '../vets/profiles.js';
import { transition } from './status.js';
import { findVisit } from './visits.js';

const LEFT = 'The account was closed.';

const OPEN_VISITS = `
  SELECT id, vet_id FROM appointments
  WHERE (owner_id = $1 OR vet_id = $2)
    AND (status = 'requested' OR (status = 'confirmed' AND start_at > $3))
  ORDER BY vet_id, start_at`;

/** An owner's visits are cancelled even inside the cutoff: the vet should know they will not come. */
export async function withdrawFromVisits(tx, user) {
  const party = user.vetId ? 'vet' : 'owner';
  if (user.vetId) await lockVet(tx, user.vetId);
  for (const { id, vetId } of await tx.query(OPEN_VISITS, [user.id, user.vetId, tx.now])) {
    await lockVet(tx, vetId);
    const visit = await findVisit(tx, id);
    if (party === 'vet' && visit.status === 'confirmed') {
      throw new Refusal('has_upcoming_visits', 'Cancel your confirmed visits first.');
    }
    if (['requested', 'confirmed'].includes(visit.status)) {
      await transition(tx, visit, { action: 'cancel', by: party, reason: LEFT });
    }
  }
}

/** Removes all that either party typed. The purge then cuts the ties to the account itself. */
export async function anonymiseVisits(tx, userId) {
  // A vet may be marking one of these visits, and about to tell an account that will be gone.
  await tx.query(
    `SELECT FROM vets WHERE id IN (
       SELECT vet_id FROM appointments WHERE owner_id = $1
       UNION SELECT id FROM vets WHERE user_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  await tx.query(
    `UPDATE appointments SET reason = '', cancel_reason = NULL, video_link = NULL,
       decline_reason = CASE WHEN decline_reason = $2 THEN decline_reason END,
       idempotency_key = NULL, request_hash = NULL
     WHERE owner_id = $1 OR vet_id = (SELECT id FROM vets WHERE user_id = $1)`,
    [userId, EXPIRED],
  );
}
