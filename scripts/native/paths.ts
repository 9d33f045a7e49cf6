import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';

export const APP = join(import.meta.dirname, '../../app');
export const ANDROID_MAIN = join(APP, 'android/app/src/main');
export const IOS = join(APP, 'ios');
export const IOS_TARGET = join(IOS, 'Companion');
export const FONTS = join(APP, 'assets/fonts');
export const BUNDLED_EVENT = join(APP, 'bundled-event');

export const requireFromApp = createRequire(join(APP, 'package.json'));

export const ICON_FONTS = join(
  packageDir('@react-native-vector-icons/material-design-icons'),
  'fonts',
);

/** Looks where Node would. `resolve` refuses packages that do not export their package.json. */
export function packageDir(name: string): string {
  const folder = requireFromApp.resolve
    .paths(name)
    ?.map(modules => join(modules, name))
    .find(existsSync);
  assert(folder, `${name} is not installed. Run: npm ci`);
  return folder;
}
