const path = require('node:path');

const SETTINGS = path.join(__dirname, 'src/device/settings.ts');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // The plugin also inlines the build machine's process.env, so it sees one file only.
      test: file => file === SETTINGS,
      plugins: [
        ['module:react-native-dotenv', {path: path.join(__dirname, '.env')}],
      ],
    },
  ],
};
