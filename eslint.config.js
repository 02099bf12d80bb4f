const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const { workletDeclarationOrder } = require('./scripts/lint/workletDeclarationOrder');

const CORE_LAYERS = ['domain', 'physics', 'simulation'];
const SHARED_LAYERS = [...CORE_LAYERS, 'design-system', 'rendering', 'services', 'state'];

/** The directories of `src/` that each one may import, besides itself. */
const ALLOWED_IMPORTS = {
  physics: [],
  domain: [],
  simulation: ['domain', 'physics'],
  'design-system': [],
  rendering: [...CORE_LAYERS, 'design-system'],
  services: CORE_LAYERS,
  state: [...CORE_LAYERS, 'services'],
  components: [...SHARED_LAYERS, 'hooks'],
  hooks: [...SHARED_LAYERS, 'components'],
  ...Object.fromEntries(
    readdirSync(path.join(__dirname, 'src/features')).map((featureName) => [
      `features/${featureName}`,
      [...SHARED_LAYERS, 'components', 'hooks', 'navigation/routes.ts'],
    ]),
  ),
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `src/${directory}`,
    from: 'src',
    except: [directory, ...allowedPaths],
    message: `src/${directory} may import only from: ${[directory, ...allowedPaths].join(', ')}.`,
  })),
  {
    target: 'server',
    from: 'src',
    except: ['domain', 'design-system/tokens'],
    message: 'The server may import only src/domain and the design tokens.',
  },
  {
    target: 'tv',
    from: ['src/features', 'src/navigation'],
    message: 'Move what the TV shares to src/components, src/hooks or src/rendering.',
  },
  { target: ['index.ts', 'src'], from: 'tv', message: 'The phone app must not import the TV app.' },
  { target: ['index.ts', 'src', 'tv'], from: 'server', message: 'The server runs only in Node.' },
  {
    target: ['index.ts', 'src', 'server', 'tv'],
    from: ['bench', 'dev', 'e2e', 'scripts', 'test'],
    message: 'Shipped code must not import development code.',
  },
];

function restrictMembers(object, properties, message) {
  return properties.map((property) => ({ object, property, message }));
}

const HERMES_MESSAGE = 'Hermes does not implement it.';

const MEMBERS_MISSING_IN_HERMES = [
  ...['toSorted', 'groupBy', 'toBase64', 'fromBase64'].map((property) => ({
    property,
    message: HERMES_MESSAGE,
  })),
  ...restrictMembers('Array', ['fromAsync'], HERMES_MESSAGE),
  ...restrictMembers('crypto', ['randomUUID', 'getRandomValues', 'subtle'], HERMES_MESSAGE),
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
    message: HERMES_MESSAGE,
  },
];

const GLOBALS_MISSING_IN_HERMES = ['FinalizationRegistry', 'Iterator'].map((name) => ({
  name,
  message: HERMES_MESSAGE,
}));

const ITERATOR_HELPER_CALL = {
  selector: [
    'MemberExpression[property.name=/^(map|filter|flatMap|forEach|find|some|every|reduce|take|drop|toArray)$/]',
    'CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  ].join(' > '),
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

const WORKLET_PARAMETER = ':function[body.body.0.directive="worklet"] > .params';
const NON_LITERAL_DEFAULT =
  '[type="AssignmentPattern"][right.type!="Literal"][right.argument.type!="Literal"]';

const WORKLET_DEFAULT_PARAMETER = {
  selector: `${WORKLET_PARAMETER}${NON_LITERAL_DEFAULT}, ${WORKLET_PARAMETER} ${NON_LITERAL_DEFAULT}`,
  message: 'Use a literal. The UI runtime evaluates a default before it unpacks the closure.',
};

const SYNTAX_FAILING_ON_DEVICES = [ITERATOR_HELPER_CALL, WORKLET_DEFAULT_PARAMETER];

const DETERMINISM_MESSAGE = 'Its result differs between platforms or runs.';

/** IEEE 754 or ECMAScript defines the exact result of these; the others call the C library. */
const EXACT_MATH_MEMBERS =
  'abs ceil clz32 floor fround imul max min round sign sqrt trunc PI SQRT2 SQRT1_2'.split(' ');

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'ios/',
    'tv/android/',
    'tv/ios/',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'no-nested-ternary': 'error',
      'no-empty': 'error',
      'import/no-default-export': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // These parse every imported package, which is slow, to repeat checks of the compiler.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.config.ts', '**/*.d.ts'], rules: { 'import/no-default-export': 'off' } },
  {
    files: ['index.ts', '{src,tv}/**/*.{ts,tsx}'],
    plugins: { boltlings: { rules: { 'worklet-declaration-order': workletDeclarationOrder } } },
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': ['error', ...MEMBERS_MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...SYNTAX_FAILING_ON_DEVICES],
      'boltlings/worklet-declaration-order': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', '@expo-google-fonts/nunito'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath. Metro bundles everything that the package root exports.',
        })),
      ],
    },
  },
  {
    files: CORE_LAYERS.map((directory) => `src/${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@shopify/react-native|lucide-react-native)',
              message: 'This directory is plain TypeScript that also runs in Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/physics/**', 'src/simulation/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES,
        ...['Date', 'performance'].map((name) => ({ name, message: DETERMINISM_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MEMBERS_MISSING_IN_HERMES,
        { object: 'Math', allowProperties: EXACT_MATH_MEMBERS, message: DETERMINISM_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        ...SYNTAX_FAILING_ON_DEVICES,
        {
          selector: '[operator="**"], [operator="**="]',
          message: `Multiply instead of using **. ${DETERMINISM_MESSAGE}`,
        },
      ],
    },
  },
]);
