import type {Locator, Page} from 'playwright-core';

type Words = string | RegExp;

/** Text on the screen that is in front. A string must match whole. */
export const text = (page: Page, words: Words): Locator =>
  page
    .getByText(words, {exact: true})
    .and(page.locator(':not([aria-hidden=true] *)'))
    .filter({visible: true});

export const sees = (page: Page, words: Words) =>
  text(page, words).first().waitFor();

export const seesNo = (page: Page, words: Words) =>
  text(page, words).first().waitFor({state: 'hidden'});

/** Anything that can be tapped, by the name that a screen reader gives it. */
export const control = (page: Page, name: Words): Locator =>
  (['button', 'tab', 'link', 'checkbox', 'switch', 'radio'] as const)
    .map(role => page.getByRole(role, {name, exact: true}))
    .reduce((any, next) => any.or(next));

export const tap = (page: Page, name: Words) =>
  control(page, name).last().tap();

/** From the Sign In screen, through the provider's own page. */
export async function signInAs(page: Page, account: string) {
  const [provider] = await Promise.all([
    page.waitForEvent('popup'),
    tap(page, 'Continue with event account'),
  ]);
  await provider.getByRole('link', {name: account}).click();
}

/** Launches the app on a screen, and waits for its data, pictures and fonts. */
export async function visit(page: Page, path: string) {
  await Promise.all([
    page.waitForResponse('**/api/catalogue'),
    page.goto(path),
  ]);
  await page.waitForFunction(
    () =>
      !document.querySelector('[role=progressbar]') &&
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every(
        image => image.complete || image.loading === 'lazy',
      ),
  );
}

/** Drums on one spot for half a second, hitting whatever comes to lie there. The page keeps the time, which a busy machine cannot stretch. */
export async function drumOn(target: Locator, mostTaps = Infinity) {
  await target.tap({trial: true});
  await target.evaluate(async (element, left) => {
    const {x, y, width, height} = element.getBoundingClientRect();
    const until = performance.now() + 500;
    do {
      (
        document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement
      ).click();
      await new Promise(resolve => setTimeout(resolve, 40));
    } while (--left > 0 && performance.now() < until);
  }, mostTaps);
}
