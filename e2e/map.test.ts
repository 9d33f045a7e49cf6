import {describe, expect, test} from 'vitest';
import {useFair} from './support/fair';
import {
  floorOf,
  marker,
  planOf,
  restingBox,
  searchMap,
  sheetOf,
  viewOf,
} from './support/floor';
import {queueUp} from './support/queue';
import {phoneWithSignal} from './support/signal';
import {control, sees, seesNo, tap, text} from './support/user';
import {useShow} from './support/useShow';

describe('the demo event', () => {
  const show = useShow();

  /** Midway between the sheet and whatever is lowest at the top of the screen. */
  async function expectCentred(page, code, above) {
    const booth = show.boothAt(code);
    const hall = show.catalogue.halls.find(one => one.code === booth.hall);
    await marker(page, `Selected, Booth ${code}`).waitFor();
    await expect
      .poll(async () => {
        const {top} = await restingBox(sheetOf(page));
        const {bottom} = await restingBox(above);
        const {scale, locate} = await viewOf(page, hall);
        const {x, y} = locate(booth);
        return {
          across: Math.abs(x - page.viewportSize().width / 2) < 2,
          down: Math.abs(y - (top + bottom) / 2) < 8,
          clear: y + (booth.h * scale) / 2 < top,
        };
      })
      .toEqual({across: true, down: true, clear: true});
  }

  test('acceptance check 4: a favourite is marked on the map, and Show on Map centres on it', async () => {
    const page = await show.phone('/map', {as: await show.attendee()});
    await marker(page, 'Toilets').waitFor();
    expect(await marker(page, /Favourite/).count()).toBe(0);

    await tap(page, 'Circles');
    await page.getByRole('searchbox').fill('C-01');
    await tap(page, /C-01/);
    await tap(page, 'Favourite');
    await tap(page, 'Back');
    await tap(page, 'Map');
    await marker(page, 'Booth C-01, Favourite').waitFor();

    await tap(page, 'Circles');
    await tap(page, /C-01/);
    await tap(page, 'Show on Map');
    await expectCentred(page, 'C-01', control(page, 'Market Hall'));
  });

  test('offline, Show on Map from a card centres the booth clear of the sheet, on a small phone', async () => {
    const {me, path, card} = await queueUp(show, 6, {at: 'K-08'});
    const {page, signal} = await phoneWithSignal(show, path, {
      as: me,
      viewport: {width: 320, height: 568},
    });
    await control(page, 'Show on Map').waitFor();
    const {imageUrl} = show.catalogue.halls[1];
    await expect
      .poll(() =>
        page.evaluate(async url => !!(await caches.match(url)), imageUrl),
      )
      .toBe(true);
    await signal.turn('cut');

    await tap(page, 'Show on Map');
    await expectCentred(
      page,
      'K-08',
      text(page, /^You're offline · Last updated/),
    );
    expect(await planOf(page).evaluate(plan => plan.naturalWidth)).toBe(1100);
    expect(await floorOf(page).getByTestId('route').count()).toBeGreaterThan(0);

    await tap(page, 'Close');
    await marker(
      page,
      `Booth K-08, Your card, number ${card.number}`,
    ).waitFor();
  });

  test('a search result is two taps from a card, and the map is as it was left', async () => {
    const me = await show.attendee();
    const page = await show.phone('/map', {as: me});
    await searchMap(page, '青龙');
    await tap(page, /^青龍畫坊/);
    await tap(page, 'Get Queue Card');
    await page.waitForURL('/card/*');
    expect(await me.myCards()).toMatchObject([
      {boothId: show.boothAt('A-02').id},
    ]);

    await tap(page, 'Back');
    await expectCentred(page, 'A-02', control(page, 'Market Hall'));
    await tap(page, /^Your card, number/);
    await page.waitForURL('/card/*');
  });

  test("search finds a Circle's second booth by its code, and places by the length of the walk", async () => {
    const page = await show.phone('/map');
    await searchMap(page, 'ａ９');
    await tap(page, /Booth A-09/);
    await marker(page, 'Selected, Booth A-09').waitFor();

    await searchMap(page, 'qqqq');
    await sees(page, 'Nothing on the map matches');
    for (const query of ['restroom', 'といれ']) {
      await page.getByRole('searchbox').fill(query);
      await expect
        .poll(() => text(page, /Hall · \d+ m/).allTextContents())
        .toEqual([
          expect.stringMatching(/^Gallery Hall/),
          expect.stringMatching(/^Market Hall/),
        ]);
    }
    await tap(page, 'Clear');
    await tap(page, 'Toilets');
    await marker(page, 'Selected, Toilets').waitFor();
    expect(await control(page, 'Gallery Hall').isChecked()).toBe(true);
  });

  test('a booth link on a fresh install waits behind the age gate, and then opens', async () => {
    const page = await show.phone('/booth/k8', {fresh: true});
    await tap(page, 'English');
    await tap(page, 'I am 18 or older');
    await tap(page, 'I accept the privacy notice');
    expect(await page.getByTestId('floor').count()).toBe(0);
    await tap(page, 'Continue');
    await expectCentred(page, 'K-08', control(page, 'Gallery Hall'));
    await tap(page, 'Back');
    await control(page, 'Home').waitFor();
  });

  test('a link to a booth that does not exist says so, over a map that works', async () => {
    const page = await show.phone('/booth/ZZ-99');
    await sees(page, 'No booth has the code ZZ-99');
    await tap(page, 'Legend');
    await sees(page, 'Open queue, with its wait');
    await tap(page, 'Close');
    await searchMap(page, 'b1');
    await tap(page, /Booth B-01/);
    await seesNo(page, 'No booth has the code ZZ-99');
    await expect.poll(() => control(page, /^Favourite /).count()).toBe(2);
  });
});

describe('an event with no hall', () => {
  const show = useFair({
    days: ['event_name,date,opens,closes', 'Meet,2027-11-06,10:00,18:00'],
  });

  test('has no map yet', async () => {
    const page = await show.phone('/booth/A-01');
    await sees(page, 'No floor map yet');
    await tap(page, 'Back');
    await tap(page, 'Map');
    await sees(page, 'No floor map yet');
  });
});
