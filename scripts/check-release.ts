/** Gradle and Xcode run this before a release build, so that a slip stops the build and not the app. */
import assert from 'node:assert/strict';
import {bundledFrom} from './native/bundledEvent';
import {reportingFailure} from './native/command';
import {BUNDLED_EVENT} from './native/paths';
import {readAppSettings} from './native/settings';

const ANDROID_SIGNING = [
  'COMPANION_KEYSTORE',
  'COMPANION_KEYSTORE_PASSWORD',
  'COMPANION_KEY_ALIAS',
  'COMPANION_KEY_PASSWORD',
];

await reportingFailure(async () => {
  const {apiUrl} = readAppSettings({release: true});
  if (process.argv[2] === 'android') {
    const unset = ANDROID_SIGNING.filter(name => !process.env[name]);
    assert(unset.length === 0, `Set ${unset.join(', ')} to sign the release.`);
  }
  assert(
    (await bundledFrom(BUNDLED_EVENT)) === apiUrl,
    `The app holds no event from ${apiUrl}. Run: npm run bundle-event`,
  );
});
