import type {Page} from 'playwright-core';

/** Records the buzzes and system notifications of a phone that has yet to open the app, across restarts. */
export async function watchAlerts(page: Page) {
  const felt = {buzzes: 0, notifications: [] as string[]};
  await page.exposeFunction('onBuzz', () => felt.buzzes++);
  await page.exposeFunction('onNotification', title =>
    felt.notifications.push(title),
  );
  await page.addInitScript(`
    navigator.vibrate = () => Boolean(onBuzz());
    window.tray = new Set();
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        tray.add(this);
        onNotification(title);
      }
      close() {
        tray.delete(this);
      }
    };
  `);
  return felt;
}

export const toast = (page: Page, words: string) =>
  page.getByRole('alert').filter({hasText: words});

/** The titles of the system notifications that are still up. */
export const tray = (page: Page) =>
  page.evaluate('[...tray].map(notification => notification.title)');

export const tapNotification = (page: Page) =>
  page.evaluate('[...tray].at(-1).onclick()');

/** Leaves the app (`hidden`) or comes back to it (`visible`). */
export const moveApp = (page: Page, to: DocumentVisibilityState) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, to);
