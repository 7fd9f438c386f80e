import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSpellingRepair, wordsOf } from './spelling.js';

test('accents and apostrophes of any kind are dropped', () => {
  assert.deepEqual(wordsOf("Can’t, can´t, canʼt, can't"), 'cant , cant , cant , cant'.split(' '));
  assert.deepEqual(wordsOf('Pâté\u00a0pa\u0302te\u0301'), ['pate', 'pate']);
});

test('symbols and other scripts add no words to be repaired and matched', () => {
  assert.deepEqual(wordsOf('ate🍫grapes \ufdfa \ufdfd 猫 ㎯'), ['ate', 'grapes']);
});

test('a slip is repaired, even when it changes several letters but not the sound', () => {
  const repair = createSpellingRepair(['chocolate', 'seizure', 'xylitol']);
  const typed = ['choclate', 'seezyur', 'xilatol', 'qwrtzk'];
  assert.deepEqual(typed.map(repair), ['chocolate', 'seizure', 'xylitol', 'qwrtzk']);
});
