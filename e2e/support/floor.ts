import {isEqual} from 'lodash-es';
import type {Locator, Page} from 'playwright-core';
import {tap} from './user';

export const floorOf = (page: Page) =>
  page.getByTestId('floor').filter({visible: true});

export const sheetOf = (page: Page) =>
  page.getByTestId('sheet').filter({visible: true});

/** A marker, by what a screen reader says of it. */
export const marker = (page: Page, name: string | RegExp) =>
  floorOf(page).getByRole('img', {name, exact: true});

/** Where something is on screen, once it has stayed there for some frames. */
export async function restingBox(locator: Locator, last?) {
  const box = await locator.evaluate(async element => {
    for (let frame = 0; frame < 6; frame++) {
      await new Promise(requestAnimationFrame);
    }
    return element.getBoundingClientRect().toJSON();
  });
  return isEqual(box, last) ? box : restingBox(locator, box);
}

export const middleOf = ({x, y, width, height}) => ({
  x: x + width / 2,
  y: y + height / 2,
});

/** The floor takes the touch, not the marker. */
export async function tapMarker(page: Page, name: string | RegExp) {
  const {x, y} = middleOf(await restingBox(marker(page, name).first()));
  await page.touchscreen.tap(x, y);
}

export const planOf = (page: Page) => floorOf(page).locator('img');

/** The zoom, and where a booth or place is on screen, both read from the floor image itself. */
export async function viewOf(page: Page, hall) {
  const {x, y, width} = await restingBox(planOf(page));
  const scale = width / hall.width;
  return {
    x,
    y,
    scale,
    locate: spot => ({
      x: x + (spot.x + spot.w / 2) * scale,
      y: y + (spot.y + spot.h / 2) * scale,
    }),
  };
}

export async function searchMap(page: Page, query: string) {
  await tap(page, 'Search the map');
  await page.getByRole('searchbox', {name: 'Search the map'}).fill(query);
}
