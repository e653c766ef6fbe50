import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { resolveProjectPath } from './support/projectFiles';

const READ_KEY_CALL = "readBuildSetting('GOOGLE_MAPS_API_KEY')";

let directory;

/** Uses the same command as Gradle and Xcode, in a temporary copy of the project. */
function evaluateCall(call, env = {}) {
  const args = ['--print', `require('./scripts/buildSettings').${call}`];
  return execFileSync(process.execPath, args, { cwd: directory, env, encoding: 'utf8' }).trim();
}

function writeKey(fileName, value) {
  writeFileSync(
    path.join(directory, fileName),
    `# Comment\nFIREBASE_REGION=\n\nGOOGLE_MAPS_API_KEY=${value}\n`,
  );
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'build-settings-'));
  for (const name of ['scripts', 'package.json', '.env.example']) {
    cpSync(resolveProjectPath(name), path.join(directory, name), { recursive: true });
  }
});

afterEach(() => rmSync(directory, { recursive: true }));

test('a setting is empty without a .env file', () => {
  expect(evaluateCall(READ_KEY_CALL)).toBe('');
});

test.each(['key', '"key"', 'key # comment', 'key\r'])('reads the value %j', value => {
  writeKey('.env', value);

  expect(evaluateCall(READ_KEY_CALL)).toBe('key');
});

test('.env.local overrides .env', () => {
  writeKey('.env', 'key');
  writeKey('.env.local', 'local-key');

  expect(evaluateCall(READ_KEY_CALL)).toBe('local-key');
});

test('the environment overrides .env', () => {
  writeKey('.env', 'key');

  expect(evaluateCall(READ_KEY_CALL, { GOOGLE_MAPS_API_KEY: 'ci-key' })).toBe('ci-key');
});

test('the hash changes with a setting', () => {
  const initialHash = evaluateCall('hashBuildSettings()');

  writeKey('.env', 'key');

  expect(evaluateCall('hashBuildSettings()')).not.toBe(initialHash);
});
