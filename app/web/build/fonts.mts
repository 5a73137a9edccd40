import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Plugin } from 'vite';
import { theme } from './theme.mts';

/** A font is read before the first frame, so it keeps only what text needs. */
const SUBSET = {
  targetFormat: 'woff',
  keepFeatures: ['kern', 'liga', 'mark', 'ccmp'],
  noHinting: true,
};

const require = createRequire(import.meta.url);
const subsetFont: (
  font: Buffer,
  text: string,
  options: typeof SUBSET,
) => Promise<Buffer> = require('subset-font');

const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = `${ICONS}/glyphmaps/MaterialDesignIcons.json`;
const USED_GLYPHS = '\0used-glyphs';

const WEIGHTS = {
  [theme.fonts.regular]: '400Regular',
  [theme.fonts.medium]: '500Medium',
  [theme.fonts.semiBold]: '600SemiBold',
  [theme.fonts.bold]: '700Bold',
};

type Range = [first: number, last: number];

/** English and the commonest signs: all that most screens need. */
const COMMON: Range[] = [
  [0x20, 0xa5],
  [0xb7, 0xb7],
  [0x2013, 0x2026],
  [0x202f, 0x202f],
  [0x20ac, 0x20ac],
  [0x2212, 0x2248],
];
/** More Latin, Greek, Cyrillic and signs, fetched only by a page that shows some. */
const RARE: Range[] = [
  [0xa6, 0x52f],
  [0x1e00, 0x1eff],
  [0x2000, 0x20cf],
];

const charactersOf = (ranges: Range[]) =>
  ranges
    .flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, at) =>
        String.fromCodePoint(first + at),
      ),
    )
    .join('');

/** Every icon whose name is a quoted string somewhere in the source. */
function glyphsUsedIn(folder: string): Record<string, number> {
  const all = new Map(Object.entries<number>(require(GLYPH_MAP)));
  const source = fs
    .readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => fs.readFileSync(path.join(folder, file), 'utf8'))
    .join('\n');
  const quoted = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return Object.fromEntries([...all].filter(([name]) => quoted.has(name)));
}

/** Serves Commissioner and the icon font, cut down to what is used. */
export function webFonts(sourceFolder: string): Plugin {
  const glyphs = glyphsUsedIn(sourceFolder);
  const faces = [
    {
      family: 'Icons',
      file: `${ICONS}/fonts/MaterialDesignIcons.ttf`,
      ranges: Object.values(glyphs).map((code): Range => [code, code]),
      preload: true,
    },
    ...Object.entries(WEIGHTS).flatMap(([family, weight]) =>
      // Where two ranges overlap, the later one serves.
      [RARE, COMMON].map(ranges => ({
        family,
        file: `@expo-google-fonts/commissioner/${weight}/Commissioner_${weight}.ttf`,
        ranges,
        preload: ranges === COMMON,
      })),
    ),
  ];
  const rules: string[] = [];
  const preloaded: string[] = [];

  return {
    name: 'web-fonts',
    enforce: 'pre',
    resolveId: {
      filter: { id: /MaterialDesignIcons\.json$/ },
      handler: () => USED_GLYPHS,
    },
    load: {
      filter: { id: /used-glyphs$/ },
      handler: () => `export default ${JSON.stringify(glyphs)}`,
    },
    async renderStart() {
      for (const { family, file, ranges, preload } of faces) {
        const source = await subsetFont(
          fs.readFileSync(require.resolve(file)),
          charactersOf(ranges),
          SUBSET,
        );
        const name = `${family}.woff`;
        const url = `/${this.getFileName(this.emitFile({ type: 'asset', name, source }))}`;
        const range = ranges
          .map(ends => `U+${ends.map(end => end.toString(16)).join('-')}`)
          .join();
        rules.push(
          `@font-face{font-family:${family};src:url(${url});${family === 'Icons' ? '' : `unicode-range:${range}`}}`,
        );
        if (preload) {
          preloaded.push(url);
        }
      }
    },
    transformIndexHtml: {
      order: 'post',
      handler: () => [
        { tag: 'style', children: rules.join(''), injectTo: 'head' },
        ...preloaded.map(href => ({
          tag: 'link',
          attrs: { rel: 'preload', as: 'font', href, crossorigin: true },
          injectTo: 'head' as const,
        })),
      ],
    },
  };
}
