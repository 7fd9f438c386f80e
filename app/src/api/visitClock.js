// The server decides what a visit allows, but sends nothing when only the time has changed.
import { CANCEL_CUTOFF } from '../../../rules/limits.js';
import { DAY, epochOf, MINUTE, SECOND } from '../../../rules/time.js';
import { selectOnline } from '../store/connection';
import { isOpen } from '../utils/visits';
import { api, itemsOf } from './api';

const TICK = 15 * SECOND;
/** A device whose clock runs fast asks too early, so it keeps asking for this long. */
const CLOCK_TOLERANCE = MINUTE;

const VISITS_IN = {
  getVisit: (visit) => [visit],
  listVisits: itemsOf,
  getDiary: ({ upcoming, unmarked }) => [...upcoming, ...unmarked],
};

/** When a visit's actions change, or the day turns and "Tomorrow" becomes "Today". */
function turningPoints(visit, now) {
  const lastMidnight = now - ((now + visit.utcOffsetMinutes * MINUTE) % DAY);
  if (!isOpen(visit)) return [lastMidnight];
  const startAt = epochOf(visit.startAt);
  const endAt = epochOf(visit.endAt);
  return [lastMidnight, startAt - CANCEL_CUTOFF, epochOf(visit.expiresAt), startAt, endAt];
}

function isOutdated({ endpointName, data, fulfilledTimeStamp: readAt }, now) {
  if (!data || !(endpointName in VISITS_IN)) return false;
  return VISITS_IN[endpointName](data)
    .flatMap((visit) => turningPoints(visit, now))
    .some((point) => point > readAt - CLOCK_TOLERANCE && point <= now);
}

/** Reads visits again once the clock has changed one. Returns the function that stops it. */
export function startVisitClock(store) {
  const timer = setInterval(() => {
    const state = store.getState();
    const queries = Object.values(state[api.reducerPath].queries);
    if (selectOnline(state) && queries.some((query) => isOutdated(query, Date.now()))) {
      store.dispatch(api.util.invalidateTags(['Appointment']));
    }
  }, TICK);
  return () => clearInterval(timer);
}
