import type { Plugin } from 'vite';

/**
 * Preloads the entry as a plain script. Chromium then reuses the code that it
 * compiled at an earlier launch, which it does not do for a module as such.
 */
export const compiledCode = (): Plugin => ({
  name: 'compiled-code',
  transformIndexHtml: {
    order: 'post',
    handler: html =>
      html.replace(
        /<script type="module" crossorigin src="(.+?)">/,
        '<link rel="preload" as="script" crossorigin href="$1">$&',
      ),
  },
});
