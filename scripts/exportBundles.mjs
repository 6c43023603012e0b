// Exports the production Android and iOS bundles to dist/ and fails if one contains a file from
// dev/. Further arguments go to `expo export`.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getApiUrl } from '../config/apiUrl.js';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');
const PLATFORMS = ['android', 'ios'];

function exportBundles() {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Without --clear, Metro's cache would keep the EXPO_PUBLIC_API_URL of an earlier export.
  const options = [...platformOptions, '--clear', '--source-maps', ...process.argv.slice(2)];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Returns the bundle's source files, as `/`-prefixed paths from the repository root. */
function listBundledSources(platform) {
  const bundleDirectory = path.join(REPOSITORY_ROOT, 'dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

function checkBundle(platform) {
  const sources = listBundledSources(platform);
  // If the path format changed, the search for /dev/ would pass without checking anything.
  if (!sources.includes('/index.js')) {
    throw new Error(`The ${platform} source map does not list /index.js`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains files from dev/: ${devSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} source files, none from dev/.`);
}

console.log(`Exporting bundles for the API at ${getApiUrl()}`);
exportBundles();
PLATFORMS.forEach(checkBundle);
