/** Checks all of the phone builds that can be checked without Xcode or the Android SDK. */
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkAndroidProject} from './native/android';
import {checkBundle, folderSize} from './native/bundles';
import {main, megabytes} from './native/command';
import {checkIosProject} from './native/ios';
import {checkAutolinking, checkCodegen} from './native/linking';
import {FONTS, ICON_FONTS} from './native/paths';

const STEPS: Record<string, (scratch: string) => string> = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  Fonts: () =>
    `${megabytes(folderSize(FONTS))} for text, ${megabytes(folderSize(ICON_FONTS))} for icons`,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android bundle': scratch => checkBundle('android', scratch),
  'iOS bundle': scratch => checkBundle('ios', scratch),
};

await main(async () => {
  for (const [name, step] of Object.entries(STEPS)) {
    const scratch = await mkdtemp(join(tmpdir(), 'companion-native-'));
    try {
      process.stdout.write(`${name}: `);
      console.log(step(scratch));
    } finally {
      await rm(scratch, {recursive: true});
    }
  }
});
