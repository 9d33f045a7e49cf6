import jsQR from 'jsqr';
import type {Page} from 'playwright-core';
import sharp from 'sharp';

/** What a scanner would read from the screen as it is, without a scroll. */
export async function qrOnScreen(page: Page) {
  const {data, info} = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
