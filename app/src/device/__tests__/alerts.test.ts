const ALERT = {
  id: 'n1',
  title: 'Fox <3 & Co',
  body: 'Your turn is near',
  link: 'conventioncompanion://card/1',
  channel: {id: 'queue', name: 'Queue'},
};
const NOTICE = {
  title: '#20',
  body: '4 ahead',
  link: ALERT.link,
  channelName: 'Place in the queue',
};
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const [DISMISSED, PRESS] = [0, 1];
const HOUR = 3_600_000;

// Notifee's own JavaScript runs, so its validators judge what the adapter sends.
jest.unmock('@notifee/react-native');
jest.useFakeTimers();

function launch(os, version = 34) {
  jest.resetModules();
  const {
    AppRegistry,
    AppState,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const tasks = {};
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) => {
      tasks[name] = provider;
    });
  const native = {
    authorizationStatus: DENIED,
    getNotificationSettings: async () => ({
      authorizationStatus: native.authorizationStatus,
    }),
    requestPermission: () => native.getNotificationSettings(),
    addListener() {},
    removeListeners() {},
    ANDROID_API_LEVEL: version,
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelNotification: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
  };
  NativeModules.NotifeeApiModule = native;
  const {alerts, registerAlertTasks} = require('../alerts');
  registerAlertTasks();
  const event = type => ({
    type,
    detail: {notification: {data: {link: ALERT.link}}},
  });
  return {
    alerts,
    native,
    async moveTo(state) {
      AppState.moveTo(state);
      await jest.advanceTimersByTimeAsync(0);
    },
    touch: type =>
      DeviceEventEmitter.emit('app.notifee.notification-event', event(type)),
    pressInBackground: () =>
      tasks['app.notifee.notification-event']()(event(PRESS)),
    startServiceTask: () =>
      tasks['app.notifee.foreground-service-headless-task']()({}),
  };
}

describe('permission', () => {
  test('on Android 13 it is undecided until the app has asked', async () => {
    const {alerts, native} = launch('android', 33);
    expect(await alerts.permission()).toBe('undecided');
    expect(await alerts.requestPermission()).toBe('denied');
    native.authorizationStatus = AUTHORIZED;
    expect(await alerts.permission()).toBe('granted');
  });

  test('on Android 12, which never asks, off is denied', async () => {
    expect(await launch('android', 32).alerts.permission()).toBe('denied');
  });

  test.each([
    [NOT_DETERMINED, 'undecided'],
    [DENIED, 'denied'],
    [AUTHORIZED, 'granted'],
  ])('on iOS, status %i is %s', async (status, permission) => {
    const {alerts, native} = launch('ios');
    native.authorizationStatus = status;
    expect(await alerts.permission()).toBe(permission);
  });
});

describe('showing', () => {
  test.each([
    ['android', 'Fox &lt;3 &amp; Co'],
    ['ios', 'Fox <3 & Co'],
  ])("a Circle's name stays text on %s", async (os, title) => {
    const {alerts, native} = launch(os);
    await alerts.show(ALERT);
    expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'n1',
      title,
      data: {link: ALERT.link},
    });
  });

  test('a queue alert interrupts and vibrates, and news does not interrupt', async () => {
    const {alerts, native} = launch('android');
    await alerts.show(ALERT);
    await alerts.show({
      ...ALERT,
      body: '',
      channel: {id: 'news', name: 'News'},
    });
    expect(native.createChannel.mock.calls.flat()).toMatchObject([
      {id: 'queue', importance: 4, vibration: true},
      {id: 'news', importance: 3},
    ]);
  });

  test('a reminder keeps its time, or comes soon if that has passed', async () => {
    const {alerts, native} = launch('ios');
    await alerts.schedule({...ALERT, at: Date.now() + HOUR});
    await alerts.schedule({...ALERT, at: Date.now() - HOUR});
    await alerts.cancel(ALERT.id);
    expect(native.createTriggerNotification.mock.calls).toMatchObject([
      [{id: 'n1'}, {timestamp: Date.now() + HOUR}],
      [{id: 'n1'}, {timestamp: Date.now() + 2000}],
    ]);
    expect(native.cancelNotification).toHaveBeenCalledWith('n1');
  });
});

describe('a tap', () => {
  test('opens the link, in front or behind; a swipe does not', async () => {
    const {alerts, touch, pressInBackground} = launch('android');
    const open = jest.fn();
    const stop = alerts.onOpen(open);
    touch(DISMISSED);
    touch(PRESS);
    await pressInBackground();
    stop();
    touch(PRESS);
    expect(open.mock.calls).toEqual([[ALERT.link], [ALERT.link]]);
  });

  test('that starts the app on iOS is kept, and given once', async () => {
    const {alerts, touch} = launch('ios');
    touch(PRESS);
    expect(await alerts.initialLink()).toBe(ALERT.link);
    expect(await alerts.initialLink()).toBeNull();
  });

  test('that starts the app on Android is read from the system', async () => {
    const {alerts, native} = launch('android');
    native.getInitialNotification.mockResolvedValueOnce({
      notification: {data: {link: ALERT.link}},
    });
    expect(await alerts.initialLink()).toBe(ALERT.link);
    expect(await alerts.initialLink()).toBeNull();
  });
});

describe('the foreground service', () => {
  test('is of the type that the manifest declares, and lasts until no card is left', async () => {
    const {alerts, native, moveTo, startServiceTask} = launch('android');
    await alerts.keepAlive(NOTICE);
    const ended = jest.fn();
    startServiceTask().then(ended);
    await moveTo('background');
    await alerts.keepAlive({...NOTICE, body: '3 ahead'});
    expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
      body: '3 ahead',
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [1],
        onlyAlertOnce: true,
      },
    });
    expect(ended).not.toHaveBeenCalled();

    await alerts.keepAlive(null);
    expect(native.stopForegroundService).toHaveBeenCalledTimes(1);
    expect(ended).toHaveBeenCalled();
  });

  test('waits for the app to be in front before it starts', async () => {
    const {alerts, native, moveTo} = launch('android');
    await moveTo('background');
    await alerts.keepAlive(NOTICE);
    expect(native.displayNotification).not.toHaveBeenCalled();
    await moveTo('active');
    expect(native.displayNotification).toHaveBeenCalledTimes(1);
  });

  test("stops before Android's six hours are up, and starts again with the app", async () => {
    const {alerts, native, moveTo} = launch('android');
    await alerts.keepAlive(NOTICE);
    await moveTo('background');
    await jest.advanceTimersByTimeAsync(5 * HOUR);
    expect(native.stopForegroundService).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(0.9 * HOUR);
    expect(native.stopForegroundService).toHaveBeenCalled();
    await moveTo('active');
    expect(native.displayNotification).toHaveBeenCalledTimes(2);
  });

  test('is not tried on iOS', async () => {
    const {alerts, native} = launch('ios');
    await alerts.keepAlive(NOTICE);
    expect(alerts.background).toBe('reminder');
    expect(native.displayNotification).not.toHaveBeenCalled();
  });
});
