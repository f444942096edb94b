import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'frontend/testing/**'];

const FEATURES = [
  'auth',
  'branches',
  'charges',
  'editor',
  'parties',
  'printing',
  'scanner',
  'settings',
  'shell',
  'summary',
  'waybills',
];

/** The app's layers from the top. Each may import only from those below it, and from its own line. */
const LAYERS = [FEATURES, ['hooks', 'components'], ['sync'], ['store'], ['api', 'platform', 'theme']];

const inApp = (folders) => folders.map((folder) => `frontend/src/${folder}`);

const zones = [
  ...LAYERS.map((layer, depth) => ({
    target: inApp(layer),
    from: ['frontend/app', ...inApp(LAYERS.slice(0, depth).flat())],
  })),
  { target: 'domain', from: ['backend', 'frontend'] },
  { target: 'backend', from: 'frontend' },
  { target: 'frontend', from: 'backend' },
];

const banned = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'frontend/ios/', 'frontend/android/', 'test-results/', '**/expo-env.d.ts']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'frontend/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    // These read every imported package, and the type checker already covers what they find.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  // Only Metro needs environment variables spelled out.
  { ignores: ['frontend/**'], rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' } },
  // It runs the built bundle, which a bare clone does not have yet.
  { files: ['bin/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['frontend/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  banned(['domain/**'], ['node:*', 'react*', 'kysely'], 'The domain is pure: no React, SQL or I/O.'),
  banned(['frontend/src/{sync,store}/**'], ['react', 'react-native', 'expo*'], 'Sync and store also run in Node.'),
]);
