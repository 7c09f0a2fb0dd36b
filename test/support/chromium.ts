import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${PROGRAM_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH in .env to the browser's executable.`,
    );
  }
  return { executablePath };
}
