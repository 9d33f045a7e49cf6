import type {Page} from 'playwright-core';

/** Empties a booth's queue, then puts `ahead` people and a holder in it. */
export async function queueUp(show, ahead: number, {at = 'A-03', holder} = {}) {
  const {id} = show.boothAt(at);
  const staff = await show.staff({boothIds: [id]});
  await staff.endQueue({id, body: {reason: 'day_ended'}});
  await staff.configureQueue({id, body: {open: true, lastNumber: null}});
  const others = [];
  for (const other of await show.attendees(ahead)) {
    const {id: cardId} = await other.joinQueue({id});
    others.push({cancel: () => other.cancelCard({id: cardId})});
  }
  const me = holder ?? (await show.attendee());
  const card = await me.joinQueue({id});

  async function next(times = 1) {
    const {nowServing} = await staff.boothConsole({id});
    for (let step = 0; step < times; step++) {
      await staff.callNext({id, body: {expectedNowServing: nowServing + step}});
    }
  }

  const serve = () => staff.serveNumber({id, body: {number: card.number}});
  return {id, staff, others, me, card, path: `/card/${card.id}`, next, serve};
}

/** Waits for a stat tile to read like this. */
export const seesFigure = (page: Page, label: string, value: unknown) =>
  page
    .locator('div:not([aria-hidden=true] *)')
    .filter({hasText: new RegExp(`^${label}${value}$`), visible: true})
    .first()
    .waitFor();
