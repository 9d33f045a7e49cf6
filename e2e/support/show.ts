import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {stageDemo, startDemoServer} from '../../server/src/demo/demo';
import {startDemoProvider} from '../../server/src/demo/provider';
import {launchBrowser} from './browser';
import {writeCameraFile} from './camera';
import {newPhone, type PhoneOptions} from './phone';

const ROOT = join(import.meta.dirname, '../..');

/** The demo, with its provider and a browser. It serves the preview that was last built. */
export async function openShow(eventDir?: string) {
  const dataDir = await mkdtemp(join(tmpdir(), 'companion-e2e-'));
  const cameraFile = join(dataDir, 'camera.y4m');
  const [accounts, browser] = await Promise.all([
    stageDemo(
      {dataDir},
      {dir: eventDir ?? join(ROOT, 'demo-event'), isOurs: !eventDir},
    ),
    launchBrowser(cameraFile),
  ]);
  const provider = await startDemoProvider(accounts);
  const clock = {aheadMs: 0};
  const serve = (port: number) =>
    startDemoServer({
      dataDir,
      port,
      provider,
      previewDir: join(ROOT, 'dist/preview'),
      now: () => Date.now() + clock.aheadMs,
    });
  const blank = Buffer.from('<svg width="1" height="1"/>');
  await writeCameraFile(cameraFile, blank);

  const show = {
    dataDir,
    provider,
    /** How far the server's clock runs ahead of the phones'. */
    clock,
    server: await serve(0),
    /** What pages have thrown and not caught. */
    crashes: [] as Error[],

    /** Opens the app at `path` on a new phone. Null leaves it unopened. */
    async phone(path: string | null = '/', options: PhoneOptions = {}) {
      const page = await newPhone(browser, show.server.url, options);
      page.on('pageerror', error => show.crashes.push(error));
      if (path) {
        await page.goto(path);
      }
      return page;
    },

    /** Puts a picture, or some text's QR, before the next camera that opens. */
    holdUp: (subject: Buffer | string) => writeCameraFile(cameraFile, subject),

    async restartServer(whileDown?: () => Promise<unknown>) {
      await show.server.close();
      await whileDown?.();
      show.server = await serve(Number(new URL(show.server.url).port));
    },

    async putPhonesAway() {
      await Promise.all(browser.contexts().map(context => context.close()));
      await show.holdUp(blank);
    },

    async close() {
      await browser.close();
      await show.server.close();
      await provider.close();
      await rm(dataDir, {recursive: true});
    },
  };
  return show;
}
