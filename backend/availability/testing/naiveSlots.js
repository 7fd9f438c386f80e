// The slot rules said again as slowly and literally as possible, sharing no code with the product.
import { Temporal } from 'temporal-polyfill';

const HOUR = 3_600_000;

const zoned = (instant, timezone) =>
  Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timezone);

function instantOf(date, minutes, timezone) {
  const wallTime = date.toPlainDateTime().add({ minutes });
  const first = wallTime.toZonedDateTime(timezone, { disambiguation: 'earlier' });
  const wasSkipped = !first.toPlainDateTime().equals(wallTime);
  return (wasSkipped ? first.getTimeZoneTransition('next') : first).epochMilliseconds;
}

/** Every local date of the booking window, with its working `ranges` and its free `slots`. */
export function naiveDays({ timezone, slotMinutes, rules, blockedDates, timeOff, held }, now) {
  const [from, to] = [now + HOUR, now + 14 * 24 * HOUR];
  const spanOf = (date, { startMinute, endMinute }) => ({
    startAt: instantOf(date, startMinute, timezone),
    endAt: instantOf(date, endMinute, timezone),
  });
  const busy = [...held, ...timeOff.map((off) => spanOf(Temporal.PlainDate.from(off.date), off))];
  const length = slotMinutes * 60_000;

  const firstDate = zoned(from, timezone).toPlainDate();
  const dayCount = firstDate.until(zoned(to, timezone).toPlainDate()).days + 1;
  return Array.from({ length: dayCount }, (_each, days) => {
    const date = firstDate.add({ days });
    const ranges = rules
      .filter((rule) => rule.weekday === date.dayOfWeek % 7)
      .filter(() => !blockedDates.includes(date.toString()))
      .map((rule) => spanOf(date, rule));
    const slots = ranges
      .flatMap(({ startAt, endAt }) =>
        Array.from(
          { length: Math.floor((endAt - startAt) / length) },
          (_slot, step) => startAt + step * length,
        ),
      )
      .filter((startAt) => from <= startAt && startAt <= to)
      .filter((startAt) => !busy.some((b) => b.startAt < startAt + length && startAt < b.endAt))
      .sort((a, b) => a - b)
      .map((startAt) => ({
        startAt,
        utcOffsetMinutes: zoned(startAt, timezone).offsetNanoseconds / 60e9,
      }));
    return { date: date.toString(), ranges, slots };
  });
}

/** The zone's next clock change after `instant`, or `instant` if it has none. */
export const nextClockChange = (timezone, instant) =>
  zoned(instant, timezone).getTimeZoneTransition('next')?.epochMilliseconds ?? instant;
