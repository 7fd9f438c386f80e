import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((dir) => NAMES.map((name) => path.join(dir, name)))
    .find(existsSync);
  if (!executablePath) throw new Error(`The browser tests need ${NAMES.join(' or ')} on PATH.`);
  return chromium.launch({ executablePath });
}
