// A retry with the same Idempotency-Key gets the first booking back. `book` always refuses such a
// retry, so the key is looked up only after a refusal, and a first attempt pays nothing for it.
import { epochOf } from '../../rules/time.js';
import { Refusal } from '../core/errors.js';
import { hashOf } from '../core/ids.js';
import { book } from './book.js';
import { findVisit, presentVisit } from './visits.js';

const hashOfRequest = ({ vetId, petId, startAt, visitType, reason, replacesId }) =>
  hashOf(JSON.stringify([vetId, petId, epochOf(startAt), visitType, reason, replacesId]));

const bookedWith = (db, owner, idempotencyKey) =>
  db.one('SELECT id, request_hash FROM appointments WHERE owner_id = $1 AND idempotency_key = $2', [
    owner.id,
    idempotencyKey,
  ]);

export async function bookOnce({ db, clock, transaction }, owner, wanted, idempotencyKey) {
  const requestHash = idempotencyKey && hashOfRequest(wanted);
  try {
    return await transaction((tx) => book(tx, owner, { ...wanted, idempotencyKey, requestHash }));
  } catch (error) {
    const earlier =
      idempotencyKey && error instanceof Refusal && (await bookedWith(db, owner, idempotencyKey));
    if (!earlier) throw error;
    if (earlier.requestHash !== requestHash) {
      throw new Refusal(
        'invalid',
        'That Idempotency-Key was already used for a different booking.',
      );
    }
    return presentVisit(await findVisit(db, earlier.id), owner, clock.now());
  }
}
