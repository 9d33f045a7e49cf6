import type {Page} from 'playwright-core';
import {tap} from './user';

/** Waits for the console to show this number as the one being served. */
export const serving = (page: Page, number: number) =>
  page.getByRole('status').getByText(String(number), {exact: true}).waitFor();

export const calledCard = (page: Page, number: number) =>
  page.getByRole('group', {name: `Queue card #${number}`, exact: true});

export async function typeCode(page: Page, code: string) {
  await page.getByLabel('Type a code').fill(code);
  await tap(page, 'Check');
}

/** Call before the app opens. Gives a way to list the patterns that the phone has vibrated in. */
export async function feelBuzzes(page: Page) {
  await page.addInitScript(() => {
    window.buzzes = [];
    navigator.vibrate = pattern => window.buzzes.push(pattern) > 0;
  });
  return () => page.evaluate(() => window.buzzes);
}

/** The next such call reaches the server, but its reply never comes back. */
export const loseReply = (page: Page, url: string) =>
  page.route(url, route => route.fetch().then(() => route.abort()), {times: 1});
