import { useEffect, useState } from 'react';
import { SECOND } from '../../../../rules/time.js';

export const HELD_AFTER_ACTING = 8 * SECOND;
export const LOCKED_AFTER_MOVING = SECOND;

/** All that decides which row this is and how tall. */
const shapeOf = ({ id, visit } = {}) =>
  [id, visit?.revision, visit?.actions, visit?.replacement?.id].join();

function firstMoved(before, after) {
  const index = before.findIndex((row, at) => shapeOf(row) !== shapeOf(after[at]));
  return index === -1 ? null : index;
}

/**
 * Keeps a list from moving another visit's button under a finger. While the vet is `engaged`, and
 * for a moment after, its rows hold their places. Whenever rows do move, they are briefly locked.
 */
export function useSteadyRows(liveRows, engaged) {
  const [shown, setShown] = useState(liveRows);
  const [holding, setHolding] = useState(false);
  const [lock, setLock] = useState(null);

  if (engaged && !holding) setHolding(true);
  if (!engaged && !holding && shown !== liveRows) {
    const from = firstMoved(shown, liveRows);
    if (from !== null) setLock({ from: Math.min(from, lock?.from ?? from) });
    setShown(liveRows);
  }

  useEffect(() => {
    if (engaged || !holding) return undefined;
    const timer = setTimeout(() => setHolding(false), HELD_AFTER_ACTING);
    return () => clearTimeout(timer);
  }, [engaged, holding]);

  useEffect(() => {
    if (!lock) return undefined;
    const timer = setTimeout(() => setLock(null), LOCKED_AFTER_MOVING);
    return () => clearTimeout(timer);
  }, [lock]);

  const live = new Map(liveRows.map((row) => [row.id, row]));
  const rows = shown.map((row, index) => ({
    ...row,
    ...live.get(row.id),
    count: live.get(row.id)?.count,
    gone: !live.has(row.id),
    locked: lock !== null && index >= lock.from,
  }));
  return { rows, holding };
}
