import {
  findBundleViolations,
  MAX_PHONE_BUNDLE_BYTES,
  type Bundle,
} from '../../scripts/bundles/findBundleViolations';

function createTestBundle(app: Bundle['app'], ...sourcePaths: string[]): Bundle {
  const commonPaths = ['src/state/createStores.ts', 'node_modules/react-native/index.js'];
  return { app, sizeBytes: MAX_PHONE_BUNDLE_BYTES, sourcePaths: [...commonPaths, ...sourcePaths] };
}

test.each([
  ['tv', 'node_modules/expo-sharing/src/Sharing.ts'],
  ['tv', 'node_modules/expo-speech/src/Speech.ts'],
  ['tv', 'node_modules/expo-haptics/src/Haptics.ts'],
  ['tv', 'node_modules/react-native-view-shot/src/index.tsx'],
  ['tv', 'src/services/audio/createDeviceMicrophone.ts'],
  ['tv', 'dev/testLogin.ts'],
  ['phone', 'dev/testLogin.ts'],
  ['phone', 'test/fakes/createFakeCloud.ts'],
] as const)('rejects a %s bundle with %s', (app, sourcePath) => {
  const bundle = createTestBundle(app, sourcePath);

  expect(findBundleViolations(bundle, [])).toEqual([`contains ${sourcePath}`]);
});

test.each([
  ['phone', 'node_modules/expo-sharing/src/Sharing.ts'],
  ['tv', 'node_modules/library/test/helper.js'],
] as const)('accepts a %s bundle with %s', (app, sourcePath) => {
  expect(findBundleViolations(createTestBundle(app, sourcePath), [])).toEqual([]);
});

test('rejects a TV bundle with a native package that the TV does not link', () => {
  const bundle = createTestBundle('tv', 'node_modules/expo-camera/index.js');

  expect(findBundleViolations(bundle, ['expo-camera'])).toEqual([
    'contains node_modules/expo-camera/index.js',
  ]);
});

test('rejects a phone bundle one byte above 7.5 MB', () => {
  const bundle = { ...createTestBundle('phone'), sizeBytes: 7_500_001 };

  expect(findBundleViolations(bundle, [])).toEqual([
    'has 7500001 bytes, above the limit of 7500000',
  ]);
});

test('rejects a source map whose paths have another format', () => {
  const bundle = {
    ...createTestBundle('tv'),
    sourcePaths: ['index.ts', '../src/state/createStores.ts'],
  };

  expect(findBundleViolations(bundle, [])).toEqual([
    'has a source map that lists nothing in src/state/',
    'has a source map that lists nothing in node_modules/react-native/',
  ]);
});
