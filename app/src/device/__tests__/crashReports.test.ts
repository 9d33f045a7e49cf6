import * as Sentry from '@sentry/react-native';
import {setCrashReporting} from '../crashReports';
import {settings} from '../settings';

async function consent(given) {
  setCrashReporting(given);
  await new Promise(resolve => setTimeout(resolve));
}

beforeEach(() => {
  settings.sentryDsn = 'https://key@sentry.invalid/1';
});
afterEach(() => consent(false));

test('starts once, and only with consent', async () => {
  await consent(false);
  expect(Sentry.init).not.toHaveBeenCalled();
  await consent(true);
  await consent(true);
  expect(Sentry.init).toHaveBeenCalledTimes(1);
});

test('never starts without an address', async () => {
  settings.sentryDsn = undefined;
  await consent(true);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('drops reports from the moment that consent is withdrawn', async () => {
  await consent(true);
  const [{beforeSend}] = Sentry.init.mock.lastCall;
  const closing = consent(false);
  expect(beforeSend({message: 'Crash'})).toBeNull();
  await closing;
  expect(Sentry.close).toHaveBeenCalledTimes(1);
});

test('a report names no person and holds no code', async () => {
  await consent(true);
  const [{beforeSend}] = Sentry.init.mock.lastCall;
  const report = beforeSend({
    user: {id: 'u1'},
    request: {url: '/api/me'},
    message: 'No ticket TH27-004411 for mali@example.com',
    exception: {values: [{type: 'Error', value: 'Cannot read RALLY:a:b'}]},
  });
  expect(report).toEqual({
    message: 'No ticket [hidden] for [hidden]',
    exception: {values: [{type: 'Error', value: 'Cannot read [hidden]'}]},
  });
});
