/** Draws the app's mark, a queue card with a paw print, into both native projects. */
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import sharp from 'sharp';
import {ANDROID_MAIN, IOS_TARGET} from './native/paths';

const [TOP, BOTTOM] = ['#4F7EE8', '#2449A8'];

/** Android's adaptive canvas. Launchers show its middle 72. */
const CANVAS = 108;

const CARD =
  'M41,29h26a5,5 0 0 1 5,5v27.5a3.5,3.5 0 0 0 0,7V74a5,5 0 0 1 -5,5H41a5,5 0 0 1 -5,-5v-5.5a3.5,3.5 0 0 0 0,-7V34a5,5 0 0 1 5,-5z';
const PAD =
  'M54,47c3,0 4,2 5.5,4s3,3 3,5c0,4 -5,3 -8.5,2.5c-3.5,0.5 -8.5,1.5 -8.5,-2.5c0,-2 1.5,-3 3,-5s2.5,-4 5.5,-4z';
const toe = (x: number, y: number) =>
  `M${x},${y}a3,4 0 0 0 0,8a3,4 0 0 0 0,-8z`;
const dash = (x: number) => `M${x},64.2h3.6v1.6h-3.6z`;
const MARK = [
  CARD,
  PAD,
  toe(43.5, 41.5),
  toe(50, 36),
  toe(58, 36),
  toe(64.5, 41.5),
  ...[42.6, 49, 55.4, 61.8].map(dash),
].join('');

const picture = (cornerRadius: number) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72" width="1024" height="1024">
    <linearGradient id="ground" x2="0" y2="1"><stop stop-color="${TOP}"/><stop offset="1" stop-color="${BOTTOM}"/></linearGradient>
    <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="url(#ground)"/>
    <path d="${MARK}" fill="#FFF" fill-rule="evenodd"/>
  </svg>`;

const rounded = (size: number) =>
  sharp(Buffer.from(picture(16)))
    .resize(size)
    .png()
    .toBuffer();

const vector = (dp: number, content: string) =>
  `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${CANVAS}" android:viewportHeight="${CANVAS}">
    ${content}
</vector>
`;

const markPath = `<path android:fillColor="#FFF" android:fillType="evenOdd" android:pathData="${MARK}" />`;

const ground = `<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="${TOP}" android:endColor="${BOTTOM}" />
</shape>
`;

async function save(folder: string, files: Record<string, string | Buffer>) {
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), {recursive: true});
    await writeFile(join(folder, name), content);
  }
}

await save(join(ANDROID_MAIN, 'res'), {
  'drawable/ic_launcher_background.xml': ground,
  'drawable/ic_launcher_foreground.xml': vector(CANVAS, markPath),
  'drawable/ic_notification.xml': vector(
    24,
    `<group android:pivotX="54" android:pivotY="54" android:scaleX="2" android:scaleY="2">${markPath}</group>`,
  ),
  'drawable-xxxhdpi/launch_mark.png': await rounded(384),
  'mipmap-xxxhdpi/ic_launcher.png': await rounded(192),
});

await save(join(IOS_TARGET, 'Images.xcassets'), {
  // The App Store refuses an icon with an alpha channel.
  'AppIcon.appiconset/icon.png': await sharp(Buffer.from(picture(0)))
    .removeAlpha()
    .png()
    .toBuffer(),
  'LaunchMark.imageset/mark@2x.png': await rounded(192),
  'LaunchMark.imageset/mark@3x.png': await rounded(288),
});
