// Checks the bundles that `expo export --source-maps` wrote for the phone and the TV.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import rootPackage from '../../package.json';
import tvPackage from '../../tv/package.json';
import { findBundleViolations, type Bundle } from './findBundleViolations';

const PROJECT_DIRECTORIES = { phone: '.', tv: 'tv' };
const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };

function readBundle(app: Bundle['app'], platform: Platform): Bundle {
  const outputDirectory = path.join(PROJECT_DIRECTORIES[app], 'dist');
  const metadataPath = path.join(outputDirectory, 'metadata.json');
  const metadata: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    app,
    sizeBytes: statSync(bundlePath).size,
    // Metro starts each source with a slash, and drops the `..` of one outside the project.
    sourcePaths: sources.map((source) => source.slice(1)),
  };
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(
    (fileName) => fileName === 'expo-module.config.json' || fileName.endsWith('.podspec'),
  );
}

const unlinkedTvPackages = Object.keys(rootPackage.dependencies).filter(
  (packageName) => !(packageName in tvPackage.dependencies) && hasNativeCode(packageName),
);

for (const app of ['phone', 'tv'] as const) {
  for (const platform of PLATFORMS) {
    const bundle = readBundle(app, platform);
    console.log(`${app} ${platform}: ${(bundle.sizeBytes / BYTES_PER_MEGABYTE).toFixed(2)} MB`);
    for (const violation of findBundleViolations(bundle, unlinkedTvPackages)) {
      console.error(`The ${app} bundle for ${platform} ${violation}`);
      process.exitCode = 1;
    }
  }
}
