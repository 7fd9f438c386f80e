// Time zones as plain arithmetic. Temporal is asked once for each zone and day, then remembered.
import { Temporal } from 'temporal-polyfill';
import { DAY, MINUTE } from '../../rules/time.js';

const MAX_REMEMBERED_DAYS = 5000;
const daysByZone = new Map();

const zoned = (instant, timezone) =>
  Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timezone);

const offsetOf = (dateTime) => dateTime.offsetNanoseconds / 1e6;

function lookUpOffsets(timezone, day) {
  const first = zoned((day - 1) * DAY, timezone);
  const before = offsetOf(first);
  const after = offsetOf(zoned((day + 2) * DAY, timezone));
  const changeAt =
    before === after ? Infinity : first.getTimeZoneTransition('next').epochMilliseconds;
  return { before, changeAt, after };
}

/** The offsets in force around a day (counted from 1970), and the instant between them. */
function offsetsAround(timezone, day) {
  let days = daysByZone.get(timezone);
  if (!days || days.size > MAX_REMEMBERED_DAYS) daysByZone.set(timezone, (days = new Map()));
  let offsets = days.get(day);
  if (!offsets) days.set(day, (offsets = lookUpOffsets(timezone, day)));
  return offsets;
}

export function utcOffsetMinutes(timezone, instant) {
  const { before, changeAt, after } = offsetsAround(timezone, Math.floor(instant / DAY));
  return (instant < changeAt ? before : after) / MINUTE;
}

/** The local day, counted from 1970, on which an instant falls. */
export const localDay = (timezone, instant) =>
  Math.floor((Number(instant) + utcOffsetMinutes(timezone, instant) * MINUTE) / DAY);

/** A wall time that occurs twice counts as the first; a skipped one, as the moment of the jump. */
export function instantOfWallTime(timezone, day, minute) {
  const { before, changeAt, after } = offsetsAround(timezone, day);
  const wallTime = day * DAY + minute * MINUTE;
  return wallTime - before < changeAt ? wallTime - before : Math.max(wallTime - after, changeAt);
}

/** The zone's proper spelling, or null when there is no such zone. */
export function knownZone(name) {
  try {
    return zoned(0, name.replaceAll(' ', '_')).timeZoneId;
  } catch {
    return null;
  }
}
