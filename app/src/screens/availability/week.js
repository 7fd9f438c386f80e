// Changes to the weekly hours, which are a flat list of `{ weekday, startMinute, endMinute }`.
import { faultOfWeekday } from '../../../../rules/availability.js';
import { MINUTES_A_DAY, WEEKDAYS } from '../../../../rules/time.js';
import { formatMinute, WEEK } from '../../utils/time';

const HOUR = 60;

export const WORKING_WEEK = [1, 2, 3, 4, 5];

const hours = (from, to) => ({ startMinute: from * HOUR, endMinute: to * HOUR });
const FULL_DAY = hours(9, 17);

/** Days that a new vet can give their whole working week with one tap. */
export const USUAL_DAYS = [[FULL_DAY], [hours(9, 13), hours(14, 18)]];

const byStart = (a, b) => a.startMinute - b.startMinute;
const isComplete = (range) => range.startMinute != null && range.endMinute != null;

export const rangesOn = (rules, weekday) => rules.filter((rule) => rule.weekday === weekday);

/** The rules with `ranges` in place of whatever `weekdays` had. */
export const withRanges = (rules, weekdays, ranges) =>
  [
    ...rules.filter((rule) => !weekdays.includes(rule.weekday)),
    ...weekdays.flatMap((weekday) => ranges.map((range) => ({ ...range, weekday }))),
  ].sort((a, b) => a.weekday - b.weekday);

/** What to add to a day: more hours after a break, or where the day is over, before it starts. */
export function nextRange(ranges) {
  const complete = ranges.filter(isComplete);
  if (complete.length === 0) return FULL_DAY;
  const after = Math.max(...complete.map((range) => range.endMinute)) + HOUR;
  if (after + HOUR <= MINUTES_A_DAY) {
    const endMinute = Math.min(Math.max(FULL_DAY.endMinute, after + 2 * HOUR), MINUTES_A_DAY);
    return { startMinute: after, endMinute };
  }
  const before = Math.min(...complete.map((range) => range.startMinute)) - HOUR;
  if (before >= HOUR) return { startMinute: before - HOUR, endMinute: before };
  return { startMinute: null, endMinute: null };
}

/** The schema's sentence for a weekday, or one for a time that was left blank. */
export function faultOn({ rules, slotMinutes }, weekday) {
  if (rangesOn(rules, weekday).every(isComplete))
    return faultOfWeekday(weekday, rules, slotMinutes);
  return `${WEEKDAYS[weekday]} has hours without a start or an end.`;
}

export const firstFaultyDay = (schedule) => WEEK.find((weekday) => faultOn(schedule, weekday));

export const formatRange = ({ startMinute, endMinute }) =>
  `${formatMinute(startMinute)} to ${formatMinute(endMinute)}`;

/** One text a range, earliest first. */
export const formatRanges = (ranges) => ranges.filter(isComplete).sort(byStart).map(formatRange);
