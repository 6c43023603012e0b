import { rm } from 'node:fs/promises';

import { exportWebBuild } from '../../dev/webBuild/webBuild.mjs';

/** Builds the app once for all workers, unless WEB_BUILD_DIRECTORY names an existing build. */
export default async function setUpWebBuild() {
  if (process.env.WEB_BUILD_DIRECTORY) return undefined;

  const buildDirectory = await exportWebBuild();
  process.env.WEB_BUILD_DIRECTORY = buildDirectory;
  return () => rm(buildDirectory, { recursive: true });
}
