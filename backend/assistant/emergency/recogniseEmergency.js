import { ANIMAL_WORDS, speciesNamedIn } from '../species.js';
import { createSpellingRepair, wordsOf } from '../spelling.js';
import { ALARMING_WEIGHT, BARE_REPORT_WEIGHT, CLUES, TONES } from './clues.js';
import { CONCEPTS } from './concepts.js';
import { FILLERS, HAPPENING, HARMLESS_PHRASES, LONG_AGO, SUPPOSING } from './context.js';
import { DANGER_SIGNS, EMERGENCY_WORDS } from './dangerSigns.js';
import { HAZARDS } from './hazards.js';
import { createPhraseBook } from './phrases.js';

const book = createPhraseBook({ ...CONCEPTS, ...HAZARDS });
const compile = (entry) => ({ ...entry, when: book.regex(entry.when) });
const emergencyWords = EMERGENCY_WORDS.map(compile);
const dangerSigns = DANGER_SIGNS.map((sign) => ({ ...sign, when: book.combinations(sign.when) }));
const clues = CLUES.map(compile);
const tones = TONES.map(compile);
const harmless = book.regex(HARMLESS_PHRASES);

const [not, filler, supposing, longAgo, happening] = [
  'NOT',
  FILLERS,
  SUPPOSING,
  LONG_AGO,
  HAPPENING,
].map(book.pattern);
const sameClause = `(?: (?!${happening}\\b)[^ ,.]+){0,8} `;
const deniedBefore = new RegExp(`\\b${not}(?: ${filler}| [a-z]+ (?:or|nor)){0,3} $`);
const unrealBefore = new RegExp(`\\b(?:${supposing}|${longAgo})${sameClause}$`);
const overAfter = new RegExp(`^${sameClause}${longAgo}\\b`);

const repairSpelling = createSpellingRepair([...book.vocabulary, ...ANIMAL_WORDS]);

/** Whether the text says that this is so now: not denied, supposed or long past. */
function reports(text, regex) {
  for (const match of text.matchAll(regex)) {
    const before = text.slice(0, match.index);
    const after = text.slice(match.index + match[0].length);
    if (!deniedBefore.test(before) && !unrealBefore.test(before) && !overAfter.test(after)) {
      return true;
    }
  }
  return false;
}

/** With no species known, signs that are special to one are left out and poisons all count. */
function concerns({ only, except }, species) {
  if (only) return species.some((one) => only.includes(one));
  return !except || species.length === 0 || species.some((one) => !except.includes(one));
}

const weightOf = (entries) => entries.reduce((sum, entry) => sum + entry.weight, 0);
const mentions = (text, { when }) => text.search(when) >= 0;

/** The first clue, if the clues and the tone together are alarming. */
function weighClues(text) {
  const found = clues.filter((clue) => reports(text, clue.when));
  const tone = tones.filter((entry) => mentions(text, entry));
  const isBareReport = weightOf(found) > 1 && tone.every((entry) => entry.weight > 0);
  const weight = weightOf(found) + weightOf(tone) + (isBareReport ? BARE_REPORT_WEIGHT : 0);
  return weight >= ALARMING_WEIGHT ? found[0] : undefined;
}

/**
 * The guide topic for a question that describes an emergency, or null.
 * `petSpecies` is the chosen pet's, if any; animals that the question names count as well.
 */
export function recogniseEmergency(question, petSpecies) {
  const words = wordsOf(question).map(repairSpelling);
  const species = [petSpecies, ...speciesNamedIn(words)].filter(Boolean);
  const wholeText = words.join(' ');
  const text = wholeText.replace(harmless, '_');

  const found =
    dangerSigns.find(
      (sign) =>
        concerns(sign, species) &&
        sign.when.some((parts) => parts.every((part) => reports(text, part))),
    ) ??
    emergencyWords.find((word) => mentions(wholeText, word)) ??
    weighClues(text);
  if (!found) return null;
  const { topic = 'other' } = found;

  // First aid written for dogs and cats, such as chest presses, would injure a bird.
  const isBird = species.length > 0 && species.every((one) => one === 'bird');
  return isBird && !['poisoning', 'burns'].includes(topic) ? 'birds' : topic;
}
