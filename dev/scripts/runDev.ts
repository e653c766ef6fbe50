import { readBuildSetting } from '../../scripts/buildSettings';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../backend/emulatorConfig';
import { EMULATOR_LOG_PATH } from '../backend/emulatorProcess';
import { BUILD_FUNCTIONS_ARGUMENTS, startLocalBackend } from '../backend/localBackend';
import { readSignInCode } from '../backend/mailbox';
import { createMissingTestLogins, TEST_LOGINS } from '../backend/testLogins';
import { findChromiumPath } from '../browser/launchBrowser';
import { PREVIEW_PORT, startPreviewServer } from '../preview/previewServer';
import { requireFreePort } from './prerequisites';
import { runChildProcess } from './runChildProcess';
import { runScript, type AddCleanup } from './runScript';

const METRO_PORT = 8081;
const DATA_DIRECTORY = 'build/emulator-data';

/** Runs Metro for phones and rebuilds the functions on each change. Rejects when either exits. */
function runBundlers(addCleanup: AddCleanup, isOpenToLan: boolean): Promise<never> {
  const hostArguments = isOpenToLan ? [] : ['--host', LOOPBACK_HOST];
  const commands = [
    ['react-native', 'start', '--no-interactive', '--port', String(METRO_PORT), ...hostArguments],
    ['npm', ...BUILD_FUNCTIONS_ARGUMENTS, '--', '--watch'],
  ];
  return Promise.race(
    commands.map(async command => {
      // esbuild watches until its standard input closes.
      const exitCode = await runChildProcess(addCleanup, command, {
        stdio: ['pipe', 'ignore', 'inherit'],
      });
      throw new Error(`"${command.join(' ')}" exited with code ${exitCode}.`);
    }),
  );
}

function printOverview(previewUrl: string, host: string): void {
  const { empty, recorded } = TEST_LOGINS;
  const emulatorPorts = Object.entries(EMULATOR_PORTS).map(entry => entry.join(' '));
  console.log(`
Rollmap is running. Ctrl-C stops everything.

  Browser preview  ${previewUrl}
  Phone            npm run android, or npm run ios (Metro: http://${host}:${METRO_PORT})
  Emulators        ${host} (${emulatorPorts.join(', ')}); log: ${EMULATOR_LOG_PATH}

  Test logins      ${recorded.email} / ${recorded.password} (recorded lots)
                   ${empty.email} / ${empty.password} (no data)

Sign-in codes for any address are printed here. Server data is kept in ${DATA_DIRECTORY};
after a restart, a device that was signed in asks you to sign in again.
`);
}

runScript(async addCleanup => {
  // The preview prints reports with Chromium.
  findChromiumPath();
  await requireFreePort(PREVIEW_PORT, 'browser preview');
  await requireFreePort(METRO_PORT, 'Metro');

  const lanHost = readBuildSetting('EMULATOR_HOST');
  const isOpenToLan = lanHost !== '';
  const emulators = await startLocalBackend(addCleanup, {
    isOpenToLan,
    dataDirectory: DATA_DIRECTORY,
    onMail: recipient => console.log(`Sign-in code for ${recipient}: ${readSignInCode(recipient)}`),
  });

  console.log('Preparing the test logins and the browser preview…');
  await createMissingTestLogins();
  const previewServer = await startPreviewServer();
  addCleanup(previewServer.stopServer);

  printOverview(previewServer.url, lanHost || LOOPBACK_HOST);
  return Promise.race([runBundlers(addCleanup, isOpenToLan), emulators.waitForFailure()]);
});
