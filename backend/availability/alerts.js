// An earlier-time alert remembers a vet's next free slot, and fires once when an earlier one opens.
import { LATEST_BOOKING } from '../../rules/limits.js';
import { after } from '../core/clock.js';
import { found } from '../core/errors.js';
import { forEachInTurn } from '../core/jobs.js';
import { notify } from '../notifications/notify.js';
import { lockVet } from '../vets/profiles.js';
import { loadDiary } from './diary.js';
import { bookingWindow, firstFreeStart } from './slots.js';

function nextFreeAt(diary, now) {
  const startAt = diary.listed ? firstFreeStart(diary, bookingWindow(now)) : null;
  return startAt && new Date(startAt);
}

export async function setAlert(tx, ownerId, vetId) {
  await lockVet(tx, vetId);
  const diary = await loadDiary(tx, vetId, tx.now);
  found(diary?.listed, 'vet');
  const rememberedAt = nextFreeAt(diary, tx.now);
  await tx.query(
    `INSERT INTO slot_alerts (vet_id, owner_id, remembered_at, ends_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (vet_id, owner_id) DO UPDATE SET remembered_at = $3, ends_at = $4`,
    [vetId, ownerId, rememberedAt, rememberedAt ?? after(tx.now, LATEST_BOOKING)],
  );
}

export const clearAlert = (db, ownerId, vetId) =>
  db.query('DELETE FROM slot_alerts WHERE vet_id = $1 AND owner_id = $2', [vetId, ownerId]);

export async function fireAlerts(tx, diary) {
  const openedAt = nextFreeAt(diary, tx.now);
  if (!openedAt) return;
  const fired = await tx.query(
    `DELETE FROM slot_alerts
     WHERE vet_id = $1 AND ends_at > $2 AND (remembered_at IS NULL OR remembered_at > $3)
     RETURNING owner_id`,
    [diary.vetId, tx.now, openedAt],
  );
  await notify(
    tx,
    fired.map(({ ownerId }) => ({ userId: ownerId, kind: 'slot_opened', targetId: diary.vetId })),
  );
}

/** Time alone ends alerts, and brings a fully booked vet's later slots into the window. */
export async function tendAlerts(context) {
  const { db, clock, transaction } = context;
  const now = clock.now();
  await db.query(
    `DELETE FROM slot_alerts WHERE (vet_id, owner_id) IN (
       SELECT vet_id, owner_id FROM slot_alerts WHERE ends_at <= $1 FOR UPDATE SKIP LOCKED)`,
    [now],
  );
  const waitedFor = await db.query(
    'SELECT DISTINCT vet_id FROM slot_alerts WHERE remembered_at IS NULL',
  );
  await forEachInTurn(context, waitedFor, async ({ vetId }) => {
    const diary = await loadDiary(db, vetId, now);
    if (!diary || !nextFreeAt(diary, now)) return;
    await transaction(async (tx) => {
      await lockVet(tx, vetId);
      await fireAlerts(tx, await loadDiary(tx, vetId, tx.now));
    });
  });
}
