import { build } from 'esbuild';
import { expect, test } from 'vitest';

test.each([
  ['a browser', ['.web.ts', '.ts'], []],
  ['a phone', ['.ts'], ['@react-native-async-storage/async-storage']],
])(
  'reading the first frame in %s loads only its storage',
  async (_where, resolveExtensions, libraries) => {
    const { metafile } = await build({
      entryPoints: ['app/src/services/storage/firstFrame.ts'],
      bundle: true,
      packages: 'external',
      resolveExtensions,
      metafile: true,
      write: false,
    });
    const imported = Object.values(metafile.outputs).flatMap(({ imports }) =>
      imports.map(({ path }) => path),
    );
    expect(imported).toEqual(libraries);
  },
);
