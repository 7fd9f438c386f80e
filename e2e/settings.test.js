import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newOwner, uniqueEmail } from '../backend/testing/people.js';
import { MINUTE } from '../rules/time.js';
import {
  assertAccessible,
  DESKTOP,
  enterCode,
  field,
  heading,
  press,
  radio,
  screenshot,
  see,
  signInThroughScreens,
  startApp,
} from './support/index.js';

const app = await startApp();

test('an owner changes their profile, reminder and email', async () => {
  const owner = await newOwner(app.url);
  const page = await app.open({ as: owner, path: '/settings' });
  await field(page, 'Phone').fill('0117 496 0999');
  await assertAccessible(page);
  await screenshot(page, 'settings');
  await press(page, 'Save profile');
  await see(page, 'Profile saved.');
  await radio(page, '2 hours').click();

  const email = uniqueEmail();
  await press(page, 'Change email');
  await field(page, 'New email').fill(email);
  await press(page, 'Send code');
  await enterCode(page);
  await see(page, 'Your email was changed.');
  await page.setViewportSize(DESKTOP);
  await screenshot(page, 'settings-desktop');

  const saved = await owner.get('/users/v1/me');
  assert.deepEqual(
    [saved.phone, saved.reminderLeadHours, saved.email],
    ['0117 496 0999', 2, email],
  );
});

test('11. Re-authentication', async () => {
  const { user } = await newOwner(app.url);
  const isRecorded = async () =>
    Boolean(
      await app.db.one('SELECT FROM users WHERE id = $1 AND deletion_requested_at IS NOT NULL', [
        user.id,
      ]),
    );
  const page = await app.open({ path: '/settings' });
  await signInThroughScreens(page, user.email);
  await press(page, 'Request data deletion');
  await app.advance(20 * MINUTE);
  await heading(page, 'Delete your data').waitFor();
  await assertAccessible(page);
  await screenshot(page, 'delete-account');
  await press(page, 'Delete my data');
  await press(page, 'Delete');

  await see(page, /Enter the code we sent/);
  assert.equal(await isRecorded(), false);
  await enterCode(page);
  await heading(page, 'Sign in').waitFor();
  assert.equal(await isRecorded(), true);

  await signInThroughScreens(page, user.email);
  await heading(page, 'Keep your account?').waitFor();
  await assertAccessible(page);
  await screenshot(page, 'restore-account');
  await press(page, 'Undo the deletion');
  await heading(page, 'Home').waitFor();
  assert.equal(await isRecorded(), false);
});
