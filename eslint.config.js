const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only the ones after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'db',
  'data',
  'domain',
  'theme',
].map((layer) => `./src/${layer}`);

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
  message: 'Imports run down the layers, never up. See docs/architecture.md.',
}));

const devZone = {
  target: ['./src', './modules', './content', './App.tsx', './index.ts'],
  from: ['./dev', './test', './e2e', './bench'],
  message: 'The release has to work with dev/ deleted.',
};

const lucideBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/…; the index adds 2 MB.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, devZone] }],
      'no-restricted-imports': ['error', { paths: [lucideBarrel] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='expo-sqlite'] Identifier[name=/Sync$/]",
          message: "SQLite's synchronous API fails in the browser and blocks the phone's UI.",
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', '@react*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Rules take a random source.' },
      ],
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
