// The server keeps blocked dates one by one; a vet thinks of them as holidays.
import { date, record } from '../../../../rules/fields.js';
import { DAY } from '../../../../rules/time.js';
import { addDays, today } from '../../utils/time';

const LONGEST_HOLIDAY = 366;
const LAST_OFFSET_ON_EARTH = -12 * 60;

/** Dates before this are over wherever the clinic is, which may be behind this device. */
export const oldestLiveDate = () => today(LAST_OFFSET_ON_EARTH);

const daysFrom = (first, last) => (Date.parse(last) - Date.parse(first)) / DAY + 1;

export const upcomingDate = (label) =>
  date(label)
    .required('Choose a date.')
    .test('upcoming', 'That day is over.', (day) => !day || day >= oldestLiveDate());

export const holidaySchema = record({
  first: upcomingDate('First day'),
  last: date('Last day')
    .test(
      'order',
      "The last day can't be before the first.",
      (last, { parent }) => !(daysFrom(parent.first, last) < 1),
    )
    .test(
      'length',
      'Block at most a year at a time.',
      (last, { parent }) => !(daysFrom(parent.first, last) > LONGEST_HOLIDAY),
    ),
});

/** A holiday without a last day is one day. */
export const datesOf = ({ first, last }) =>
  Array.from({ length: daysFrom(first, last ?? first) }, (_, day) => addDays(first, day));

export const withHoliday = (dates, holiday) => [...new Set([...dates, ...datesOf(holiday)])].sort();

export const withoutHoliday = (dates, { first, last }) =>
  dates.filter((day) => day < first || day > last);

/** Each run of consecutive dates as `{ first, last }`. */
export function holidaysIn(dates) {
  const holidays = [];
  for (const day of [...dates].sort()) {
    const latest = holidays.at(-1);
    if (latest && addDays(latest.last, 1) === day) latest.last = day;
    else holidays.push({ first: day, last: day });
  }
  return holidays;
}

export function withoutPastTimeOff({ blockedDates, timeOff, ...schedule }) {
  const oldest = oldestLiveDate();
  return {
    ...schedule,
    blockedDates: blockedDates.filter((day) => day >= oldest),
    timeOff: timeOff.filter((part) => part.date >= oldest),
  };
}
