import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** Uses CHROMIUM_PATH, or the `chromium` on PATH. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
