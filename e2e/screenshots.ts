// Draws docs/screens.webp from the preview that was last built.
import {setTimeout as sleep} from 'node:timers/promises';
import sharp from 'sharp';
import {openShow} from './support/show';
import {planTour} from './support/tour';
import {tap, visit} from './support/user';
import {withFixtures} from './support/withFixtures';

const [WIDTH, HEIGHT, GAP] = [540, 1140, 30];
const SHOTS = [
  {screen: 'circles', language: 'th', colorScheme: 'light'},
  {screen: 'route', thenTap: 'Route'},
  {screen: 'waiting'},
  {screen: 'called', language: 'ja', colorScheme: 'light'},
  {screen: 'console'},
];
const CORNERS = `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`;

const show = await withFixtures(await openShow());
const tour = await planTour(show);
const pictures = [];
for (const {screen, thenTap, ...look} of SHOTS) {
  const {as, screens} = tour.find(part => screen in part.screens);
  const page = await show.phone(null, {
    ...look,
    as,
    viewport: {width: 360, height: 760},
    deviceScaleFactor: 1.5,
  });
  await visit(page, screens[screen]);
  if (thenTap) {
    await tap(page, thenTap);
  }
  await sleep(2000);
  pictures.push(
    await sharp(await page.screenshot())
      .composite([{input: Buffer.from(CORNERS), blend: 'dest-in'}])
      .toBuffer(),
  );
}
await show.close();

await sharp(pictures, {
  join: {across: SHOTS.length, shim: GAP, background: '#0000'},
})
  .webp({quality: 88})
  .toFile('docs/screens.webp');
