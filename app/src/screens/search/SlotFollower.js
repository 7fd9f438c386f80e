import { useEffect, useState, useSyncExternalStore } from 'react';
import { SECOND } from '../../../../rules/time.js';
import { useGetSlotsQuery } from '../../api/slots';
import { useWatchVets } from '../../hooks/useWatchVets';
import { slotsOf } from '../../utils/slots';

const FRESH_FOR = 10 * SECOND;

// Apart from the follower, so that a scrolling list pays for no query that it does not need.
function SlotFetcher({ vetId, date, onSlots }) {
  const { currentData: answer, error } = useGetSlotsQuery(vetId);
  const isUnlisted = error?.status === 404;
  useEffect(() => {
    if (isUnlisted) onSlots([]);
    else if (answer) onSlots(slotsOf(answer, date));
  }, [answer, isUnlisted, date, onSlots]);
  return null;
}

/**
 * Keeps a search card's times true. Once they may have changed it fetches this vet's alone, and
 * only while the card is in view. It draws nothing.
 */
export function SlotFollower({ vet, index, view, ...props }) {
  const [stale, setStale] = useState(() => Date.now() - vet.foundAt > FRESH_FOR);
  useWatchVets([vet.id], () => setStale(true));
  const isDue = useSyncExternalStore(view.subscribe, () => stale && view.has(index));
  return isDue ? <SlotFetcher vetId={vet.id} {...props} /> : null;
}
