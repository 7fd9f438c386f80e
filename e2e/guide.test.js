import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, newAdmin, newOwner, newVet, samplePhoto } from '../backend/testing/people.js';
import { MINUTE } from '../rules/time.js';
import {
  assertAccessible,
  button,
  choosePhoto,
  DESKTOP,
  enterCode,
  field,
  goToTab,
  heading,
  press,
  screenshot,
  see,
  seeNo,
  SMALL_PHONE,
  startApp,
} from './support/index.js';

const app = await startApp();
const OFFLINE = 'Connect to the internet to open the emergency guide';

test('8. Offline guide', async () => {
  const page = await app.open({ as: await newOwner(app.url) });
  await button(page, 'Emergency').waitFor();
  await page.context().setOffline(true);
  await press(page, 'Emergency');

  await see(page, OFFLINE);
  await press(page, 'Retry');
  await see(page, OFFLINE);
  await screenshot(page, 'guide-offline');

  await page.context().setOffline(false);
  await press(page, 'Choking');
  await see(page, 'Check whether air is getting in.');

  await page.context().setOffline(true);
  await see(page, OFFLINE);
  await seeNo(page, 'Check whether air is getting in.');
});

test('the offline message also shows when the guide’s script never arrived', async () => {
  const page = await app.open();
  await page.route(/\/Guide-\w+\.js$/, (route) => route.abort());
  await page.reload();
  await press(page, 'Emergency Guide');
  await see(page, OFFLINE);

  await page.unrouteAll();
  await press(page, 'Retry');
  await button(page, 'Choking').waitFor();
});

test('the guide opens from the sign-in screen, and an article survives a reload', async () => {
  const page = await app.open({ size: SMALL_PHONE });
  await press(page, 'Emergency Guide');
  await button(page, 'Seizures').waitFor();
  await assertAccessible(page);
  await press(page, 'Seizures');
  await heading(page, 'Seizures').waitFor();
  await page.reload();

  await see(page, 'Call a vet now');
  await see(page, 'No vet has reviewed this article');
  assert.equal(await page.getByRole('listitem').count(), 5);
  await assertAccessible(page);
  await screenshot(page, 'guide-article-small');
});

test('the banner names the clinic of the owner’s latest visit', async () => {
  const owner = await newOwner(app.url);
  await book(owner, await newVet(app.url));
  const page = await app.open({ as: owner, path: '/guide' });
  await button(page, 'Call Harbourside Vets').waitFor();
  await see(page, /\+44 117 496 0123\. If nobody answers.* emergency clinic/);
});

test('an administrator writes, illustrates and publishes an article that anyone can read', async () => {
  const page = await app.open({ as: await newAdmin(app.url), size: DESKTOP });
  await goToTab(page, 'Guide');
  await press(page, 'New article');
  await field(page, 'Title').fill('Grass <b>seeds</b>');
  await field(page, 'Topic').fill('Seeds');
  await field(page, 'Step 1').fill('Look between the toes.');
  const buffer = await samplePhoto(400, 300).png().toBuffer();
  await choosePhoto(page, { name: 'paw.png', mimeType: 'image/png', buffer });
  await button(page, 'Change photo').waitFor();
  await press(page, 'Add a step');
  await field(page, 'Step 2').fill('Phone a vet.');
  await press(page, 'Move step 2 up');
  await assertAccessible(page);
  await press(page, 'Save');

  await press(page, 'Grass <b>seeds</b>, draft');
  await page.getByRole('switch', { name: 'Published' }).click();
  await app.advance(20 * MINUTE);
  await press(page, 'Save');
  await enterCode(page);
  await see(page, 'Article published');

  const reader = await app.open({ path: '/guide' });
  await press(reader, 'Grass <b>seeds</b>');
  await reader.getByRole('img', { name: 'Picture for step 2' }).waitFor();
  assert.deepEqual(await reader.getByRole('listitem').allTextContents(), [
    '1Phone a vet.',
    '2Look between the toes.',
  ]);
  await screenshot(reader, 'guide-article-picture');
});
