import path from 'node:path';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/import/',
  build: {
    outDir: path.resolve(import.meta.dirname, '../dist/import'),
    emptyOutDir: true,
    // React Query's "use client" means nothing here.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
