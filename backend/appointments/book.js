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

async function insertRequest(tx, { id, ownerId, wanted, slot, timezone, standing, withdrawn }) {
  const warnAt = slot.startAt - CANCEL_CUTOFF;
  const row = await tx.one(INSERT_REQUEST, [
    ...[id, wanted.vetId, ownerId, wanted.petId],
    ...[new Date(slot.startAt), new Date(slot.endAt), timezone, wanted.visitType, wanted.reason],
    new Date(Math.min(slot.startAt, standing?.startAt ?? Infinity)),
    (standing ?? withdrawn)?.id,
    warnAt > tx.now ? new Date(warnAt) : null,
    ...[wanted.idempotencyKey, wanted.requestHash, tx.now],
  ]);
  if (!row) throw new Refusal('open_request_limit', MESSAGES.openRequestLimit);
  return visitOf(row);
}

/** Books a visit as Requested. Everything is checked here, under the locks, whatever the app saw. */
export async function book(tx, owner, wanted) {
  const id = newId();
  // Sent together, and run in this order.
  const [pet, , diaryBefore] = await Promise.all([
    lockOwnPet(tx, owner.id, wanted.petId),
    lockVet(tx, wanted.vetId),
    loadDiary(tx, wanted.vetId, tx.now),
  ]);
  found(pet, 'pet');
  const { standing, withdrawn } = wanted.replacesId ? await planMove(tx, owner, wanted) : {};
  if (withdrawn) await cancelAsMoved(tx, withdrawn, 'owner', id);

  const diary = withdrawn ? await loadDiary(tx, wanted.vetId, tx.now) : diaryBefore;
  found(diary?.listed, 'vet');
  const startAt = epochOf(wanted.startAt);
  const slot = { startAt, endAt: startAt + diary.slotMinutes * MINUTE };
  requireFreeSlot(diary, slot, tx.now);

  const { timezone } = diary;
  const visit = await insertRequest(tx, {
    id,
    ownerId: owner.id,
    wanted,
    slot,
    timezone,
    standing,
    withdrawn,
  });
  await tellOfChange(tx, visit, { by: 'owner', kind: 'booking_requested' });
  const change = withdrawn ? {} : { taken: slot };
  await announceSlots(tx, { ...diary, held: [...diary.held, slot] }, change);
  return presentVisit(visit, owner, tx.now);
}
