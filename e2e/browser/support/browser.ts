import fs from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium on PATH. With none, Playwright looks for its own. */
export const chromiumPath = () =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(file => fs.existsSync(file));

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'UTC',
};

/** The folder that holds the built `web` and `import` pages. */
export const PAGES_DIR = path.resolve(process.env.PAGES_DIR ?? 'dist');
