import { execSync } from 'node:child_process';

export function getChromiumPath() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  try {
    return execSync('command -v chromium', { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
}
