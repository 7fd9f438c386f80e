import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import grooming from './answers/grooming.json' with { type: 'json' };
import health from './answers/health.json' with { type: 'json' };
import nutrition from './answers/nutrition.json' with { type: 'json' };
import { ANIMAL_WORDS } from './species.js';
import { createSpellingRepair, wordsOf } from './spelling.js';

export const CARE_ANSWERS = [...health, ...nutrition, ...grooming];

// Species are matched separately, so their names say nothing about the subject.
const IGNORED_WORDS = new Set(
  `, . a an and at for how in of on or the to too what safe
   dog dogs cat cats rabbit rabbits bird birds`.split(/\s+/),
);

// These turn up in all sorts of questions, so one alone finds nothing.
const WEAK_TERMS = new Set(
  `eat food much daily breath lick new change night hours free fast quick hot cut box spot play run
   walk outside dry wet dark cover chew smell own soft loose ball lily garden cream fish chicken paw
   hair coat blood bottom bum drink water season heat guinea hamster gerbil clip hiding`
    .split(/\s+/)
    .map(stemmer),
);

const isConvincing = ({ match }) =>
  Object.keys(match).length > 1 ||
  Object.entries(match).some(
    ([term, fields]) => fields.includes('keywords') && !WEAK_TERMS.has(term),
  );

const index = new MiniSearch({
  fields: ['about', 'keywords'],
  tokenize: wordsOf,
  processTerm: (word) => (IGNORED_WORDS.has(word) ? null : stemmer(word)),
  searchOptions: { filter: isConvincing, boostTerm: (term) => (WEAK_TERMS.has(term) ? 0.3 : 1) },
});
index.addAll(CARE_ANSWERS.map((answer, id) => ({ ...answer, id })));

export const repairSpelling = createSpellingRepair([
  ...CARE_ANSWERS.flatMap(({ about, keywords }) => wordsOf(`${about} ${keywords}`)),
  ...ANIMAL_WORDS,
]);

/** The answers that these words could be asking for, best first, for any species. */
export const searchAnswers = (words) =>
  index.search([...new Set(words)].join(' ')).map(({ id }) => CARE_ANSWERS[id]);
