import { ADMIN_SDK_ENVIRONMENT } from '../backend/emulatorEnvironment';
import { runChildProcess } from './runChildProcess';
import type { AddCleanup } from './runScript';

/** Passes the arguments of the script to Jest. The test files share the emulators, so they run serially. */
export function runJestProject(
  addCleanup: AddCleanup,
  projectName: string,
  environment: Record<string, string> = {},
): Promise<number> {
  return runChildProcess(
    addCleanup,
    ['jest', '--selectProjects', projectName, '--runInBand', ...process.argv.slice(2)],
    { env: { ...process.env, ...ADMIN_SDK_ENVIRONMENT, ...environment } },
  );
}
