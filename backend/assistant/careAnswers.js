import { SPECIES } from '../../rules/pets.js';
import { CARE_ANSWERS, repairSpelling, searchAnswers } from './answerIndex.js';
import { speciesNamedIn } from './species.js';
import { wordsOf } from './spelling.js';

export const REPLIES = {
  noGoodAnswer:
    'I don’t have a good answer to that. I cover everyday health, feeding and grooming. If your pet seems unwell, phone a vet.',
  whichAnimal: 'That depends on the animal. Choose the pet that you mean, and ask again.',
  doNotWait:
    'Phone your vet or an emergency clinic, and follow the guide meanwhile. Give no medicine unless a vet tells you to.',
};

const SENIOR_FROM_YEARS = { dog: 8, cat: 11, rabbit: 6 };
const ASKS_FOR_A_DOSE = /\b(dos(e|es|age|ing)|mg|milligrams?)\b/;
const DOSES = CARE_ANSWERS.find((answer) => answer.about === 'Medicines and doses');

const quote = ({ about, text }) => `${about}: ${text}`;

/** "My cat has fleas", asked with a dog chosen, must not get the dog's answer. */
function isAboutAnotherAnimal(words, pet) {
  const owned = speciesNamedIn(words.filter((_word, at) => ['my', 'our'].includes(words[at - 1])));
  return owned.length > 0 && !speciesNamedIn(words).includes(pet.species);
}

function findAnswer({ question, isEmergency, pet }) {
  const words = wordsOf(question).map(repairSpelling);
  if (ASKS_FOR_A_DOSE.test(words.join(' '))) return quote(DOSES);

  const matches = searchAnswers(words);
  const named = pet && !isAboutAnotherAnimal(words, pet) ? [pet.species] : speciesNamedIn(words);
  const species = named.length > 0 ? [...named, pet?.species].filter(Boolean) : SPECIES;
  const fits = (answer) => species.every((one) => answer.species.includes(one));
  const isOneSpecies = new Set(species).size === 1;
  // Unless the animal is certain, a lesser match that happens to fit would dodge the question.
  const best = (isOneSpecies ? matches : matches.slice(0, 1)).find(fits);

  // Advice for a mild upset could talk someone out of going.
  if (isEmergency) return best?.warnsOfDanger ? quote(best) : REPLIES.doNotWait;
  if (best) return quote(best);
  return isOneSpecies || matches.length === 0 ? REPLIES.noGoodAnswer : REPLIES.whichAnimal;
}

function ageLine({ species, ageYears }) {
  if (ageYears == null) return null;
  if (ageYears < 1) return 'Young animals fall ill quickly, so call your vet early if in doubt.';
  return ageYears >= SENIOR_FROM_YEARS[species]
    ? 'At your pet’s age, mention even a small change to your vet.'
    : null;
}

function conditionsLine({ conditions }) {
  if (conditions.length === 0) return null;
  const listed = new Intl.ListFormat('en-GB').format(conditions);
  return `Your pet’s record lists ${listed}, so check with your vet.`;
}

/** The built-in answering component (see prompt.js). It looks answers up and writes none. */
export const careAnswers = {
  async answer(prompt) {
    const { pet, isEmergency } = prompt;
    return [findAnswer(prompt), pet && conditionsLine(pet), pet && !isEmergency && ageLine(pet)]
      .filter(Boolean)
      .join('\n\n');
  },
};
