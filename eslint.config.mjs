import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import a11y from 'eslint-plugin-react-native-a11y';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP = './apps/mobile';
const inSource = (names) => names.map((name) => `${APP}/src/${name}`);

// A layer may import those after it, never those before.
const LAYERS = [
  ['launch.tsx', 'App.tsx'],
  ['navigation'],
  ['screens'],
  ['features'],
  ['components', 'theme', 'i18n'],
  ['store'],
  ['db'],
  ['services'],
];

const importZones = [
  ...LAYERS.slice(1).map((layer, depth) => ({
    target: inSource(layer),
    from: inSource(LAYERS.slice(0, depth + 1).flat()),
  })),
  { target: inSource(['components', 'theme', 'i18n']), from: inSource(['store', 'db']) },
  { target: inSource(LAYERS.flat()), from: inSource(['native']) },
  {
    target: [`${APP}/src`, `${APP}/index.js`],
    from: [`${APP}/dev`, `${APP}/test`, `${APP}/bench`],
  },
  { target: './packages', from: './apps' },
];

export default defineConfig(
  globalIgnores(['**/build/', '**/.build/', '**/Pods/', '**/vendor/', '**/test-results/']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended, reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['**/test/**'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'react-native-a11y': a11y },
    rules: {
      ...a11y.configs.ios.rules,
      'react-native-a11y/has-accessibility-hint': 'off',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // React Navigation is typed by extending its global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}', '**/test/**/*.{ts,tsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: { 'import-x/no-restricted-paths': ['error', { zones: importZones }] },
  },
);
