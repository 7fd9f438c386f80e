import { date, list, record, whole, wholeChoice } from './fields.js';
import { MINUTES_A_DAY, WEEKDAYS } from './time.js';

export const SLOT_LENGTHS = [15, 30, 60];

const MAX_RANGES = 100;
const MAX_BLOCKED_DATES = 1000;
const MAX_TIME_OFF = 500;

const range = {
  startMinute: whole('Start', 0, MINUTES_A_DAY - 1).required('Choose a start time.'),
  endMinute: whole('End', 1, MINUTES_A_DAY).required('Choose an end time.'),
};

/** What is wrong with one weekday's ranges, in a sentence that names the day, or null. */
export function faultOfWeekday(weekday, rules, slotMinutes) {
  const day = WEEKDAYS[weekday];
  const ranges = rules
    .filter((rule) => rule?.weekday === weekday)
    .sort((a, b) => a.startMinute - b.startMinute);
  for (const [index, { startMinute, endMinute }] of ranges.entries()) {
    if (endMinute <= startMinute) return `${day} has hours that end before they start.`;
    if (endMinute - startMinute < slotMinutes) {
      return `${day} has hours shorter than one ${slotMinutes}-minute slot.`;
    }
    if (startMinute < ranges[index - 1]?.endMinute) return `${day} has hours that overlap.`;
  }
  return null;
}

function hasSoundWeekdays(rules, { parent, createError }) {
  const message = WEEKDAYS.map((_name, weekday) =>
    faultOfWeekday(weekday, rules ?? [], parent.slotMinutes),
  ).find(Boolean);
  return message ? createError({ message }) : true;
}

const ruleSchema = record(
  { weekday: whole('Weekday', 0, 6).required('Choose a weekday.'), ...range },
  'Hours need a weekday, a start and an end.',
);

export const timeOffSchema = record(
  {
    date: date('Date').required('Choose a date.'),
    ...range,
    endMinute: range.endMinute.test(
      'order',
      'Time off must end after it starts.',
      (endMinute, { parent }) => !(endMinute <= parent.startMinute),
    ),
  },
  'Time off needs a date, a start and an end.',
);

export const availabilitySchema = record({
  slotMinutes: wholeChoice('Slot length', SLOT_LENGTHS).required('Choose a slot length.'),
  rules: list('Weekly hours', ruleSchema, MAX_RANGES)
    .required('Send the weekly hours, or an empty list.')
    .test('weekdays', hasSoundWeekdays),
  blockedDates: list(
    'Blocked dates',
    date('Each blocked date').required('Choose a date.'),
    MAX_BLOCKED_DATES,
  ),
  timeOff: list('Time off', timeOffSchema, MAX_TIME_OFF),
});
