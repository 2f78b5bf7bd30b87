import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const NON_PRODUCTION_SOURCE = /^\/(dev|test|bench|server)\/|^\/src\/.*\.test\.tsx?$/;

function listBundleSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['android', 'ios']) {
  const sources = listBundleSources(platform);
  // Guards NON_PRODUCTION_SOURCE against a change in how Metro writes source paths.
  if (!sources.includes('/index.ts')) {
    throw new Error(`The source map does not list /index.ts: platform=${platform}`);
  }
  const unexpectedSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (unexpectedSources.length > 0) {
    throw new Error(
      `The bundle has non-production code: platform=${platform}, sources=${unexpectedSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}
