// A visit's life. The server obeys this table, and sends the app the actions that it allows.
import { CANCEL_CUTOFF } from './limits.js';
import { MESSAGES } from './messages.js';
import { epochOf } from './time.js';

/** The decline reason of a request that the vet never answered. */
export const EXPIRED = 'expired';

const refuse = (message, code = 'wrong_status') => ({ code, message });

const REQUEST_EXPIRED = 'This request expired before the vet answered it.';

const unexpired = (visit, now) => now >= epochOf(visit.expiresAt) && refuse(REQUEST_EXPIRED);

const expired = (visit, now) =>
  now < epochOf(visit.expiresAt) && refuse('The vet can still answer this request.');

const started = (visit, now) =>
  now < epochOf(visit.startAt) && refuse('This visit has not started yet.');

const notEnded = (visit, now) => now >= epochOf(visit.endAt) && refuse('This visit is over.');

const beforeCutoff = (visit, now) =>
  now > epochOf(visit.startAt) - CANCEL_CUTOFF &&
  refuse([MESSAGES.cancelCutoff, visit.vet.phone].filter(Boolean).join(': '), 'cancel_cutoff');

const vetListed = (visit) =>
  !visit.vet.listed && refuse('This vet is not listed at the moment, so cannot take new visits.');

const notBeingMoved = (visit) =>
  visit.replacement && refuse('A new time for this visit is already waiting for the vet.');

const byVideo = (visit) => visit.visitType !== 'video' && refuse('This visit is at the clinic.');

/** A row without `to` is something a party can do that leaves the status as it is. */
const TRANSITIONS = [
  { action: 'confirm', by: 'vet', from: 'requested', to: 'confirmed', if: [unexpired, vetListed] },
  { action: 'decline', by: 'vet', from: 'requested', to: 'declined', if: [unexpired] },
  { action: 'expire', by: 'clock', from: 'requested', to: 'declined', if: [expired] },
  { action: 'cancel', by: 'owner', from: 'requested', to: 'cancelled', if: [unexpired] },
  { action: 'cancel', by: 'owner', from: 'confirmed', to: 'cancelled', if: [beforeCutoff] },
  { action: 'cancel', by: 'vet', from: 'confirmed', to: 'cancelled', if: [] },
  { action: 'complete', by: 'vet', from: 'confirmed', to: 'completed', if: [started] },
  { action: 'no-show', by: 'vet', from: 'confirmed', to: 'no_show', if: [started] },
  { action: 'move', by: 'owner', from: 'requested', if: [unexpired, vetListed] },
  { action: 'move', by: 'owner', from: 'confirmed', if: [beforeCutoff, vetListed, notBeingMoved] },
  { action: 'set-video-link', by: 'vet', from: 'confirmed', if: [byVideo, notEnded] },
];

const STATUS_SENTENCES = {
  requested: 'This visit is not confirmed yet.',
  confirmed: 'This visit is already confirmed.',
  declined: 'This request was declined.',
  cancelled: 'This visit was cancelled.',
  completed: 'This visit is already marked as completed.',
  no_show: 'This visit is already marked as a no-show.',
};

export const hasExpired = (visit) => visit.status === 'declined' && visit.declineReason === EXPIRED;

/** The status to which an action leads. */
export const statusAfter = (action) => TRANSITIONS.find((row) => row.action === action).to;

/**
 * Whether an action has already had its effect, as after a double tap. A visit that was moved
 * lives on at its new time, so cancelling it must not seem to succeed.
 */
export const isDone = (action, visit) =>
  visit.status === statusAfter(action) && !hasExpired(visit) && !visit.movedToId;

const firstRefusal = (row, visit, now) =>
  row.if.reduce((found, guard) => found || guard(visit, now), null) || null;

/** Why `party` cannot take `action` now, as `{code, message}`, or null when they can. */
export function refusalOf(action, visit, party, now) {
  const row = TRANSITIONS.find(
    (each) => each.action === action && each.by === party && each.from === visit.status,
  );
  if (row) return firstRefusal(row, visit, epochOf(now));
  if (visit.movedToId) return refuse('This visit was moved to another time.');
  return refuse(hasExpired(visit) ? REQUEST_EXPIRED : STATUS_SENTENCES[visit.status]);
}

export const actionsFor = (visit, party, now) =>
  TRANSITIONS.filter(
    (row) =>
      row.by === party && row.from === visit.status && !firstRefusal(row, visit, epochOf(now)),
  ).map((row) => row.action);
