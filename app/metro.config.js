const fs = require('node:fs');
const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel inlines the settings, and Metro's cache would go on serving the old ones.
config.cacheVersion = JSON.stringify([
  fs
    .readdirSync(__dirname)
    .filter(name => name.startsWith('.env') && name !== '.env.example')
    .map(name => fs.readFileSync(path.join(__dirname, name), 'utf8')),
  Object.entries(process.env).filter(([name]) => name.startsWith('APP_')),
]);

module.exports = config;
