import { createRequire } from 'node:module';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);

/**
 * Runs the worklets Babel plugin, without which animations freeze with no
 * error. Babel is slow, so it sees only files that can hold a worklet.
 */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(app\/src|react-native-(reanimated|worklets|gesture-handler))\/.*\.(js|tsx?)$/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue|with(Timing|Spring|Decay)\(|Gesture[.(]/,
    },
    async handler(source, filename) {
      const { code } = await require('@babel/core').transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {
          plugins: [
            ...(filename.endsWith('.ts') ? [] : ['jsx']),
            ...(filename.endsWith('.js') ? [] : ['typescript']),
          ],
        },
        plugins: [
          [
            require.resolve('react-native-worklets/plugin'),
            { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
          ],
        ],
      });
      return { code, map: null };
    },
  },
});
