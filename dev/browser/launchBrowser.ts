import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Throws a one-line error when neither `CHROMIUM_PATH` nor `PATH` names a Chromium. */
export function findChromiumPath(): string {
  const searchDirectories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        searchDirectories.map(directory => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(candidatePath => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(
      'Chromium was not found: add it to PATH or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}
