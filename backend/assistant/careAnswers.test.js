import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SPECIES } from '../../rules/pets.js';
import { CARE_ANSWERS } from './answerIndex.js';
import { careAnswers, REPLIES } from './careAnswers.js';

const ask = (question, species, { isEmergency = false, ...pet } = {}) =>
  careAnswers.answer({
    question,
    isEmergency,
    pet: species ? { species, ageYears: 3, conditions: [], ...pet } : null,
  });

for (const [question, species, about] of [
  ['is grain free food actually better', 'dog', 'Grain-free food'],
  ['is it ok to give cats milk', null, 'Milk and dairy'],
  ['how much hay and pellets does a bunny need', null, 'What to feed a rabbit'],
  ['how much should a 10kg dog eat per day', 'dog', 'How much to feed a dog'],
  ['What should I feed her?', 'cat', 'How much to feed a cat'],
  ['do guinea pigs need vitamin c', 'other', 'Feeding guinea pigs'],
  ['husky shedding everywhere should i shave him', null, 'Brushing and shedding in dogs'],
  ['How often should I bathe him?', 'dog', 'Bathing a dog'],
  ['How often should I bathe him?', 'rabbit', 'Bathing a rabbit'],
  ['when are her VACINATIONS due', 'cat', 'Vaccinations for cats'],
  ['can i use my dog’s flea drops on the cat', 'cat', 'Fleas on cats'],
  ['how many hours sleep does a parrot need', 'bird', 'Sleep for birds'],
  ['how do I trim nails', null, 'Trimming nails'],
  ['how many mg of wormer for a puppy', 'dog', 'Medicines and doses'],
  ['how much benadryl can he have', 'dog', 'Medicines and doses'],
]) {
  test(`“${question}” (${species ?? 'no pet'}) finds ${about}`, async () => {
    assert.equal((await ask(question, species)).split(':')[0], about);
  });
}

test('every answer can be found, and no pet is given one for another species', async () => {
  for (const answer of CARE_ANSWERS) {
    for (const species of SPECIES) {
      const text = await ask(answer.about, species);
      const given = CARE_ANSWERS.find((other) => text.includes(other.text));
      if (answer.species.includes(species)) assert.equal(given?.about, answer.about);
      else assert.ok(!given || given.species.includes(species), `${species}: ${answer.about}`);
    }
  }
});

test('no answer gives a dose', () => {
  for (const { text } of CARE_ANSWERS) assert.doesNotMatch(text, /\d\s*(mg|ml|g|tablets?)\b/i);
});

test('it says so when it has no good answer, or cannot tell which animal is meant', async () => {
  assert.equal(await ask('is Lily a good name for a kitten', 'cat'), REPLIES.noGoodAnswer);
  assert.equal(await ask('what is the capital of France?'), REPLIES.noGoodAnswer);
  assert.equal(await ask('which flea treatment?'), REPLIES.whichAnimal);
  assert.equal(await ask('my cat has fleas', 'dog'), REPLIES.whichAnimal);
});

test('the pet’s conditions and age add a line each', async () => {
  const text = await ask('treats?', 'cat', { conditions: ['diabetes', 'asthma'], ageYears: 14 });
  assert.match(text, /lists diabetes and asthma, so check with your vet\.\n\nAt your pet’s age/);
  assert.match(await ask('treats?', 'dog', { ageYears: 0.3 }), /Young animals/);
  assert.doesNotMatch(await ask('treats?', 'dog', { ageYears: null }), /\n/);
});

test('an emergency gets a warning or nothing, never home care', async () => {
  assert.equal(await ask('vomiting blood', 'dog', { isEmergency: true }), REPLIES.doNotWait);
  assert.match(await ask('poisonous plants?', 'cat', { isEmergency: true }), /^Dangerous plants/);
});
