import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writePost } from '../backend/testing/forum.js';
import { newOwner } from '../backend/testing/people.js';
import { see, SMALL_PHONE, startApp, text } from './support/index.js';

const app = await startApp();
const POSTS = 200;

/** Runs in the page: notes the posts that are drawn, and moves on by a screenful once one is in view. */
function scrollUntilSeen({ list, count }) {
  const seen = (window.seenPosts ??= new Set());
  const { top, bottom } = list.getBoundingClientRect();
  const cards = [...list.querySelectorAll('[role=button]')].filter(({ textContent }) =>
    textContent.startsWith('Question'),
  );
  const places = cards.map((card) => card.getBoundingClientRect());
  cards.forEach(({ textContent }) => seen.add(textContent));
  if (places.some((place) => place.bottom > top && place.top < bottom)) {
    list.scrollTop += list.clientHeight;
  }
  return seen.size === count;
}

test('a long list draws every row on the way to its end', async () => {
  const owner = await newOwner(app.url);
  for (let number = 1; number <= POSTS; number++) {
    await writePost(owner, {
      title: `Question ${number}`,
      body: 'Why? '.repeat(1 + (number % 20)),
    });
  }
  const page = await app.open({ as: owner, path: '/forum', size: SMALL_PHONE });
  await see(page, /^Question/);
  const list = await text(page, /^Question/)
    .first()
    .evaluateHandle((element) => {
      while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
      return element;
    });

  await page.waitForFunction(scrollUntilSeen, { list, count: POSTS }, { timeout: 60_000 });
  assert.equal(await text(page, 'Show more').count(), 0);
  assert.ok((await text(page, /^Question/).count()) < POSTS / 4, 'Rows left behind are let go.');
});
