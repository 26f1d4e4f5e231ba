import { type Browser, chromium } from 'playwright-core';
import { findExecutable } from '../findExecutable';

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_BINARY ||
    findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new Error('chromium is not on PATH, and CHROMIUM_BINARY is not set.');
  }
  return chromium.launch({ executablePath });
}
