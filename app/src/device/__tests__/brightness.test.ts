import {act} from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import {Platform} from 'react-native';
import {moveApp} from '../../../jest/phone';
import {raiseBrightness} from '../brightness';

let mockLevel;
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockLevel,
  setBrightnessAsync: jest.fn(async value => {
    mockLevel = value;
  }),
  restoreSystemBrightnessAsync: async () => {
    mockLevel = 'system';
  },
}));

async function level() {
  await act(async () => {});
  return mockLevel;
}

beforeEach(() => {
  mockLevel = 0.3;
  Platform.OS = 'ios';
});

test('stays full until the last of two screens has gone', async () => {
  const leaveTickets = raiseBrightness();
  const leaveCard = raiseBrightness();
  leaveTickets();
  expect(await level()).toBe(1);
  leaveCard();
  expect(await level()).toBe(0.3);
});

test('goes back while the user is in another app', async () => {
  const leave = raiseBrightness();
  expect(await level()).toBe(1);
  await moveApp('background');
  expect(await level()).toBe(0.3);
  mockLevel = 0.6;
  await moveApp('active');
  expect(await level()).toBe(1);
  leave();
  expect(await level()).toBe(0.6);
});

test('is handed back to the system on Android', async () => {
  Platform.OS = 'android';
  const leave = raiseBrightness();
  expect(await level()).toBe(1);
  leave();
  expect(await level()).toBe('system');
});

test('a rejected call does not stop the next', async () => {
  Brightness.setBrightnessAsync.mockRejectedValueOnce(new Error('No activity'));
  const leave = raiseBrightness();
  expect(await level()).toBe(0.3);
  await moveApp('active');
  expect(await level()).toBe(1);
  leave();
});
