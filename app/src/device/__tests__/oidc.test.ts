import {fork} from 'node:child_process';
import {once} from 'node:events';
import {openAuthSessionAsync} from 'expo-web-browser';
import {oidc} from '../oidc';
import {settings} from '../settings';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));

const realFetch = fetch;
const network = jest.spyOn(globalThis, 'fetch');
let provider;

beforeAll(async () => {
  provider = fork(require.resolve('../../../jest/provider.mjs'), {
    execArgv: ['--import', 'tsx'],
    silent: true,
  });
  [settings.oidcIssuer] = await once(provider, 'message');
});
afterAll(() => provider.disconnect());
afterEach(() => jest.useRealTimers());

/** The system browser: follows redirects, and taps one link on the provider's page. */
const browser = link => async (start, redirectUri) => {
  const cookies = [];
  let url = start;
  while (!url.startsWith(redirectUri)) {
    const {headers, status} = await realFetch(url, {
      redirect: 'manual',
      headers: {cookie: cookies.join('; ')},
    });
    expect(status).toBeLessThan(400);
    cookies.unshift(...headers.getSetCookie().map(line => line.split(';')[0]));
    url = new URL(headers.get('location') ?? link, url).href;
  }
  return {type: 'success', url};
};

function signIn(open = browser('?account=mali')) {
  openAuthSessionAsync.mockImplementationOnce(open);
  return oidc.signIn('ja');
}

test("signs in with PKCE through the app's own scheme", async () => {
  const tokens = await signIn();
  const {searchParams} = new URL(openAuthSessionAsync.mock.lastCall[0]);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    code_challenge_method: 'S256',
    redirect_uri: 'conventioncompanion://signed-in',
    ui_locales: 'ja',
  });
  expect(tokens.expiresAt).toBeGreaterThan(Date.now());

  const renewed = await oidc.refresh(tokens.refreshToken);
  expect(renewed.accessToken).toMatch(/^ey/);
  expect(renewed.accessToken).not.toBe(tokens.accessToken);
});

test('closing the browser, or declining on its page, is a cancel', async () => {
  expect(await signIn(async () => ({type: 'cancel'}))).toBe('cancelled');
  expect(await signIn(browser('?cancel'))).toBe('cancelled');
});

test('a reply to some other sign-in fails', async () => {
  const stray = async (_, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?code=a&state=b`,
  });
  await expect(signIn(stray)).rejects.toMatchObject({code: 'state_mismatch'});
});

test('a revoked refresh token is refused', async () => {
  const {refreshToken} = await signIn();
  await oidc.revoke(refreshToken);
  expect(await oidc.refresh(refreshToken)).toBe('refused');
});

test.each([
  ['no signal', () => Promise.reject(new TypeError('Network request failed'))],
  ['a captive portal', async () => new Response('<h1>Venue Wi-Fi</h1>')],
  ["a portal's JSON", async () => Response.json({login: true})],
  ['a 503', async () => Response.json({error: 'server_error'}, {status: 503})],
])('%s is no refusal, and the session goes on', async (_, answer) => {
  const {refreshToken} = await signIn();
  network.mockImplementationOnce(answer);
  await expect(oidc.refresh(refreshToken)).rejects.toBeDefined();
  expect(await oidc.refresh(refreshToken)).toHaveProperty('accessToken');
});

test('a refresh whose reply comes after the timeout does not end the session', async () => {
  const {refreshToken} = await signIn();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  let deliver;
  const rotated = new Promise(resolve => {
    network.mockImplementationOnce(async (...request) => {
      const body = await (await realFetch(...request)).json();
      resolve(body.refresh_token);
      await new Promise(go => (deliver = go));
      return Response.json(body);
    });
  });
  const slow = oidc.refresh(refreshToken).catch(error => error.message);
  expect(await rotated).not.toBe(refreshToken);
  jest.advanceTimersByTime(15_000);
  expect(await slow).toMatch('did not answer');

  jest.useRealTimers();
  deliver();
  await new Promise(resolve => setTimeout(resolve, 50));
  expect(await oidc.refresh(refreshToken)).toHaveProperty('accessToken');
});
