// The vet's own view of their availability.
import { found } from '../core/errors.js';
import { isUpcoming } from '../core/visitConditions.js';
import { localDay, utcOffsetMinutes } from '../core/zones.js';
import { lockVet } from '../vets/profiles.js';
import { announceSlots } from './announce.js';
import { loadDiary, presentSlots } from './diary.js';
import { overlap, planOfDay } from './slots.js';

export const startSchedule = (tx, vetId) =>
  tx.query('INSERT INTO schedules (vet_id) VALUES ($1)', [vetId]);

const ownDiary = async (db, vetId, now) => found(await loadDiary(db, vetId, now), 'vet profile');

/** A visit may run across ranges that touch, even over midnight. */
function liesWithinHours(diary, visit) {
  const day = localDay(diary.timezone, visit.startAt);
  const plans = [planOfDay(diary, day), planOfDay(diary, day + 1)];
  let coveredUntil = Number(visit.startAt);
  for (const range of plans.flatMap((plan) => plan.hours)) {
    if (range.startAt <= coveredUntil) coveredUntil = Math.max(coveredUntil, range.endAt);
  }
  const isOff = plans.flatMap((plan) => plan.off).some((range) => overlap(range, visit));
  return coveredUntil >= visit.endAt && !isOff;
}

async function visitsOutsideHours(db, diary, now) {
  const upcoming = await db.query(
    `SELECT a.id, start_at, end_at, status, pets.name AS pet_name
     FROM appointments a LEFT JOIN pets ON pets.id = pet_id
     WHERE vet_id = $1 AND ${isUpcoming('$2')} ORDER BY end_at`,
    [diary.vetId, now],
  );
  return upcoming
    .filter((visit) => !liesWithinHours(diary, visit))
    .map((visit) => ({
      ...visit,
      utcOffsetMinutes: utcOffsetMinutes(diary.timezone, visit.startAt),
    }));
}

async function presentSchedule(db, diary, now) {
  const { slotMinutes, rules, blockedDates, timeOff, timezone } = diary;
  const outside = await visitsOutsideHours(db, diary, now);
  return { slotMinutes, rules, blockedDates, timeOff, timezone, visitsOutsideHours: outside };
}

export const readSchedule = async (db, vetId, now) =>
  presentSchedule(db, await ownDiary(db, vetId, now), now);

/** A list that the draft leaves out stays as it is. */
function withDraft(diary, draft) {
  const changed = { ...diary, ...draft };
  return { ...changed, blockedDates: [...new Set(changed.blockedDates)].sort() };
}

export async function previewSchedule(db, vetId, draft, now) {
  const diary = withDraft(await ownDiary(db, vetId, now), draft);
  return {
    ...presentSlots(diary, now),
    visitsOutsideHours: await visitsOutsideHours(db, diary, now),
  };
}

/** Never moves or cancels a visit. */
export async function saveSchedule(tx, vetId, draft) {
  await lockVet(tx, vetId);
  const diary = withDraft(await ownDiary(tx, vetId, tx.now), draft);
  const lists = [diary.rules, diary.blockedDates, diary.timeOff].map((list) =>
    JSON.stringify(list),
  );
  await tx.query(
    `UPDATE schedules SET slot_minutes = $2, rules = $3, blocked_dates = $4, time_off = $5
     WHERE vet_id = $1`,
    [vetId, diary.slotMinutes, ...lists],
  );
  await announceSlots(tx, diary);
  return presentSchedule(tx, diary, tx.now);
}
