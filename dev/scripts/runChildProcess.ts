import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import type { AddCleanup } from './runScript';

/** Rejects when the command cannot be started. A process ended by a signal counts as failed. */
export async function waitForExitCode(child: ChildProcess): Promise<number> {
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

/** Resolves to the exit code. The process is ended with the script at the latest. */
export function runChildProcess(
  addCleanup: AddCleanup,
  [command, ...args]: string[],
  options: SpawnOptions = {},
): Promise<number> {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  addCleanup(() => child.kill());
  return waitForExitCode(child);
}
