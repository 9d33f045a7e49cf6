import {readFileSync} from 'node:fs';
import {LOCALES} from '@companion/core';
import NetInfo from '@react-native-community/netinfo';
import {act, render, screen} from '@testing-library/react-native';
import {Linking, Platform, processColor, Vibration} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import {keepAwake} from '../awake';
import {buzz} from '../buzz';
import {fontFor} from '../fonts';
import {Gradient} from '../Gradient';
import {openAppSettings, platformName} from '../phone';

const mockAwake = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: tag =>
    Promise.resolve().then(() => mockAwake.add(tag)),
  deactivateKeepAwake: async tag => mockAwake.delete(tag),
}));

afterEach(() => {
  Platform.OS = 'ios';
});

test('the screen may sleep once every holder has let go, however soon', async () => {
  const leaveConsole = keepAwake();
  await act(async () => keepAwake()());
  expect(mockAwake.size).toBe(1);
  await act(async () => leaveConsole());
  expect(mockAwake.size).toBe(0);
});

test('only a sure loss of the network is offline, and no outside host is pinged', () => {
  const handler = jest.fn();
  require('../network').onConnectivity(handler);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  [null, false, true].forEach(isConnected => report({isConnected}));
  expect(handler.mock.calls.flat()).toEqual([true, false, true]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  ['android', [0, 200, 120, 200]],
  ['ios', [0, 600]],
])('a failure buzzes twice on %s', (os, pattern) => {
  jest.spyOn(Platform, 'select').mockImplementationOnce(choices => choices[os]);
  buzz('failure');
  expect(Vibration.vibrate).toHaveBeenCalledWith(pattern);
});

test.each(LOCALES)(
  'both systems can find both faces of the %s font',
  locale => {
    const family = fontFor(locale, 'bold').fontFamily;
    Platform.OS = 'android';
    const file = fontFor(locale, 'bold').fontFamily;
    for (const suffix of ['', '_bold']) {
      const font = readFileSync(
        require.resolve(`../../../assets/fonts/${file}${suffix}.ttf`),
      );
      const inNameTable = [...family].join('\0');
      expect(font.includes(inNameTable)).toBe(true);
    }
  },
);

test('a gradient runs from top to bottom', () => {
  render(<Gradient colors={['red', 'blue']} />);
  expect(screen.toJSON().props).toMatchObject({
    colors: [processColor('red'), processColor('blue')],
    startPoint: {y: 0},
    endPoint: {y: 1},
  });
});

test('the server learns the system and its version, and nothing else of the phone', () => {
  DeviceInfo.getSystemName.mockReturnValue('Android');
  DeviceInfo.getSystemVersion.mockReturnValue('15');
  expect(platformName()).toBe('Android 15');
});

test("the Settings link opens the app's own page", () => {
  openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
