// Gives Gradle, Xcode and the Node scripts the values that react-native-dotenv inlines in the
// bundle. They must agree: a bundle that mounts the map crashes a binary without the Maps key.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ROOT_DIRECTORY = path.dirname(require.resolve('../package.json'));

function readEnvFile(fileName) {
  const filePath = path.join(ROOT_DIRECTORY, fileName);
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}

/**
 * @param {string} name
 * @returns {string} An empty string when the setting has no value.
 */
function readBuildSetting(name) {
  return process.env[name] || readEnvFile('.env.local')[name] || readEnvFile('.env')[name] || '';
}

/** @returns {string} A cache key that changes with any setting that .env.example declares. */
function hashBuildSettings() {
  const values = Object.keys(readEnvFile('.env.example')).map(readBuildSetting);
  return createHash('sha256').update(JSON.stringify(values)).digest('hex');
}

module.exports = { hashBuildSettings, readBuildSetting };
