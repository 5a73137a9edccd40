import type { Plugin } from 'vite';

/**
 * Turns two libraries' optional `require` calls into imports. One `require` of
 * an ES module makes the bundler wrap all that it imports, react-native-web
 * included, in functions that the first frame must then compile one by one.
 */
export const optionalRequires = (): Plugin => ({
  name: 'optional-requires',
  transform: {
    filter: {
      id: /(bottom-tabs\/.*\/ScreenFallback|gesture-handler\/.*\/reanimatedWrapper)\.js$/,
    },
    handler(source) {
      const imports: string[] = [];
      const code = source.replace(/require\((.+?)\)/g, (_, name) => {
        const local = `required${imports.length}`;
        imports.push(`import * as ${local} from ${name};`);
        return local;
      });
      return { code: imports.join('') + code, map: null };
    },
  },
});
