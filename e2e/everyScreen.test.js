import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { everyScreen, findOverflow } from './support/everyScreen.js';
import { assertAccessible, DESKTOP, PHONE, SMALL_PHONE, startApp } from './support/index.js';

const SCREENS = new URL('../app/src/screens/', import.meta.url);

const app = await startApp();
const audiences = await everyScreen(app.url);

test('no screen is left out', async () => {
  const files = await readdir(SCREENS, { recursive: true });
  const sources = await Promise.all(
    files
      .filter((file) => file.endsWith('routes.js'))
      .map((file) => readFile(new URL(file, SCREENS), 'utf8')),
  );
  const declared = [...sources.join().matchAll(/\bname: '(\w+)'/g)].map(([, name]) => name);
  const visited = Object.values(audiences).flatMap(({ screens }) => Object.keys(screens));
  assert.deepEqual(new Set(visited), new Set(declared));
});

for (const [audience, { as, screens }] of Object.entries(audiences)) {
  test(`${audience}: every screen is accessible and fits 320, 390 and 1280`, async () => {
    const page = await app.open({ as, locale: 'en-US' });
    for (const [name, address] of Object.entries(screens)) {
      await page.goto(address);
      await page.getByRole('heading').first().waitFor();
      await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
      assert.equal(new URL(page.url()).pathname, address.split('?')[0]);
      assert.equal(await page.getByRole('button', { name: 'Retry' }).count(), 0, name);

      for (const size of [PHONE, DESKTOP, SMALL_PHONE]) {
        await page.setViewportSize(size);
        await assertAccessible(page);
        assert.deepEqual(await findOverflow(page), [], `${name} at ${size.width}`);
      }
    }
  });
}
