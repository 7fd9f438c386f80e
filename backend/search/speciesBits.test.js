import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SPECIES } from '../../rules/pets.js';
import { speciesBits } from './speciesBits.js';

test('every species has a bit of its own', () => {
  assert.equal(speciesBits(SPECIES), 2 ** SPECIES.length - 1);
});
