const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const FEATURES = readdirSync('src/features');

/** Each layer may import only the layers after it. */
const LAYERS = ['navigation', 'features', 'components', 'hooks', 'services'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
}));

const featureZones = FEATURES.flatMap((feature) => [
  {
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature, ...FEATURES.map((other) => `${other}/index.ts`)],
    message: 'Import another feature through its index.ts.',
  },
  {
    target: ['components', 'hooks', 'utils'].map((name) => `src/features/${feature}/${name}`),
    from: `src/features/${feature}/screens`,
  },
]);

const baseZones = [
  { target: ['src', 'index.ts'], from: ['dev', 'e2e', 'src/testing'] },
  {
    target: ['src/stores', 'src/i18n', 'src/utils', 'src/theme'],
    from: ['src/navigation', 'src/features', 'src/components', 'src/hooks'],
  },
];

// These pass the type check, Jest and the browser, and throw on a phone.
const hermesRestrictions = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['server/', '.output/', '**/.expo/', '**/dist/', 'src/services/api/generated/']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/testing/**'],
    rules: {
      'no-restricted-properties': ['error', ...hermesRestrictions],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...baseZones] },
      ],
    },
  },
]);
