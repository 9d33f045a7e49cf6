import type {Page, Route, WebSocketRoute} from 'playwright-core';

/** All that an installed app would fetch. Its own files load whatever the signal. */
const NETWORK = /\/(api|media|socket\.io|\.well-known|token)\b/;

const WEATHERS = {
  clear: (route: Route) => route.continue(),
  cut: (route: Route) => route.abort(),
  'no sockets': (route: Route) =>
    route.request().url().includes('/socket.io')
      ? route.abort()
      : route.continue(),
  'captive portal': (route: Route) =>
    route.fulfill({contentType: 'text/html', body: '<h1>Venue Wi-Fi</h1>'}),
  'portal with 511': (route: Route) => route.fulfill({status: 511}),
};

/** Stands between a phone that has yet to open the app and the network, without the phone being told. */
export async function takeSignal(page: Page) {
  let weather: keyof typeof WEATHERS = 'clear';
  let copies = 1;
  const sockets: WebSocketRoute[] = [];

  await page.route(NETWORK, route => WEATHERS[weather](route));
  await page.routeWebSocket(NETWORK, socket => {
    if (weather !== 'clear') {
      return socket.close();
    }
    const server = socket.connectToServer();
    server.onMessage(message => {
      const isEvent = String(message).startsWith('42');
      for (let sent = 0; sent < (isEvent ? copies : 1); sent++) {
        socket.send(message);
      }
    });
    sockets.push(socket, server);
  });

  return {
    async turn(to: typeof weather) {
      weather = to;
      if (to !== 'clear') {
        await Promise.all(sockets.splice(0).map(socket => socket.close()));
      }
    },

    /** From now on each socket event arrives this many times: with 0, the socket is deaf. */
    deliverEvents(times: number) {
      copies = times;
    },

    /** The server answers the next such call at once, and the phone hears when it is released. */
    async holdReply(url: string) {
      let onAnswered;
      const answered = new Promise<() => Promise<void>>(resolve => {
        onAnswered = resolve;
      });
      await page.route(
        url,
        async route => {
          const response = await route.fetch();
          onAnswered(() => route.fulfill({response}));
        },
        {times: 1},
      );
      return {answered, release: async () => (await answered)()};
    },
  };
}

/** Opens the app on a new phone whose signal the test controls. */
export async function phoneWithSignal(show, path: string, options = {}) {
  const page: Page = await show.phone(null, options);
  const signal = await takeSignal(page);
  await page.goto(path);
  return {page, signal};
}
