const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

export type AddCleanup = (runCleanup: () => unknown) => void;

function reportError(error: unknown): number {
  console.error(error instanceof Error ? error.message : error);
  return 1;
}

function waitForStopSignal(): Promise<number> {
  return new Promise(resolve => {
    STOP_SIGNALS.forEach(signal => process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE)));
  });
}

/**
 * Runs `runMain` until it resolves to an exit code, rejects or is interrupted, then runs the
 * cleanups in reverse order and exits. Start the script with `node --import tsx`: the `tsx` command
 * sends SIGKILL to a process that does not acknowledge a signal within 60 ms.
 */
export async function runScript(
  runMain: (addCleanup: AddCleanup) => Promise<number>,
): Promise<void> {
  const cleanups: (() => unknown)[] = [];
  const mainResult = runMain(runCleanup => cleanups.push(runCleanup));
  let exitCode = await Promise.race([mainResult, waitForStopSignal()]).catch(reportError);
  for (let runCleanup = cleanups.pop(); runCleanup; runCleanup = cleanups.pop()) {
    try {
      await runCleanup();
    } catch (error) {
      exitCode = reportError(error);
    }
  }
  process.exit(exitCode);
}
