import { rm } from 'node:fs/promises';
import { startPreviewServer } from '../preview/previewServer';
import { captureScenarios } from './captureScenarios';

const OUTPUT_DIRECTORY = 'build/screenshots';

/** An optional argument selects scenarios by a regular expression on their name. */
async function main(): Promise<void> {
  const namePattern = process.argv[2];
  if (namePattern === undefined) {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }
  const server = await startPreviewServer({ port: 0, entryPath: 'dev/screenshots/entry' });
  try {
    const problems = await captureScenarios(
      server.url,
      new RegExp(namePattern ?? ''),
      OUTPUT_DIRECTORY,
    );
    problems.forEach(problem => console.error(problem));
    process.exitCode = problems.length > 0 ? 1 : 0;
  } finally {
    await server.stopServer();
  }
}

main();
