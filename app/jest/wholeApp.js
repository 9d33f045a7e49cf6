/** The whole app on a stand-in phone, against the real server. */
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {NOTICE_VERSION} from '@companion/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure, render} from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';
import {createElement} from 'react';
import {Image} from 'react-native';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {settings} from '../src/device/settings';
import {Root} from '../src/navigation/Root';
import {dismissAllToasts} from '../src/ui';
import {openStore} from '../store';
import {holdTokens} from '../store/tokens';

configure({asyncUtilTimeout: 30_000});

// jest-expo's stand-in for this still expects callbacks.
jest.spyOn(Image, 'getSize').mockResolvedValue({width: 1, height: 1});

const keep = (key, slice) =>
  AsyncStorage.setItem(
    `persist:${key}`,
    JSON.stringify(mapValues(slice, value => JSON.stringify(value))),
  );

export function wholeApp() {
  const services = jest.spyOn(
    require('../data/connection/services'),
    'runServices',
  );
  const intervals = jest.spyOn(globalThis, 'setInterval');
  let server;
  let running;

  async function venue(...command) {
    server.send(command);
    return (await once(server, 'message'))[0];
  }

  function launch() {
    running = openStore();
    const {store, persistor} = running;
    const gate = createElement(PersistGate, {persistor}, createElement(Root));
    render(createElement(Provider, {store}, gate));
  }

  async function kill() {
    services.mock.results.forEach(({value: stop}) => stop());
    running?.persistor.pause();
    await running?.persistor.flush();
    // A flush leaves redux-persist's timer running, for longer than Jest waits for a worker to exit.
    intervals.mock.results.forEach(({value}) => clearInterval(value));
  }

  beforeAll(async () => {
    // A real server's events come when they come, never inside act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    server = fork(require.resolve('./venue.mjs'), {
      execArgv: ['--import', 'tsx'],
      silent: true,
    });
    [settings.apiUrl] = await once(server, 'message');
  }, 180_000);
  afterEach(async () => {
    await kill();
    dismissAllToasts();
  });
  afterAll(async () => {
    server.disconnect();
    await once(server, 'exit');
  });

  return {
    venue,
    launch,
    kill,
    /** Signs the phone in as someone with a ticket, and a card with `ahead` people before it. */
    async holdCard(ahead) {
      const {card, token, user} = await venue('queueUp', ahead);
      await AsyncStorage.clear();
      await keep('preferences', {
        locale: 'en',
        age: 'adult',
        noticeVersion: NOTICE_VERSION,
      });
      await keep('personal', {account: {user}});
      await holdTokens({accessToken: token, expiresAt: Infinity});
      return card;
    },
  };
}
