import { test } from 'node:test';
import { startOpenIdProvider } from '../backend/testing/openIdProvider.js';
import { newOwner } from '../backend/testing/people.js';
import {
  assertAccessible,
  button,
  enterCode,
  heading,
  press,
  screenshot,
  see,
  startApp,
} from './support/index.js';

const provider = await startOpenIdProvider();
const app = await startApp({ socialProviders: [provider.settings] });

test('a social identity proves its address once, and after that signs straight in', async () => {
  const { user } = await newOwner(app.url);
  provider.claims = { sub: 'robin', email: user.email };

  const first = await app.open();
  await button(first, 'Continue with Example ID').waitFor();
  await assertAccessible(first);
  await screenshot(first, 'sign-in-social');
  await press(first, 'Continue with Example ID');
  await see(first, `We sent a code to ${user.email}.`);
  await enterCode(first);
  await see(first, 'Biscuit');

  const second = await app.open();
  await press(second, 'Continue with Example ID');
  await heading(second, 'Home').waitFor();
});

test('a token for another app signs nobody in', async () => {
  provider.claims = { sub: 'robin', aud: 'another-app' };
  const page = await app.open();
  await press(page, 'Continue with Example ID');
  await see(page, 'Example ID did not confirm who you are. Try again.');
});
