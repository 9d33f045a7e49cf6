import {DAY_MS, HOUR_MS} from '@companion/core';
import {test} from 'vitest';
import {moveApp} from './support/alerts';
import {sees, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

test("on a phone that is a day behind, yesterday's scan still shows its day", async () => {
  const me = await show.attendee();
  const usedAt = Date.now() - DAY_MS;
  await show.ticket({
    userId: me.id,
    subject: me.subject,
    status: 'used',
    usedAt,
  });
  const page = await show.phone(null, {as: me});
  await page.clock.setSystemTime(usedAt);
  await page.goto('/tickets');
  await sees(page, /^\w{3} \d+ \w{3} \d\d:\d\d$/);
});

test("after its clock is set back, a phone still hears of the account's other phone", async () => {
  const me = await show.attendee();
  const {id} = show.circleAt('A-01');
  const page = await show.phone(`/circle/${id}`, {as: me});
  await tap(page, 'Favourite');
  await page.waitForFunction(
    circleId => localStorage['persist:personal'].includes(circleId),
    id,
  );

  await page.clock.setSystemTime(Date.now() - 5 * HOUR_MS);
  await me.removeFavourite({id});
  await moveApp(page, 'visible');
  await page
    .getByRole('checkbox', {name: 'Favourite', checked: false})
    .waitFor();
});
