/** Each layer may import only the layers after it. */
const layered = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: [layer].flat().map(name => `${root}/${name}`),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map(name => `${root}/${name}`),
  }));

const packageBoundaries = [
  { target: './core', from: ['./app', './server', './import-page'] },
  { target: './app', from: ['./server', './import-page'] },
  { target: './server', from: ['./app', './import-page'] },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'prettier'],
  plugins: ['import'],
  ignorePatterns: ['dist', 'node_modules', 'app/android', 'app/ios'],
  env: { es2022: true },
  settings: {
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.js', '.mjs'] },
    },
    'import/ignore': ['node_modules'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
  },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...packageBoundaries,
          ...layered('./app/src', [
            'navigation',
            'screens',
            'components',
            'hooks',
            'store',
            'services',
            ['styles', 'config', 'i18n'],
          ]),
          ...layered('./server/src', [
            ['routes', 'jobs'],
            'middleware',
            'services',
            ['db', 'feeds'],
            'config',
          ]),
        ],
      },
    ],
  },
  overrides: [
    // TypeScript checks these, with Node's names.
    { files: ['*.mts'], rules: { 'no-undef': 'off' } },
    // The server has no React: `Sequelize.useCLS` is not a hook.
    { files: ['server/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.js', '*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module' },
    },
    {
      files: ['app/src/**', 'import-page/src/**'],
      excludedFiles: ['app/src/styles/theme.ts'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
            message: 'Colours live in app/src/styles/theme.ts.',
          },
        ],
      },
    },
    {
      // A test may drive its subject from any layer.
      files: ['*.test.ts', '*.test.tsx'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
