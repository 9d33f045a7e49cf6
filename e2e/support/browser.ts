import {chromium} from 'playwright-core';
import {findChromium} from '../../scripts/chromium.js';

/** Its camera plays `cameraFile`, which it reads each time that a page opens the camera. */
export const launchBrowser = (cameraFile: string) =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFile}`,
    ],
  });
