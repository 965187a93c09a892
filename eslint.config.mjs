import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jestPlugin from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

/** A layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'utils',
  'theme',
  'types',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `src/${higherLayer}`),
}));

const screenGroupZones = readdirSync('src/screens').map(group => ({
  target: `src/screens/${group}`,
  from: 'src/screens',
  except: [group],
}));

const NON_TEXT_ELEMENT = 'JSXElement:not([openingElement.name.name=/^(Typography|Text|Badge)$/])';

const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'test/**'];

export default typescriptEslint.config(
  {
    ignores: [
      'android',
      'ios',
      'server',
      'build',
      'games/dist',
      'test-results',
      'src/store/api/generatedApi.ts',
    ],
  },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    plugins: { import: importPlugin },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/resolver': { typescript: true },
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  { files: ['App.tsx', 'src/**', 'dev/**'], ...reactHooks.configs.flat.recommended },
  {
    files: ['App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-syntax': [
        'error',
        {
          selector: `${NON_TEXT_ELEMENT} > JSXText[value=/\\S|^ +$/], ${NON_TEXT_ELEMENT} > JSXExpressionContainer > Literal`,
          message: 'A phone renders a string only inside a Text, although the preview accepts it.',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...screenGroupZones,
            { target: ['src', 'App.tsx'], from: ['dev', 'test'] },
            {
              target: ['App.tsx', ...LAYERS.slice(0, 5).map(layer => `src/${layer}`)],
              from: 'src/services/phone',
            },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map(name => ({
            name,
            allowTypeImports: true,
            message: 'Import a subpath: Metro bundles the whole barrel.',
          })),
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TEST_FILES, ...jestPlugin.configs['flat/recommended'] },
);
