import { execFileSync } from 'node:child_process';
import { EMULATOR_PORTS } from '../backend/emulatorConfig';
import { requireCommand } from './prerequisites';
import { runChildProcess } from './runChildProcess';
import { runScript } from './runScript';

function listDeviceSerials(): string[] {
  const output = execFileSync('adb', ['devices'], { encoding: 'utf8' });
  return Array.from(output.matchAll(/^(.+)\tdevice\s*$/gm), match => match[1]);
}

runScript(async addCleanup => {
  requireCommand(
    'adb',
    ['version'],
    "adb was not found: add the Android SDK's platform-tools to PATH.",
  );
  const serials = listDeviceSerials();
  if (serials.length === 0) {
    throw new Error('No Android device was found: connect a phone or start a virtual device.');
  }
  for (const serial of serials) {
    for (const port of Object.values(EMULATOR_PORTS)) {
      execFileSync('adb', ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
    }
  }
  return runChildProcess(addCleanup, ['react-native', 'run-android', ...process.argv.slice(2)]);
});
