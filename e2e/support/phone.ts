import {HOUR_MS, NOTICE_VERSION, type Locale, type User} from '@companion/core';
import {mapValues} from 'lodash-es';
import type {Browser, BrowserContextOptions, Page} from 'playwright-core';

export interface PhoneOptions extends BrowserContextOptions {
  /** A new install. Otherwise the first launch is behind it. */
  fresh?: boolean;
  language?: Locale;
  /** Signed in as this person. */
  as?: {token: string; me(): Promise<User>};
}

const kept = (slice: object) =>
  JSON.stringify(
    mapValues({...slice, _persist: {version: 1}}, value =>
      JSON.stringify(value),
    ),
  );

async function storedOnPhone({language = 'en', as}: PhoneOptions) {
  const items = {
    'persist:preferences': kept({
      locale: language,
      age: 'adult',
      noticeVersion: NOTICE_VERSION,
    }),
    ...(as && {
      'persist:personal': kept({
        account: {user: await as.me(), expired: false},
      }),
      keychain: JSON.stringify({
        accessToken: as.token,
        expiresAt: Date.now() + HOUR_MS,
      }),
    }),
  };
  return Object.entries(items).map(([name, value]) => ({name, value}));
}

/** A phone with storage of its own, which has yet to open the app. */
export async function newPhone(
  browser: Browser,
  url: string,
  {fresh, language, as, ...options}: PhoneOptions,
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: url,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    permissions: ['camera', 'notifications'],
    storageState: {
      cookies: [],
      origins: fresh
        ? []
        : [{origin: url, localStorage: await storedOnPhone({language, as})}],
    },
    ...options,
  });
  context.setDefaultTimeout(45_000);
  return context.newPage();
}
