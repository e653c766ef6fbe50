import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevModules } from './findDevModules';
import { runChildProcess } from './runChildProcess';
import { type AddCleanup, runScript } from './runScript';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

async function runBuildStep(addCleanup: AddCleanup, command: string[]): Promise<void> {
  const exitCode = await runChildProcess(addCleanup, command);
  if (exitCode !== 0) {
    throw new Error(`${command[0]} exited with code ${exitCode}`);
  }
}

function rejectDevModules(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const devModules = findDevModules(sources, process.cwd());
  if (devModules.length > 0) {
    throw new Error(`The release bundle contains dev modules: ${devModules.join(', ')}`);
  }
}

async function buildBundle(addCleanup: AddCleanup, platform: string): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  await runBuildStep(addCleanup, [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  rejectDevModules(sourceMapPath);
  await runBuildStep(addCleanup, [
    HERMESC_PATH,
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}

runScript(async addCleanup => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await buildBundle(addCleanup, 'android');
  await buildBundle(addCleanup, 'ios');
  return 0;
});
