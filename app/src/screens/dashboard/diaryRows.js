// The dashboard's lists, as flat rows: `{ id, heading, count }`, `{ id, note }` or `{ id, visit }`.
import { dateAt } from '../../../../rules/time.js';
import { addDays, dateOf } from '../../utils/time';

const DAYS_A_WEEK = 7;

export const isWaiting = (visit) => visit.status === 'requested';

/** Whether a visit is more than `days` after today, on the clinic's calendar. */
const isBeyond = (days, visit, now) =>
  dateOf(visit) > addDays(dateAt(now, visit.utcOffsetMinutes), days);

function sectionOf(visit, now) {
  if (isWaiting(visit)) return 'waiting';
  if (!isBeyond(0, visit, now)) return 'today';
  return isBeyond(DAYS_A_WEEK, visit, now) ? 'later' : 'week';
}

const SECTIONS = [
  { id: 'waiting', heading: 'Waiting for you', none: 'No requests are waiting.' },
  { id: 'today', heading: 'Today', none: 'No visits left today.' },
  { id: 'week', heading: 'Next 7 days', none: 'No confirmed visits in the week ahead.' },
  { id: 'later', heading: 'Later' },
];

const rowOf = (visit) => ({ id: visit.id, visit });

/** Today keeps its finished visits until they are marked, so none vanishes as it runs over. */
const fromTodayOn = ({ upcoming, unmarked }, now) => [
  ...unmarked.filter((visit) => isBeyond(-1, visit, now)).reverse(),
  ...upcoming,
];

export const todayRows = (diary, now) =>
  fromTodayOn(diary, now)
    .filter((visit) => !isBeyond(0, visit, now))
    .map(rowOf);

export function upcomingRows(diary, now) {
  const visits = fromTodayOn(diary, now);
  if (visits.length === 0) return [];
  return SECTIONS.flatMap(({ id, heading, none }) => {
    const rows = visits.filter((visit) => sectionOf(visit, now) === id).map(rowOf);
    if (rows.length > 0) return [{ id, heading, count: rows.length }, ...rows];
    return none
      ? [
          { id, heading },
          { id: `no ${id}`, note: none },
        ]
      : [];
  });
}

export function unmarkedRows({ unmarked, moreUnmarked }) {
  const more = { id: 'more', note: 'Older visits appear as you mark these.' };
  return [...unmarked.map(rowOf), ...(moreUnmarked ? [more] : [])];
}
