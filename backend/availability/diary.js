// A vet's diary is everything that decides their free slots.
import { idOrNull } from '../core/ids.js';
import { isoInstant } from '../core/isoText.js';
import { isUpcoming } from '../core/visitConditions.js';
import { bookingWindow, freeSlotsByDay } from './slots.js';

/** The diary, or undefined. `alertOn` says whether `viewerId` is waiting for an earlier time. */
export const loadDiary = (db, vetId, now, viewerId = null) =>
  db.one(
    `SELECT v.id AS vet_id, v.user_id, v.listed, v.timezone, v.city_key,
       to_json(v.species_treated) AS species_treated,
       s.slot_minutes, s.rules, s.blocked_dates, s.time_off,
       (SELECT coalesce(json_agg(json_build_object(
           'startAt', date_part('epoch', start_at) * 1000,
           'endAt', date_part('epoch', end_at) * 1000)), '[]')
        FROM appointments
        WHERE vet_id = $1 AND ${isUpcoming('$2')}) AS held,
       EXISTS (SELECT FROM slot_alerts WHERE vet_id = $1 AND owner_id = $3 AND ends_at > $2)
         AS alert_on
     FROM vets v JOIN schedules s ON s.vet_id = v.id WHERE v.id = $1`,
    [idOrNull(vetId), now, viewerId],
  );

export const presentSlot = ({ startAt, utcOffsetMinutes }) => ({
  startAt: isoInstant(startAt),
  utcOffsetMinutes,
});

/** What an owner can book at `now`. */
export const presentSlots = (diary, now) => ({
  timezone: diary.timezone,
  slotMinutes: diary.slotMinutes,
  days: freeSlotsByDay(diary, bookingWindow(now)).map(({ date, slots }) => ({
    date,
    slots: slots.map(presentSlot),
  })),
  alertOn: diary.alertOn,
});
