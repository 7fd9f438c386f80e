import { readFile, writeFile } from 'node:fs/promises';

/**
 * Expo makes the page wait for the script that later screens share. This turns it into a link,
 * which src/utils/loadSharedScript.js runs before the first of those screens.
 */
export async function deferSharedScript(page) {
  const html = await readFile(page, 'utf8');
  await writeFile(
    page,
    html.replace(
      /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/,
      '<link id="shared-script" rel="preload" as="script" fetchpriority="low" href="$1">',
    ),
  );
}
