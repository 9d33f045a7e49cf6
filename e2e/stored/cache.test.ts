import {expect, test} from 'vitest';
import {qrOnScreen} from '../support/qr';
import {phoneWithSignal} from '../support/signal';
import {control, sees, tap} from '../support/user';
import {useShow} from '../support/useShow';
import format1 from './cache-1.json';

const show = useShow();

// The file is what that release left on a phone. It is never edited: a new format gets a new file.
test("a phone's cache in format 1 opens whole, with no signal", async () => {
  const keychain = {
    name: 'keychain',
    value: JSON.stringify({
      accessToken: 'expired',
      refreshToken: 'kept',
      expiresAt: 0,
    }),
  };
  const {page, signal} = await phoneWithSignal(show, 'about:blank', {
    storageState: {
      origins: [
        {origin: show.server.url, localStorage: [...format1, keychain]},
      ],
    },
  });
  await signal.turn('cut');

  await page.goto('/tickets');
  await sees(page, 'Demo attendee');
  await expect.poll(() => qrOnScreen(page)).toBe('T-0001');

  await tap(page, 'Circles');
  expect(await control(page, 'Favourite Paper Fox').isChecked()).toBe(true);

  await tap(page, 'Home');
  await tap(page, /Now serving 16/);
  await page.getByLabel('Your number is 20').waitFor();
});
