const path = require('node:path');

const ENTRY_PATHS = ['index.js', 'dev/index.tsx'].map(entry => path.join(__dirname, entry));

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // The plugin also inlines `process.env`, which other modules must read at run time.
      test: filePath => ENTRY_PATHS.includes(filePath),
      plugins: ['module:react-native-dotenv'],
    },
  ],
};
