import type { Plugin } from 'vite';

const FIRST_FRAME = /app\/(src|web)\/|react-native-(svg|safe-area-context)\//;

/**
 * Points `react-native` at react-native-web. One library that takes its whole
 * index would put all of it into the first chunk, so the code of the first
 * frame gets an index of its own, which can be shaken.
 */
export const reactNativeWeb = (): Plugin => ({
  name: 'react-native-web',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native$/ },
    async handler(_name, importer = '') {
      const index = await this.resolve('react-native-web', importer);
      return index && FIRST_FRAME.test(importer)
        ? { id: `${index.id}?own`, moduleSideEffects: false }
        : index;
    },
  },
});
