import {describe, expect, test} from 'vitest';
import {useFair} from './support/fair';
import {calledCard} from './support/staff';
import {control, sees, tap} from './support/user';

describe('an event with tickets and nothing else', () => {
  const show = useFair({tickets: ['code,type,subject', 'T-12345678,Day,a']});

  test('says that it has no Circles yet', async () => {
    const page = await show.phone('/circles');
    await sees(page, 'No Circles yet');
    expect(await control(page, 'Show all Circles').count()).toBe(0);
  });
});

describe('an event with unusual Circles', () => {
  const show = useFair({
    halls: ['code,name,image,metres_per_pixel', 'H,Hall,plan.png,0.06'],
    booths: [
      'code,hall,x,y,w,h,queue',
      'A-01,H,100,100,40,40,yes',
      'A-02,H,200,100,40,40,yes',
      'A-03,H,300,100,40,40,yes',
      'A-04,H,400,100,40,40,no',
    ],
    circles: [
      'key,name,booths',
      'twin,Twin Tables,A-01|A-02',
      `long,${'The Long-Winded Society '.repeat(4)},A-03`,
    ],
  });

  test('a Circle with two queues names each, and has a button under each', async () => {
    const me = await show.attendee();
    const page = await show.phone('/circles', {as: me});
    await tap(page, /Twin Tables A-01 Queue open .*A-02 Queue open/);
    await expect.poll(() => control(page, 'Get Queue Card').count()).toBe(2);
    await control(page, 'Get Queue Card').nth(1).tap();
    await page.waitForURL('/card/*');
    expect(await me.myCards()).toMatchObject([
      {boothId: show.boothAt('A-02').id},
    ]);
  });

  test("a long name and a four-digit number leave the called card in view on a small phone's console", async () => {
    const {id} = show.boothAt('A-03');
    const staff = await show.staff({boothIds: [id]});
    await staff.endQueue({id, body: {reason: 'day_ended'}});
    await show.server.backend.db
      .updateTable('queues')
      .set({queueOpen: 1, nowServing: 1287, lastIssued: 1287})
      .where('boothId', '=', id)
      .execute();
    await (await show.attendee()).joinQueue({id});
    const page = await show.phone('/console', {
      as: staff,
      viewport: {width: 320, height: 640},
    });
    await tap(page, 'Next');
    const timer = await calledCard(page, 1288).getByRole('timer').boundingBox();
    const next = await control(page, 'Next').boundingBox();
    expect(timer.y + timer.height).toBeLessThan(next.y - 40);
  });

  test('staff of a booth without a queue are offered no console', async () => {
    const staff = await show.staff({boothIds: [show.boothAt('A-04').id]});
    const page = await show.phone('/', {as: staff});
    await control(page, 'Staff Scan').waitFor();
    expect(await control(page, 'Booth Console').count()).toBe(0);
  });
});
