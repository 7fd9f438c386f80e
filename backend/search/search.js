import { DAY, epochOf, HOUR, SECOND } from '../../rules/time.js';
import { presentSlot } from '../availability/diary.js';
import { bookingWindow } from '../availability/slots.js';
import { dateOfDay } from '../core/isoText.js';
import { FIRST_ID, LAST_NUMBER, pageOf, readCursor } from '../core/paging.js';
import { fold, wordPatterns } from '../core/searchText.js';
import { localDay, utcOffsetMinutes } from '../core/zones.js';
import { candidatesStatement, pageStatement } from './statements.js';

// Up to this many vets, looking each one up is quicker than scanning slots for them.
const FEW_VETS = 400;

// The trigram index needs three letters or digits in a row.
const INDEXABLE = /[a-z\d]{3}/;

const FURTHEST_FROM_UTC = 14 * HOUR;

/** The booking window, less what cannot fall on `date` in any zone. */
function windowOn(date, now) {
  const { from, to } = bookingWindow(now);
  if (!date) return { from, to };
  return {
    from: Math.max(from, epochOf(date) - FURTHEST_FROM_UTC),
    to: Math.min(to, epochOf(date) + DAY + FURTHEST_FROM_UTC),
  };
}

/** The ids of the vets that the text matches, if they are few. */
async function fewMatchingVets(db, filters) {
  const [longest] = filters.words
    .filter((word) => INDEXABLE.test(word))
    .sort((a, b) => b.length - a.length);
  const { ids } = await db.one(...candidatesStatement(filters, longest, FEW_VETS + 1));
  return ids.length <= FEW_VETS ? ids : null;
}

const placeOf = ({ id, nextSlots: [first] }) => [first ? first * SECOND : LAST_NUMBER, id];

function presentCard(card, date) {
  const nextSlots = card.nextSlots
    .map((seconds) => seconds * SECOND)
    .filter((startAt) => !date || dateOfDay(localDay(card.timezone, startAt)) === date)
    .map((startAt) =>
      presentSlot({ startAt, utcOffsetMinutes: utcOffsetMinutes(card.timezone, startAt) }),
    );
  return { ...card, nextSlots };
}

/** Listed vets, soonest free slot first. */
export async function searchVets(db, { city, species, date, q, cursor, limit }, now) {
  const [startAt = 0, vetId] = readCursor(cursor, 'number', 'id');
  const filters = { cityKey: fold(city ?? ''), species, date, words: wordPatterns(q) };
  if (filters.words.length > 0) filters.vetIds = await fewMatchingVets(db, filters);
  const window = windowOn(date, now);
  const after =
    startAt < window.from ? { startAt: window.from, vetId: FIRST_ID } : { startAt, vetId };
  const { cards } = await db.one(...pageStatement(filters, { window, after, limit }));
  return pageOf(cards, limit, placeOf, (card) => presentCard(card, date));
}
