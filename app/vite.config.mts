import path from 'node:path';
import { defineConfig } from 'vite';
import { compiledCode } from './web/build/compiledCode.mts';
import { webFonts } from './web/build/fonts.mts';
import { optionalRequires } from './web/build/optionalRequires.mts';
import { pageStyle } from './web/build/pageStyle.mts';
import { reactNativeWeb } from './web/build/reactNativeWeb.mts';
import { worklets } from './web/build/worklets.mts';

const here = import.meta.dirname;
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig({
  root: path.join(here, 'web'),
  publicDir: false,
  plugins: [
    reactNativeWeb(),
    optionalRequires(),
    worklets(),
    pageStyle(),
    compiledCode(),
    webFonts(path.join(here, 'src')),
  ],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: {
      'react-native-screens': path.join(here, 'web/screens.tsx'),
      '@babel/runtime/helpers/objectSpread2': path.join(
        here,
        'web/objectSpread.ts',
      ),
    },
    extensions: [
      ...extensions.map(end => `.web${end}`),
      ...extensions,
      '.json',
    ],
  },
  build: {
    outDir: path.join(here, '../dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    modulePreload: { polyfill: false },
    chunkSizeWarningLimit: 1000,
    rolldownOptions: {
      // React Native packages publish JSX in `.js` files.
      moduleTypes: { '.js': 'jsx' },
      // Their 'use client' lines mean nothing without server components, and
      // notes on build time mean nothing to whoever starts the server.
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
});
