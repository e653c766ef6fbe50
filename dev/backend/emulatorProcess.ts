import { spawn } from 'node:child_process';
import { createWriteStream, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface, type Interface } from 'node:readline';
import { setTimeout as waitMs } from 'node:timers/promises';
import firebaseConfig from '../../firebase.json';
import { waitForExitCode } from '../scripts/runChildProcess';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './emulatorConfig';
import { NO_METADATA_ENVIRONMENT } from './emulatorEnvironment';

export const EMULATOR_LOG_PATH = 'build/emulators.log';

/** The CLI takes the directory of its configuration as the project root. */
const LAN_CONFIG_PATH = 'firebase.lan.json';
const SHUTDOWN_DETECTION_TIMEOUT_MS = 1000;

export interface EmulatorOptions {
  /** Imported at the start if it exists, and exported on a clean shutdown. */
  dataDirectory?: string;
  /** The emulators accept unsigned tokens, so only a trusted network may reach them. */
  isOpenToLan?: boolean;
}

export interface EmulatorProcess {
  /** Rejects when the CLI exits first. */
  waitUntilReady(): Promise<void>;
  /** Rejects when the CLI exits. */
  waitForFailure(): Promise<never>;
  stop(): Promise<void>;
}

function createArguments({ dataDirectory, isOpenToLan }: EmulatorOptions): string[] {
  const emulatorNames = Object.keys(EMULATOR_PORTS).join();
  const args = ['emulators:start', '--only', emulatorNames, '--project', EMULATOR_PROJECT_ID];
  if (dataDirectory !== undefined) {
    args.push('--export-on-exit', dataDirectory);
    args.push(...(existsSync(dataDirectory) ? ['--import', dataDirectory] : []));
  }
  if (isOpenToLan) {
    writeFileSync(
      LAN_CONFIG_PATH,
      JSON.stringify(firebaseConfig).replaceAll(LOOPBACK_HOST, '0.0.0.0'),
    );
    args.push('--config', LAN_CONFIG_PATH);
  }
  return args;
}

function waitForLine(lineReader: Interface, text: string): Promise<true> {
  return new Promise(resolve =>
    lineReader.on('line', line => line.includes(text) && resolve(true)),
  );
}

export function spawnEmulators(options: EmulatorOptions): EmulatorProcess {
  const child = spawn('firebase', createArguments(options), {
    stdio: ['ignore', 'pipe', 'pipe'],
    // The last two variables skip the version checks of the CLI.
    env: {
      ...process.env,
      ...NO_METADATA_ENVIRONMENT,
      npm_config_offline: 'true',
      NO_UPDATE_NOTIFIER: 'true',
    },
  });
  mkdirSync(path.dirname(EMULATOR_LOG_PATH), { recursive: true });
  const logStream = createWriteStream(EMULATOR_LOG_PATH);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });

  const lineReader = createInterface(child.stdout);
  const ready = waitForLine(lineReader, 'All emulators ready');
  const shutdownStarted = waitForLine(lineReader, 'Starting a clean shutdown');
  const exitMessage = waitForExitCode(child).then(
    exitCode => `The emulators exited with code ${exitCode}. See ${EMULATOR_LOG_PATH}.`,
    () =>
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
  );

  async function waitForFailure(): Promise<never> {
    throw new Error(await exitMessage);
  }

  return {
    waitForFailure,
    async waitUntilReady() {
      await Promise.race([ready, waitForFailure()]);
    },
    async stop() {
      // Ctrl-C also reaches the CLI directly, and a second signal makes it abandon its Java process.
      const isStopping = await Promise.race([
        shutdownStarted,
        waitMs(SHUTDOWN_DETECTION_TIMEOUT_MS, false),
      ]);
      if (!isStopping) {
        child.kill('SIGTERM');
      }
      await exitMessage;
    },
  };
}
