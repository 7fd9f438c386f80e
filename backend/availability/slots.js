// The slot function: no database and no clock. Instants are milliseconds since 1970.
import { EARLIEST_BOOKING, LATEST_BOOKING } from '../../rules/limits.js';
import { MINUTE } from '../../rules/time.js';
import { dateOfDay } from '../core/isoText.js';
import { instantOfWallTime, localDay, utcOffsetMinutes } from '../core/zones.js';

const WEEKDAY_OF_DAY_ZERO = 4;

const byStart = (a, b) => a.startAt - b.startAt;

/** The starts that can be booked at `now`, both ends included. */
export const bookingWindow = (now) => ({
  from: Number(now) + EARLIEST_BOOKING,
  to: Number(now) + LATEST_BOOKING,
});

export const overlap = (a, b) => a.startAt < b.endAt && b.startAt < a.endAt;

const spanOn = (timezone, day, { startMinute, endMinute }) => ({
  startAt: instantOfWallTime(timezone, day, startMinute),
  endAt: instantOfWallTime(timezone, day, endMinute),
});

/** The vet's working hours and time off on one local day. A blocked date has no hours. */
export function planOfDay({ timezone, rules, blockedDates, timeOff }, day) {
  const date = dateOfDay(day);
  const weekday = (day + WEEKDAY_OF_DAY_ZERO) % 7;
  const spansOf = (ranges) => ranges.map((range) => spanOn(timezone, day, range)).sort(byStart);
  return {
    date,
    hours: blockedDates.includes(date)
      ? []
      : spansOf(rules.filter((rule) => rule.weekday === weekday)),
    off: spansOf(timeOff.filter((range) => range.date === date)),
  };
}

/** A test for "does this slot overlap a span?". Spans and slots both come in order of start. */
function overlapTest(spans) {
  let next = 0;
  return (startAt, endAt) => {
    while (next < spans.length && spans[next].endAt <= startAt) next++;
    return next < spans.length && spans[next].startAt < endAt;
  };
}

/**
 * The free slots that start from `from` to `to`, as `[{date, slots}]` for every local date in it.
 * `diary` is `{timezone, slotMinutes, rules, blockedDates, timeOff, held: [{startAt, endAt}]}`.
 */
export function freeSlotsByDay(diary, { from, to }) {
  const { timezone } = diary;
  const length = diary.slotMinutes * MINUTE;
  const isHeld = overlapTest(diary.held.toSorted(byStart));
  const days = [];
  for (let day = localDay(timezone, from); day <= localDay(timezone, to); day++) {
    const { date, hours, off } = planOfDay(diary, day);
    const isOff = overlapTest(off);
    const slots = [];
    for (const range of hours) {
      for (let startAt = range.startAt; startAt + length <= range.endAt; startAt += length) {
        if (startAt < from || startAt > to) continue;
        if (isHeld(startAt, startAt + length) || isOff(startAt, startAt + length)) continue;
        slots.push({ startAt, utcOffsetMinutes: utcOffsetMinutes(timezone, startAt) });
      }
    }
    days.push({ date, slots });
  }
  return days;
}

export const firstFreeStart = (diary, window) =>
  freeSlotsByDay(diary, window).find((day) => day.slots.length > 0)?.slots[0].startAt ?? null;
