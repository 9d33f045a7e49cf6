const path = require('node:path');

const SETTINGS = path.join(__dirname, 'src/device/settings.ts');

// Keeps the platform's own fetch. Expo's decodes each reply to RTK Query in JavaScript, twice.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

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
