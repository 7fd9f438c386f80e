import { useMemo } from 'react';
import { EARLIEST_BOOKING } from '../../../../rules/limits.js';
import { epochOf, MINUTE } from '../../../../rules/time.js';
import { useSteadyList } from '../../hooks/useSteadyList';
import { nearestSlots, slotsOf, startOf } from '../../utils/slots';
import { dateOf, onDevice } from '../../utils/time';

const isTooSoon = (start) => Math.abs(start - Date.now()) < EARLIEST_BOOKING;

/**
 * The time being booked, as `{ startAt, endAt, utcOffsetMinutes, gone, lapsed }`, or null when the
 * address names none. `lapsed` tells a time outside the booking window from one that was taken.
 */
export function useChosenSlot(answer, startAt) {
  const free = useMemo(() => slotsOf(answer), [answer]);
  const seen = useSteadyList(free, startOf).map(({ item }) => item);
  const start = epochOf(startAt);
  if (Number.isNaN(start)) return null;

  const { utcOffsetMinutes } = nearestSlots(seen, start, 1)[0] ?? onDevice(start);
  const slot = { startAt, endAt: start + answer.slotMinutes * MINUTE, utcOffsetMinutes };
  return {
    ...slot,
    gone: !free.some((other) => startOf(other) === start),
    lapsed: isTooSoon(start) || !answer.days.some(({ date }) => date === dateOf(slot)),
  };
}
