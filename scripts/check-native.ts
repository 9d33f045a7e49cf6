/** Checks all of the phone builds that can be checked without Xcode or the Android SDK. */
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkAndroidProject} from './native/android';
import {checkBundle, folderSize} from './native/bundles';
import {reportingFailure, megabytes} from './native/command';
import {checkIosProject} from './native/ios';
import {checkAutolinking, checkCodegen} from './native/linking';
import {FONTS, ICON_FONTS} from './native/paths';

async function step(
  name: string,
  check: (scratch: string) => string | Promise<string>,
) {
  const scratch = await mkdtemp(join(tmpdir(), 'companion-native-'));
  await reportingFailure(async () =>
    console.log(`${name}: ${await check(scratch)}`),
  );
  await rm(scratch, {recursive: true});
}

await step('Android project', checkAndroidProject);
await step('iOS project', checkIosProject);
await step(
  'Fonts',
  () =>
    `${megabytes(folderSize(FONTS))} for text, ${megabytes(folderSize(ICON_FONTS))} for icons`,
);
await Promise.all([
  step('Autolinking', checkAutolinking),
  step('Codegen', checkCodegen),
]);

if (!process.exitCode) {
  console.log('Bundling and compiling for both systems…');
  await Promise.all([
    step('Android bundle', scratch => checkBundle('android', scratch)),
    step('iOS bundle', scratch => checkBundle('ios', scratch)),
  ]);
}
