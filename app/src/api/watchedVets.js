import { SECOND } from '../../../rules/time.js';

// Search, profile and Booking hand a vet on to each other without a gap in the watch.
const LINGER = 5 * SECOND;

const holders = new Map();
const lapsed = new Set();
const followers = new Set();
let listener = null;

function release(vetId) {
  holders.set(vetId, holders.get(vetId) - 1);
  if (holders.get(vetId) > 0) return;
  holders.delete(vetId);
  lapsed.add(vetId);
  listener?.onUnwatch(vetId);
}

/** The vets whose free times are on screen. Several screens can hold the same one. */
export const watchedVets = {
  ids: () => [...holders.keys()],

  /** Returns the function that lets go. */
  hold(vetId) {
    const count = holders.get(vetId) ?? 0;
    holders.set(vetId, count + 1);
    if (count === 0) listener?.onWatch(vetId, { missedChanges: lapsed.delete(vetId) });
    return () => (listener ? setTimeout(release, LINGER, vetId) : release(vetId));
  },

  /** Calls `follower` with each vet whose times changed. Returns the function that ends that. */
  follow(follower) {
    followers.add(follower);
    return () => void followers.delete(follower);
  },

  announce: (vetId) => followers.forEach((follower) => follower(vetId)),

  /** There is one socket, so one listener. Returns the function that ends it. */
  listen(callbacks) {
    listener = callbacks;
    return () => {
      if (listener === callbacks) listener = null;
    };
  },
};
