import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/{support,acceptance,system,components}/**'];
const REACT_FILES = ['apps/{mobile,admin}/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'];
const HERMES_FILES = ['apps/mobile/src/**', 'dev/app/**', 'packages/**'];

const MISSING_IN_HERMES = [
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { property: 'toSorted' },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', 'test-results/', '**/generated-types.ts']),
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { 'import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': 'error',
      'import-sort/exports': 'error',
      'max-lines': ['error', 300],
      'no-duplicate-imports': 'error',
      'no-warning-comments': 'error',
      'object-shorthand': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false, fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: REACT_FILES,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: the index bundles every icon.',
            },
          ],
        },
      ],
    },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({
          ...entry,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
);
