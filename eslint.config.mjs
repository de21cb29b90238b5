import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import perfectionist from 'eslint-plugin-perfectionist';
import reactHooks from 'eslint-plugin-react-hooks';
import unicorn from 'eslint-plugin-unicorn';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Returns a zone in which `directory` of src/ may import only `allowedDirectories` of src/. */
function restrictImports(directory, allowedDirectories) {
  return {
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
    from: './src',
    target: `./src/${directory}`,
  };
}

export default defineConfig(
  globalIgnores(['android', 'build', 'ios', 'server', 'src/data/schema.d.ts', 'test-results']),
  typescript.configs.strict,
  unicorn.configs.unopinionated,
  reactHooks.configs.flat.recommended,
  {
    plugins: { perfectionist },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      curly: 'error',
      eqeqeq: 'error',
      'perfectionist/sort-exports': 'error',
      'perfectionist/sort-imports': ['error', { internalPattern: ['^@/', '^@test/'] }],
      'perfectionist/sort-jsx-props': 'error',
      'perfectionist/sort-named-imports': 'error',
      'perfectionist/sort-object-types': 'error',
      'perfectionist/sort-objects': 'error',
      // Hermes has neither these array methods nor top-level await.
      'unicorn/no-array-reverse': 'off',
      'unicorn/no-array-sort': 'off',
      // TypeScript requires an explicit `undefined` for some arguments and return values.
      'unicorn/no-useless-undefined': 'off',
      // Prettier writes hexadecimal digits in lower case.
      'unicorn/number-literal-case': 'off',
      'unicorn/prefer-top-level-await': 'off',
    },
  },
  {
    files: ['*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'unicorn/prefer-module': 'off' },
  },
  {
    // Playwright fixtures receive a callback named `use`, which is not React's.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    extends: [typescript.configs.strictTypeChecked],
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { from: ['./dev', './e2e', './test'], target: './src' },
            { from: './src/device/native', target: ['./src/!(device)/**', './src/*.{ts,tsx}'] },
            { from: ['./src/data/services', './src/data/client.ts'], target: './src/screens' },
            { from: './src/screens', target: './src/hooks' },
            { from: './src/components/!(atoms)/**', target: './src/components/atoms' },
            {
              from: './src/components/{organisms,templates}/**',
              target: './src/components/molecules',
            },
            { from: './src/components/templates', target: './src/components/organisms' },
            restrictImports('components', ['assets', 'context', 'device', 'domain', 'i18n']),
            restrictImports('session', ['data', 'device', 'domain', 'i18n', 'store', 'sync']),
            restrictImports('sync', ['data', 'device', 'domain']),
            restrictImports('data', ['device', 'domain']),
            restrictImports('domain', ['data/schema.d.ts']),
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          importNames: ['Alert', 'Modal'],
          message: 'It draws above the lock screen. Use Sheet or useConfirm.',
          name: 'react-native',
        },
        {
          allowTypeImports: true,
          message: 'The barrel bundles every icon. Import lucide-react-native/icons/<name>.',
          name: 'lucide-react-native',
        },
      ],
    },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
  },
);
