import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const FORMATS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Puts a .br and a .gz beside each script and font, for the server to send as they are. */
export async function compress(dir) {
  const names = (await readdir(dir, { recursive: true })).filter((name) =>
    /\.(js|ttf)$/.test(name),
  );
  await Promise.all(
    names.map(async (name) => {
      const file = path.join(dir, name);
      const content = await readFile(file);
      for (const [ending, pack] of Object.entries(FORMATS))
        await writeFile(`${file}.${ending}`, await pack(content));
    }),
  );
}
