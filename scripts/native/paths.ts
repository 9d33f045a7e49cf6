import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';

export const APP = join(import.meta.dirname, '../../app');
export const ANDROID_MAIN = join(APP, 'android/app/src/main');
export const IOS = join(APP, 'ios');
export const IOS_TARGET = join(IOS, 'Companion');
export const FONTS = join(APP, 'assets/fonts');
export const BUNDLED_EVENT = join(APP, 'bundled-event');

export const requireFromApp = createRequire(join(APP, 'package.json'));

export const packageDir = (name: string): string =>
  dirname(requireFromApp.resolve(`${name}/package.json`));
