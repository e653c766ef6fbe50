import path from 'node:path';

const DEV_MODULE_PATTERN = /^(dev|test)[\\/]|^src[\\/].*\.test\.tsx?$/;

/** Returns the modules that a release must not contain, relative to `rootDirectory`. */
export function findDevModules(modulePaths: string[], rootDirectory: string): string[] {
  return modulePaths
    .map(modulePath => path.relative(rootDirectory, modulePath))
    .filter(relativePath => DEV_MODULE_PATTERN.test(relativePath));
}
