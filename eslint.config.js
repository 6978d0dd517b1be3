import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

/** A feature may import only features of an earlier layer. */
const FEATURE_LAYERS = [
  ['account'],
  ['subscriptions', 'notifications', 'crisis-support', 'child-profiles'],
  ['moderation', 'rbt-path'],
  [
    'guides',
    'rbt-study',
    'resources',
    'videos',
    'tips',
    'news',
    'commerce',
    'help-center',
    'journal',
    'visual-schedules',
    'safety-sheet',
  ],
  ['chat', 'community', 'questionnaire'],
  ['voice-call'],
  ['home', 'profile', 'privacy', 'admin'],
];

const TESTS = ['**/__tests__/**', 'test/**'];
const NO_DEV_IMPORTS = {
  regex: '^((\\.\\./)+|@steadykin/)(dev|test|bench)(/|$)',
  message: 'Release code must not import dev/, test/ or bench/.',
};
const NO_APP_IMPORTS = {
  regex: '^@steadykin/(mobile|server)|/apps/',
  message: 'Only dev/, test/ and bench/ may import an app.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NO_DEV_IMPORTS, NO_APP_IMPORTS, ...patterns] },
      ],
    },
  };
}

function restrictFeatureImports(app, feature) {
  const layerIndex = FEATURE_LAYERS.findIndex(layer => layer.includes(feature));
  if (layerIndex < 0) throw new Error(`FEATURE_LAYERS must list feature ${feature}`);
  const forbidden = FEATURE_LAYERS.slice(layerIndex)
    .flat()
    .filter(name => name !== feature);
  return restrictImports([`apps/${app}/src/features/${feature}/**`], {
    regex: `^(\\.\\./)+(features/)?(${[...forbidden, 'shell'].join('|')})(/|$)`,
    message: `Feature ${feature} may import only features of a lower layer.`,
  });
}

export default typescript.config(
  { ignores: ['**/dist/', '**/.expo/', 'apps/mobile/android/', 'apps/mobile/ios/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  prettier,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/src/**', 'dev/app/**', 'dev/preview/**'].map(
      pattern => `${pattern}/*.{ts,tsx}`
    ),
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-properties': [
        'error',
        ...['toRelative', 'toRelativeCalendar', 'toHuman'].map(property => ({
          property,
          message: 'Hermes lacks the Intl API behind it; use useFormatters.',
        })),
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  restrictImports(['apps/**/*.{ts,tsx}', 'packages/**/*.ts']),
  restrictImports(['apps/*/src/{ui,sync,platform,i18n}/**/*.{ts,tsx}'], {
    regex: '/(features|shell)/',
    message: 'ui, sync, platform and i18n must not import a feature.',
  }),
  ['mobile', 'server'].flatMap(app =>
    readdirSync(new URL(`apps/${app}/src/features`, import.meta.url)).map(feature =>
      restrictFeatureImports(app, feature)
    )
  )
);
