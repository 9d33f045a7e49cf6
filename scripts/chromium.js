import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser that CHROMIUM names, else one on the PATH, else Playwright's own. */
export const findChromium = () =>
  process.env.CHROMIUM ??
  [
    ...(process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(dir => NAMES.map(name => join(dir, name))),
    chromium.executablePath(),
  ].find(file => existsSync(file));
