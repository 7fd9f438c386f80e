import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inFeed, reportPost, writePost } from '../backend/testing/forum.js';
import { newAdmin, newOwner, newVet } from '../backend/testing/people.js';
import {
  assertAccessible,
  button,
  DESKTOP,
  field,
  goToTab,
  heading,
  press,
  screenshot,
  see,
  seeNo,
  startApp,
  tab,
} from './support/index.js';

const app = await startApp();

test('an owner posts, hears of a reply, edits and deletes', async () => {
  const [owner, vet] = [await newOwner(app.url), await newVet(app.url)];
  const page = await app.open({ as: owner, path: '/forum' });
  await tab(page, 'Grooming').click();
  await see(page, 'No posts here yet');
  await press(page, 'Write a post');
  await field(page, 'Title').fill('<b>Matted</b> fur');
  await field(page, 'Message').fill('Which brush works on a spaniel?');
  await assertAccessible(page);
  await screenshot(page, 'forum-editor');
  await press(page, 'Post');
  await heading(page, 'Post').waitFor();

  const [post] = (await vet.get('/forum/v1/posts?category=grooming')).items;
  await vet.post('/forum/v1/posts', { parentId: post.id, body: 'A slicker brush, gently.' });
  await see(page, 'A slicker brush, gently.');
  await assertAccessible(page);
  await screenshot(page, 'forum-thread');

  await press(page, 'Edit post');
  await field(page, 'Message').fill('Which comb works on a spaniel?');
  await press(page, 'Save');
  await heading(page, 'Post').waitFor();
  await see(page, 'Which comb works on a spaniel?');
  await press(page, 'Back');
  await see(page, '<b>Matted</b> fur');
  await assertAccessible(page);
  await screenshot(page, 'forum');

  await press(page, /Matted/);
  await press(page, 'Delete post');
  await press(page, 'Delete');
  await see(page, 'No posts here yet');
});

test('10. Report threshold', async () => {
  const [author, first, second, third] = await Promise.all(
    [1, 2, 3, 4].map(() => newOwner(app.url)),
  );
  const post = await writePost(author, { title: 'Cheap pills here' });
  await reportPost(first, post);
  await reportPost(second, post);

  const page = await app.open({ as: third, path: '/forum' });
  await press(page, /Cheap pills here/);
  await press(page, 'Report post');
  await field(page, 'What is wrong?').fill('Selling medicine');
  await press(page, 'Send report');
  await see(page, 'Not available');
  await press(page, 'Back');
  await see(page, 'No posts here yet');

  await see(await app.open({ as: author, path: '/forum' }), 'Hidden by moderation');

  const admin = await app.open({ as: await newAdmin(app.url), size: DESKTOP });
  await goToTab(admin, 'Reports');
  await see(admin, 'Cheap pills here');
  await see(admin, 'Selling medicine');
  await assertAccessible(admin);
  await screenshot(admin, 'reports-desktop');
  await button(admin, 'Dismiss').click();
  await seeNo(admin, 'Cheap pills here');
  assert.ok(await inFeed(first, post));
});
