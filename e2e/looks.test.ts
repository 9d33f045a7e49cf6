import {join} from 'node:path';
import {LOCALES} from '@companion/core';
import axe from 'axe-core';
import {beforeAll, expect, test} from 'vitest';
import {planTour} from './support/tour';
import {visit} from './support/user';
import {useShow} from './support/useShow';

const LONGEST_ANIMATION_MS = 800;

const show = useShow();
let tour;
beforeAll(async () => {
  tour = await planTour(show);
});

/** Runs in the page. What scrolls sideways or lies on the map may pass the edge. */
function layoutFaults() {
  const movesSideways = element => {
    const {overflowX, touchAction} = getComputedStyle(element);
    return (
      overflowX === 'auto' ||
      touchAction === 'none' ||
      (element.parentElement && movesSideways(element.parentElement))
    );
  };
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(element =>
      element.checkVisibility(),
    );
  const clipped = shown('div[dir=auto]').filter(text => {
    const {left, right} = text.getBoundingClientRect();
    const overflows =
      text.scrollWidth > text.clientWidth + 1 &&
      getComputedStyle(text).textOverflow !== 'ellipsis';
    return overflows || ((left < 0 || right > 320) && !movesSideways(text));
  });
  const small = shown(
    '[role=button], [role=tab], [role=checkbox], [role=radio], [role=switch], input',
  ).filter(target => Math.min(target.offsetWidth, target.offsetHeight) < 48);
  const untranslated = shown('div[dir=auto]').filter(text =>
    /^[a-z]+\.\w+$|\{\{/.test(text.textContent),
  );
  return Object.entries({clipped, small, untranslated}).flatMap(
    ([fault, elements]) =>
      elements.map(
        element => `${fault}: ${element.ariaLabel ?? element.textContent}`,
      ),
  );
}

async function seriousViolations(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

// Layout depends on the language and contrast on the theme, so the usual run does not cross them.
const everyLook = Boolean(process.env.SCREENSHOTS);
const looks = LOCALES.flatMap((language, index) =>
  ['dark', 'light']
    .filter((_, turn) => everyLook || turn === index % 2)
    .map(colorScheme => ({language, colorScheme, audited: index < 2})),
);

test.each(looks)(
  'every screen holds at 320 wide in $language, $colorScheme',
  async ({audited, ...look}) => {
    for (const {as, screens} of tour) {
      const page = await show.phone(null, {
        ...look,
        as,
        viewport: {width: 320, height: 640},
      });
      for (const [name, path] of Object.entries(screens)) {
        await visit(page, path);
        expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
        if (audited) {
          expect.soft(await seriousViolations(page), name).toEqual([]);
        }
        if (everyLook) {
          await page.waitForTimeout(LONGEST_ANIMATION_MS);
          await page.screenshot({
            path: join(
              import.meta.dirname,
              'output',
              `${name}-${look.language}-${look.colorScheme}.png`,
            ),
          });
        }
      }
    }
  },
);
