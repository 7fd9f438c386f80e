import { useState } from 'react';

function merge(rows, items, keyOf) {
  const fresh = new Map(items.map((item) => [keyOf(item), item]));
  const known = new Set(rows.map((row) => row.id));
  return [
    ...rows.map((row) => ({
      ...row,
      item: fresh.get(row.id) ?? row.item,
      gone: !fresh.has(row.id),
    })),
    ...[...fresh]
      .filter(([id]) => !known.has(id))
      .map(([id, item]) => ({ id, item, gone: false, late: rows.length > 0 })),
  ];
}

/**
 * Keeps a live list still under a finger, as rows of `{ id, item, gone, late }`: an item that
 * leaves keeps its place as `gone`, and one that arrives `late` goes to the end. `items` must be
 * the same array until it changes. A new React `key` starts afresh.
 */
export function useSteadyList(items, keyOf) {
  const [kept, setKept] = useState(() => ({ items, rows: merge([], items, keyOf) }));
  if (kept.items === items) return kept.rows;
  const rows = merge(kept.rows, items, keyOf);
  setKept({ items, rows });
  return rows;
}
