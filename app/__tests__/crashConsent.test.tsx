import {once} from 'node:events';
import {createServer} from 'node:net';
import * as Sentry from '@sentry/react-native';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {App} from '../App';
import {settings} from '../src/device/settings';

jest.useFakeTimers();

const noSignal = createServer(socket => socket.destroy());

beforeAll(() => once(noSignal.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  noSignal.close();
});

const tap = async text => fireEvent.press(await screen.findByText(text));

test('Sentry starts only with consent and stops when it is withdrawn, with no signal too', async () => {
  settings.apiUrl = `http://127.0.0.1:${noSignal.address().port}`;
  settings.sentryDsn = 'https://key@sentry.invalid/1';
  render(<App />);
  await tap('English');
  await tap('I am 18 or older');
  await tap('I accept the privacy notice');
  await tap('Continue');
  fireEvent.press(await screen.findByLabelText('Profile'));
  await screen.findByText('Share crash reports');
  expect(Sentry.init).not.toHaveBeenCalled();

  await tap('Share crash reports');
  await waitFor(() => expect(Sentry.init).toHaveBeenCalledTimes(1));
  const [{beforeSend}] = Sentry.init.mock.lastCall;
  expect(beforeSend({message: 'Crash'})).toMatchObject({message: 'Crash'});
  expect(Sentry.close).not.toHaveBeenCalled();

  await tap('Share crash reports');
  await waitFor(() => expect(Sentry.close).toHaveBeenCalledTimes(1));
  expect(beforeSend({message: 'Crash'})).toBeNull();
  expect(Sentry.init).toHaveBeenCalledTimes(1);
});
