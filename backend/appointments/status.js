// The one place where a visit's status changes, with all that follows. The vet's lock is held.
import { EXPIRED, refusalOf, statusAfter } from '../../rules/transitions.js';
import { announceSlots } from '../availability/announce.js';
import { loadDiary } from '../availability/diary.js';
import { Refusal } from '../core/errors.js';
import { isUpcoming } from '../core/visitConditions.js';
import { notify } from '../notifications/notify.js';
import { findVisit } from './visits.js';

const partiesOf = (visit) => ({ owner: visit.ownerId, vet: visit.vetUserId });

export function requireAllowed(action, visit, party, now) {
  const refusal = refusalOf(action, visit, party, now);
  if (refusal) throw new Refusal(refusal.code, refusal.message);
}

/** Makes both parties' open screens read the visit again. */
function refreshVisit(tx, visit, targetId = visit.id) {
  for (const userId of Object.values(partiesOf(visit))) {
    if (userId) tx.broadcast({ type: 'appointment_changed', targetId, userId });
  }
}

/** A visit shows its vet's details, and whether they are still listed. So does its calendar file. */
export async function refreshVisitsOfVet(tx, vetId) {
  const upcoming = await tx.query(
    `UPDATE appointments a SET revision = revision + 1 FROM vets v
     WHERE v.id = $1 AND vet_id = $1 AND ${isUpcoming('$2')}
     RETURNING a.id, owner_id, user_id AS vet_user_id`,
    [vetId, tx.now],
  );
  for (const visit of upcoming) refreshVisit(tx, visit);
}

/** Tells whichever party did not act: both, when it was the clock. */
export async function tellOfChange(tx, visit, { by, kind }) {
  const others = Object.entries(partiesOf(visit)).filter(([party]) => party !== by);
  await notify(
    tx,
    others.map(([, userId]) => ({ userId, kind, targetId: visit.id })),
  );
  refreshVisit(tx, visit);
  if (visit.replaces) refreshVisit(tx, visit, visit.replaces.id);
}

export const saveVisit = (tx, visit, changes) =>
  tx.update('appointments', visit.id, {
    ...changes,
    revision: visit.revision + 1,
    updatedAt: tx.now,
  });

async function writeStatus(tx, visit, by, changes) {
  await saveVisit(tx, visit, changes);
  await tellOfChange(tx, visit, { by, kind: changes.status });
}

/** Cancels a visit whose place `movedToId` takes. The caller announces the time that this frees. */
export const cancelAsMoved = (tx, visit, by, movedToId) =>
  writeStatus(tx, visit, by, { status: 'cancelled', cancelledBy: 'owner', movedToId });

function changesOf(action, by, { reason, videoLink }) {
  const details = {
    confirm: { videoLink },
    decline: { declineReason: reason },
    expire: { declineReason: EXPIRED },
    cancel: { cancelledBy: by, cancelReason: reason },
  };
  return { status: statusAfter(action), ...details[action] };
}

/** Takes an action that the caller has checked. */
export async function transition(tx, visit, { action, by, ...input }) {
  await writeStatus(tx, visit, by, changesOf(action, by, input));

  let freed = visit;
  if (action === 'confirm') {
    if (!visit.replaces) return;
    freed = await findVisit(tx, visit.replaces.id);
    await cancelAsMoved(tx, freed, by, visit.id);
  }
  if (freed.endAt > tx.now) {
    await announceSlots(tx, await loadDiary(tx, visit.vetId, tx.now), { freed });
  }

  if (action === 'cancel' && visit.replacement) {
    await transition(tx, await findVisit(tx, visit.replacement.id), { action, by, ...input });
  }
}
