import { spawn } from 'node:child_process';
import { createWriteStream, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface, type Interface } from 'node:readline';
import firebaseConfig from '../../firebase.json';
import { waitForExitCode } from '../scripts/runChildProcess';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './emulatorConfig';
import { NO_METADATA_ENVIRONMENT } from './emulatorEnvironment';

export const EMULATOR_LOG_PATH = 'build/emulators.log';

/** The CLI takes the directory of its configuration as the project root. */
const LAN_CONFIG_PATH = 'firebase.lan.json';
/** By default the CLI allows 10 s to load the functions, and then starts without them. */
const FUNCTIONS_START_TIMEOUT_S = 120;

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
  /** Resolves after the CLI has exported its data and exited. */
  stopEmulators(): Promise<void>;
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

function waitForLine(lineReader: Interface, text: string): Promise<void> {
  return new Promise(resolve => lineReader.on('line', line => line.includes(text) && resolve()));
}

export function spawnEmulators(options: EmulatorOptions): EmulatorProcess {
  const child = spawn('firebase', createArguments(options), {
    stdio: ['ignore', 'pipe', 'pipe'],
    // Ctrl-C must not reach the CLI: a second signal aborts its export and orphans its Java process.
    detached: true,
    // The last two variables skip the version checks of the CLI.
    env: {
      ...process.env,
      ...NO_METADATA_ENVIRONMENT,
      FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTIONS_START_TIMEOUT_S),
      npm_config_offline: 'true',
      NO_UPDATE_NOTIFIER: 'true',
    },
  });
  mkdirSync(path.dirname(EMULATOR_LOG_PATH), { recursive: true });
  const logStream = createWriteStream(EMULATOR_LOG_PATH);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });

  const ready = waitForLine(createInterface(child.stdout), 'All emulators ready');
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
    async stopEmulators() {
      child.kill('SIGTERM');
      await exitMessage;
    },
  };
}
