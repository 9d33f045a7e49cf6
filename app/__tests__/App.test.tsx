// The whole app on its phone-side adapters, which the browser tests never load.
import {once} from 'node:events';
import {createServer} from 'node:net';
import {NOTICE_VERSION} from '@companion/core';

const mockCatalogue = {
  version: 'v1',
  eventName: {en: 'Bundled Fair'},
  days: [],
  halls: [
    {
      code: 'M',
      name: {en: 'Main Hall'},
      imageUrl: '/media/m.png',
      width: 400,
      height: 300,
      metresPerPixel: 0.1,
    },
  ],
  booths: [
    {
      id: 'b1',
      code: 'A-01',
      hall: 'M',
      x: 50,
      y: 50,
      w: 20,
      h: 20,
      queueEnabled: true,
    },
  ],
  places: [],
  circles: [
    {
      id: 'c1',
      name: 'หมูน้อย',
      reading: null,
      description: {},
      bannerUrl: null,
      thumbnailUrl: null,
      tags: [],
      socialLinks: [],
      boothIds: ['b1'],
    },
  ],
};
const mockFloor = {uri: 'bundled-floor'};
jest.mock(
  '../bundled-event',
  () => ({catalogue: () => mockCatalogue, images: {'/media/m.png': mockFloor}}),
  {virtual: true},
);
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(() => Promise.reject(new Error('Not allowed'))),
}));
jest.useFakeTimers();

const noSignal = createServer(socket => socket.destroy());
let ui;

beforeAll(() => once(noSignal.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => ui.cleanup());
afterAll(() => {
  noSignal.close();
});

async function launch(kept = {}) {
  jest.resetModules();
  require('../src/device/settings').settings.apiUrl = `http://127.0.0.1:${noSignal.address().port}`;
  for (const [key, slice] of Object.entries(kept)) {
    const fields = Object.entries(slice).map(([name, value]) => [
      name,
      JSON.stringify(value),
    ]);
    await require('../src/device/storage').storage.setItem(
      `persist:${key}`,
      JSON.stringify(Object.fromEntries(fields)),
    );
  }
  await require('../store/tokens').holdTokens({
    accessToken: 'a',
    expiresAt: Date.now() + 3_600_000,
  });
  ui = require('@testing-library/react-native/pure');
  const {App} = require('../App');
  return ui.render(require('react').createElement(App));
}

const tap = async found => ui.fireEvent.press(await found);
const layOut = (view, height) =>
  ui.fireEvent(view, 'layout', {nativeEvent: {layout: {width: 390, height}}});

test('a first launch with no signal has the bundled Circles and floor', async () => {
  const screen = await launch();
  for (const text of [
    'English',
    'I am 18 or older',
    'I accept the privacy notice',
    'Continue',
  ]) {
    await tap(screen.findByText(text));
  }
  await tap(screen.findByLabelText('Circles'));
  expect(await screen.findByText('หมูน้อย')).toBeTruthy();

  await tap(screen.findByLabelText('Map'));
  const [frame, ...bars] = screen
    .UNSAFE_getByType(require('../src/screens/map/MapScreen').MapScreen)
    .findAll(({type, props}) => type === 'View' && props.onLayout);
  layOut(frame, 700);
  bars.forEach(bar => layOut(bar, 100));
  await ui.waitFor(() =>
    expect(screen.UNSAFE_getByProps({source: mockFloor})).toBeTruthy(),
  );
});

test('the ticket still shows when the brightness call rejects', async () => {
  const screen = await launch({
    preferences: {locale: 'en', age: 'adult', noticeVersion: NOTICE_VERSION},
    personal: {
      account: {
        user: {
          id: 'u1',
          displayName: 'Mali',
          boothIds: [],
          notificationPrefs: {},
        },
      },
      tickets: {
        items: [
          {id: 't1', code: 'TH27-0001', type: 'Weekend', status: 'valid'},
        ],
      },
    },
  });
  await tap(screen.findByLabelText('Tickets'));
  await ui.waitFor(() =>
    expect(require('expo-brightness').setBrightnessAsync).toHaveBeenCalledWith(
      1,
    ),
  );
  const code = screen.UNSAFE_getByType(
    require('react-native-qrcode-svg').default,
  );
  expect(code.props.value).toBe('TH27-0001');
});
