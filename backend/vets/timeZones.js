// Phones cannot list time zones, so the server searches them.
import { fold } from '../core/searchText.js';
import { utcOffsetMinutes } from '../core/zones.js';

// Intl lists these places under names that they have since dropped.
const RENAMED = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
};

// What people mean by a name that dozens of zones share, such as "Eastern Time".
const BEST_KNOWN = ['America/New_York', 'America/Chicago', 'America/Denver', 'America/Los_Angeles'];

const plain = (text) => fold(text.replace(/[_/]/g, ' '));

const nameOf = (timeZone, timeZoneName, now) =>
  new Intl.DateTimeFormat('en', { timeZone, timeZoneName })
    .formatToParts(now)
    .find((part) => part.type === 'timeZoneName').value;

function describe(listedAs, now) {
  const timezone = RENAMED[listedAs] ?? listedAs;
  const name = nameOf(listedAs, 'longGeneric', now);
  // The short name is most often the country's: "Germany Time".
  const aliases = [timezone, listedAs, name, nameOf(listedAs, 'shortGeneric', now)];
  return {
    timezone,
    name,
    place: plain(timezone.split('/').pop()),
    words: plain(aliases.join(' ')).split(' '),
  };
}

function closeness({ timezone, place, words }, text) {
  const isWholeWord = words.includes(text);
  const signs = [isWholeWord, isWholeWord, place.startsWith(text), BEST_KNOWN.includes(timezone)];
  return signs.filter(Boolean).length;
}

let zones;

/** Zones whose city, country or name ("Eastern Time") matches `q`, closest first. */
export function searchTimeZones({ q, limit }, now) {
  zones ??= Intl.supportedValuesOf('timeZone').map((zone) => describe(zone, now));
  const text = plain(q ?? '');
  const items = zones
    .filter(({ words }) =>
      text.split(' ').every((typed) => words.some((word) => word.startsWith(typed))),
    )
    .sort((a, b) => closeness(b, text) - closeness(a, text))
    .slice(0, limit)
    .map(({ timezone, name }) => ({
      timezone,
      name,
      utcOffsetMinutes: utcOffsetMinutes(timezone, now),
    }));
  return { items, nextCursor: null };
}
