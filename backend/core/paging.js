import { UUID } from '../../rules/fields.js';
import { invalidField } from './errors.js';

const YEAR_3000 = Date.UTC(3000);

const CURSOR_PARTS = {
  id: (part) => typeof part === 'string' && UUID.test(part),
  // A sequence number, or an instant in milliseconds.
  number: (part) => Number.isInteger(part) && part >= 0 && part < YEAR_3000,
};

/** A page from a query that asked for `limit + 1` rows. `keyOf` gives a row's place in the order. */
export function pageOf(rows, limit, keyOf, present = (row) => row) {
  const shown = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit ? Buffer.from(keyOf(shown.at(-1)).join()).toString('base64url') : null;
  return { items: shown.map((row) => present(row)), nextCursor };
}

/** The key that `pageOf` put in a cursor, or no parts on the first page. */
export function readCursor(cursor, ...kinds) {
  if (!cursor) return [];
  const texts = Buffer.from(cursor, 'base64url').toString().split(',');
  const parts = kinds.map((kind, index) =>
    kind === 'number' ? Number(texts[index]) : texts[index],
  );
  if (!parts.every((part, index) => CURSOR_PARTS[kinds[index]](part))) {
    throw invalidField('cursor', 'That cursor did not come from this list.');
  }
  return parts;
}

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';
export const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
export const LAST_NUMBER = YEAR_3000 - 1;
