export type Bundle = {
  app: 'phone' | 'tv';
  sizeBytes: number;
  /** Relative to the repository root, except that the TV's own files are relative to `tv/`. */
  sourcePaths: readonly string[];
};

export const MAX_PHONE_BUNDLE_BYTES = 7_500_000;

/** Every bundle has these. If one is missing, the path format has changed and no prefix can match. */
const REQUIRED_PATH_PREFIXES = ['src/state/', 'node_modules/react-native/'];
const DEVELOPMENT_PATH_PREFIXES = ['dev/', 'test/'];

/** tvOS has no build of these packages and no microphone. */
const PHONE_ONLY_PATH_PREFIXES = [
  'node_modules/expo-haptics/',
  'node_modules/expo-sharing/',
  'node_modules/expo-speech/',
  'node_modules/react-native-view-shot/',
  'src/services/audio/createDeviceMicrophone',
];

/** `unlinkedTvPackages` names the native packages that `tv/package.json` omits. */
export function findBundleViolations(
  { app, sizeBytes, sourcePaths }: Bundle,
  unlinkedTvPackages: readonly string[],
): string[] {
  const unlinkedPrefixes = unlinkedTvPackages.map((name) => `node_modules/${name}/`);
  const appPrefixes = app === 'tv' ? [...PHONE_ONLY_PATH_PREFIXES, ...unlinkedPrefixes] : [];
  const forbiddenPrefixes = [...DEVELOPMENT_PATH_PREFIXES, ...appPrefixes];
  const violations = sourcePaths
    .filter((sourcePath) => forbiddenPrefixes.some((prefix) => sourcePath.startsWith(prefix)))
    .map((sourcePath) => `contains ${sourcePath}`);

  for (const prefix of REQUIRED_PATH_PREFIXES) {
    if (!sourcePaths.some((sourcePath) => sourcePath.startsWith(prefix))) {
      violations.push(`has a source map that lists nothing in ${prefix}`);
    }
  }
  if (app === 'phone' && sizeBytes > MAX_PHONE_BUNDLE_BYTES) {
    violations.push(`has ${sizeBytes} bytes, above the limit of ${MAX_PHONE_BUNDLE_BYTES}`);
  }
  return violations;
}
