import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { requireCommand, requireFreePort } from '../scripts/prerequisites';
import type { AddCleanup } from '../scripts/runScript';
import { EMULATOR_PORTS, EMULATOR_REGION } from './emulatorConfig';
import { spawnEmulators, type EmulatorOptions, type EmulatorProcess } from './emulatorProcess';
import { startSmtpSink } from './smtpSink';

export const BUILD_FUNCTIONS_ARGUMENTS = ['run', '--silent', 'build', '--workspace', 'functions'];

interface LocalBackendOptions extends EmulatorOptions {
  onMail?(recipient: string): void;
}

/** The Functions emulator reads these two files in place of deployed parameters and secrets. */
function writeFunctionSettings(smtpUrl: string): void {
  writeFileSync(
    'functions/.env.local',
    `DEPLOY_REGION=${EMULATOR_REGION}\nMAIL_SENDER="Rollmap <no-reply@example.com>"\n`,
  );
  writeFileSync(
    'functions/.secret.local',
    `SMTP_URL=${smtpUrl}\nSIGN_IN_HASH_KEY=${randomBytes(32).toString('hex')}\n`,
  );
}

/** Builds the functions, and resolves when the SMTP sink and the emulators accept requests. */
export async function startLocalBackend(
  addCleanup: AddCleanup,
  { onMail, ...emulatorOptions }: LocalBackendOptions = {},
): Promise<EmulatorProcess> {
  requireCommand(
    'java',
    ['-version'],
    'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
  );
  for (const [emulatorName, port] of Object.entries(EMULATOR_PORTS)) {
    await requireFreePort(port, `${emulatorName} emulator`);
  }
  execFileSync('npm', BUILD_FUNCTIONS_ARGUMENTS, {
    stdio: 'inherit',
  });

  const smtpSink = await startSmtpSink(onMail);
  addCleanup(smtpSink.stopServer);
  writeFunctionSettings(smtpSink.url);

  console.log('Starting the Firebase emulators…');
  const emulators = spawnEmulators(emulatorOptions);
  addCleanup(emulators.stopEmulators);
  await emulators.waitUntilReady();
  return emulators;
}
