import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const TEST_SUPPORT_FILES = ['*/test/**'];

const noDevCode = {
  regex: '(^|/)(dev|test|e2e|bench)(/|$)',
  message: 'Production code imports nothing from dev/, test/, e2e/ or bench/.',
};
const noDeviceAdapters = {
  regex:
    '/adapters/|^react-native-maps$|^expo-(audio|haptics|keep-awake|linking|location|secure-store|speech|task-manager)$|netinfo$',
  message: 'Only mobile/index.tsx reaches the device adapters. Call useServices().',
};
const noServerCode = { regex: '(^|/)server(/|$)', message: 'Share code through @pedalane/core.' };
const noMobileCode = { regex: '(^|/)mobile(/|$)', message: 'Share code through @pedalane/core.' };
const noPlatformCode = { regex: '^(node:|react|expo)', message: 'core has no I/O and no React.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: [...TEST_FILES, ...TEST_SUPPORT_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'dev/.data', 'e2e/output', 'mobile/{android,ios}']),
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    extends: [expoConfig],
    // tsc resolves every import, the `@/` alias included.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,mjs,mts}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['core/**/*.ts'], [noDevCode, noServerCode, noMobileCode, noPlatformCode]),
  restrictImports(['server/**/*.ts'], [noDevCode, noMobileCode]),
  restrictImports(['mobile/**/*.{ts,tsx}'], [noDevCode, noServerCode, noDeviceAdapters]),
  restrictImports(['mobile/index.tsx', 'mobile/lib/device/adapters/**'], [noDevCode, noServerCode]),
);
