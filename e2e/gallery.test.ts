import {expect, test} from 'vitest';
import {pinch} from './support/touch';
import {control, sees, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

const CENTRE = {x: 195, y: 420};
const FOX = 'Moonlit Fox 月夜のキツネ工房 Screen print';
const DRAGON = 'Keeper of the River 青龍畫坊 Digital';

test('a visitor sees a grid of thumbnails, and an artwork opens whole and can be pinched', async () => {
  const [{imageUrl}] = await show.visitor().artworks();
  const page = await show.phone('/');
  const fetched = [];
  page.on('request', request => fetched.push(new URL(request.url()).pathname));
  await tap(page, 'Gallery');
  const left = await control(page, FOX).boundingBox();
  const right = await control(page, DRAGON).boundingBox();
  expect(right.x).toBeGreaterThan(left.x + left.width);
  expect(fetched).not.toContain(imageUrl);

  await tap(page, FOX);
  const image = page
    .getByRole('img', {name: 'Moonlit Fox'})
    .and(page.locator(`[src$="${imageUrl}"]`));
  const width = async () => Math.round((await image.boundingBox()).width);
  await expect.poll(width).toBe(page.viewportSize().width);

  await pinch(page, CENTRE, [80, 240]);
  await expect.poll(width).toBeGreaterThan(1.5 * page.viewportSize().width);
  await pinch(page, CENTRE, [320, 40]);
  await expect.poll(width).toBe(page.viewportSize().width);
});

test('a gallery that could not be loaded says why, and can be tried again', async () => {
  const page = await show.phone('/');
  await sees(page, 'The auction is open');
  await page.route('**/api/artworks', route => route.abort());
  await tap(page, 'Gallery');
  await sees(page, "You're offline");

  await page.unroute('**/api/artworks');
  await tap(page, 'Try again');
  await control(page, FOX).waitFor();
});
