import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FONT = 'MaterialCommunityIcons';

async function quotedWords(sourceDir) {
  const files = (await readdir(sourceDir, { recursive: true })).filter((file) =>
    file.endsWith('.js'),
  );
  const sources = await Promise.all(
    files.map((file) => readFile(path.join(sourceDir, file), 'utf8')),
  );
  return new Set(sources.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
}

/** Cuts the 1 MB icon font down to the icons whose names are quoted somewhere in the source. */
export async function subsetIcons(sourceDir, outputDir) {
  const words = await quotedWords(sourceDir);
  const allGlyphs = require(`${VENDOR}/glyphmaps/${FONT}.json`);
  const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => words.has(name)));
  const font = await subsetFont(
    await readFile(require.resolve(`${VENDOR}/Fonts/${FONT}.ttf`)),
    String.fromCodePoint(...Object.values(glyphs)),
    { targetFormat: 'sfnt', noLayoutClosure: true },
  );
  await mkdir(outputDir, { recursive: true });
  await writeFile(path.join(outputDir, `${FONT}.json`), `${JSON.stringify(glyphs, null, 2)}\n`);
  await writeFile(path.join(outputDir, `${FONT}.ttf`), font);
}
