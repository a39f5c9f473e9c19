const notInHermes = 'Hermes, the phone’s JavaScript engine, lacks this.';

const iteratorSources = '/^(keys|values|entries|matchAll)$/';
const iteratorHelpers =
  '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';

const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'globalThis', property: 'crypto' },
      ...[
        'Segmenter',
        'RelativeTimeFormat',
        'ListFormat',
        'DisplayNames',
        'Locale',
      ].map(property => ({ object: 'Intl', property })),
    ].map(ban => ({ ...ban, message: notInHermes })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'Literal[regex.flags=/v/]',
      'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
      `MemberExpression[property.name=${iteratorHelpers}][object.callee.property.name=${iteratorSources}]:not([object.callee.object.name="Object"])`,
    ].map(selector => ({ selector, message: notInHermes })),
  ],
};

const hermesGlobals = ['crypto', 'Iterator'].map(name => ({
  name,
  message: notInHermes,
}));
const browserGlobals = ['window', 'document', 'navigator', 'localStorage'].map(
  name => ({ name, message: 'Browser APIs belong in a .web.js twin.' }),
);

// Each layer, and the layers that it must not import.
const appLayers = ['src/app', 'src/screens', 'src/games', 'src/hooks'];
const forbiddenImports = {
  rules: ['src', 'server', 'scripts'],
  server: ['src', 'scripts'],
  src: ['server', 'scripts'],
  'src/services': [...appLayers, 'src/ui'],
  'src/ui': [...appLayers, 'src/services'],
  'src/utils': [...appLayers, 'src/services', 'src/ui'],
  'src/hooks': ['src/app', 'src/screens', 'src/games'],
  'src/games': ['src/app', 'src/screens'],
  'src/screens': ['src/app'],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['i18next', 'import'],
  env: { es2022: true },
  ignorePatterns: ['/build/', '/data/', '/android/', '/ios/', '!.eslintrc.cjs'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'import/no-restricted-paths': [
      'error',
      {
        zones: Object.entries(forbiddenImports).map(([target, from]) => ({
          target,
          from,
        })),
      },
    ],
  },
  overrides: [
    { files: ['*.cjs'], parserOptions: { ecmaVersion: 2022 } },
    {
      files: ['src/**', 'rules/**', 'index.js'],
      rules: {
        ...hermesRules,
        'no-restricted-globals': ['error', ...hermesGlobals, ...browserGlobals],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                'aria-label',
                'accessibility(Label|Hint)',
                'label',
                'title',
                'subtitle',
                'message',
                'hint',
                'placeholder',
              ],
            },
          },
        ],
      },
    },
    {
      files: ['src/**/*.web.js', 'src/**/*.web.jsx'],
      env: { browser: true },
      rules: { 'no-restricted-globals': 'off' },
    },
    {
      files: [
        'server/**',
        'scripts/**',
        '__tests__/**',
        '*.cjs',
        '*.config.js',
      ],
      env: { node: true },
    },
    { files: ['__tests__/**'], env: { jest: true } },
    {
      files: ['__tests__/browser/**', 'scripts/bench/**'],
      env: { browser: true },
    },
  ],
};
