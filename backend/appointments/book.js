import { CANCEL_CUTOFF, MAX_OPEN_REQUESTS } from '../../rules/limits.js';
import { MESSAGES } from '../../rules/messages.js';
import { epochOf, MINUTE } from '../../rules/time.js';
import { announceSlots } from '../availability/announce.js';
import { loadDiary } from '../availability/diary.js';
import { bookingWindow, firstFreeStart, overlap } from '../availability/slots.js';
import { found, invalidField, Refusal } from '../core/errors.js';
import { newId } from '../core/ids.js';
import { markTargetRead } from '../notifications/notify.js';
import { lockOwnPet } from '../pets/edit.js';
import { lockVet } from '../vets/profiles.js';
import { cancelAsMoved, requireAllowed, tellOfChange } from './status.js';
import { findOwnVisit, findVisit, presentVisit, visitOf, withParties } from './visits.js';

/** A confirmed visit is `standing` until the new time is confirmed. A request is `withdrawn` now. */
async function planMove(tx, owner, { vetId, replacesId }) {
  const visit = await findOwnVisit(tx, owner, replacesId);
  if (visit.vetId !== vetId)
    throw invalidField('replacesId', 'A visit can move only with its own vet.');
  requireAllowed('move', visit, 'owner', tx.now);
  await markTargetRead(tx, owner.id, visit.id);
  if (visit.status === 'confirmed') return { standing: visit };
  if (!visit.replaces) return { withdrawn: visit };

  // Changing one's mind about a move: the new request takes over the visit that still stands.
  const standing = await findVisit(tx, visit.replaces.id);
  requireAllowed('move', { ...standing, replacement: null }, 'owner', tx.now);
  return { standing, withdrawn: visit };
}

function requireFreeSlot(diary, slot, now) {
  const { from, to } = bookingWindow(now);
  const { startAt } = slot;
  const isOffered =
    startAt >= from &&
    startAt <= to &&
    firstFreeStart({ ...diary, held: [] }, { from: startAt, to: startAt }) !== null;
  if (!isOffered) throw new Refusal('slot_unavailable', MESSAGES.slotUnavailable);
  if (diary.held.some((held) => overlap(held, slot)))
    throw new Refusal('slot_taken', MESSAGES.slotTaken);
}

// Inserts nothing when the owner has their limit of open requests, or has used the key before.
const INSERT_REQUEST = `
  WITH made AS (
    INSERT INTO appointments (id, vet_id, owner_id, pet_id, start_at, end_at, timezone, visit_type,
      reason, status, expires_at, replaces_id, unconfirmed_notice_at, idempotency_key,
      request_hash, created_at, updated_at)
    SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, 'requested', $10, $11, $12, $13, $14, $15, $15
    WHERE ${MAX_OPEN_REQUESTS} > (
      SELECT count(*) FROM appointments
      WHERE owner_id = $3 AND vet_id = $2 AND status = 'requested' AND expires_at > $15)
    ON CONFLICT (owner_id, idempotency_key) WHERE idempotency_key IS NOT NULL DO NOTHING
    RETURNING *)
  ${withParties('SELECT * FROM made')}`;

async function insertRequest(tx, visit) {
  const warnAt = visit.startAt - CANCEL_CUTOFF;
  const row = await tx.one(INSERT_REQUEST, [
    ...[visit.id, visit.vetId, visit.ownerId, visit.petId],
    ...[new Date(visit.startAt), new Date(visit.endAt), visit.timezone],
    ...[visit.visitType, visit.reason, new Date(visit.expiresAt), visit.replacesId],
    warnAt > tx.now ? new Date(warnAt) : null,
    ...[visit.idempotencyKey, visit.requestHash, tx.now],
  ]);
  if (!row) throw new Refusal('open_request_limit', MESSAGES.openRequestLimit);
  return visitOf(row);
}

/** Books a visit as Requested. Everything is checked here, under the locks, whatever the app saw. */
export async function book(tx, owner, wanted) {
  const id = newId();
  found(await lockOwnPet(tx, owner.id, wanted.petId), 'pet');
  await lockVet(tx, wanted.vetId);
  const { standing, withdrawn } = wanted.replacesId ? await planMove(tx, owner, wanted) : {};
  if (withdrawn) await cancelAsMoved(tx, withdrawn, 'owner', id);

  const diary = await loadDiary(tx, wanted.vetId, tx.now);
  found(diary?.listed, 'vet');
  const startAt = epochOf(wanted.startAt);
  const slot = { startAt, endAt: startAt + diary.slotMinutes * MINUTE };
  requireFreeSlot(diary, slot, tx.now);

  const visit = await insertRequest(tx, {
    ...wanted,
    ...slot,
    id,
    ownerId: owner.id,
    timezone: diary.timezone,
    expiresAt: Math.min(startAt, standing?.startAt ?? Infinity),
    replacesId: (standing ?? withdrawn)?.id,
  });
  await tellOfChange(tx, visit, { by: 'owner', kind: 'booking_requested' });
  const change = withdrawn ? {} : { taken: slot };
  await announceSlots(tx, { ...diary, held: [...diary.held, slot] }, change);
  return presentVisit(visit, owner, tx.now);
}
