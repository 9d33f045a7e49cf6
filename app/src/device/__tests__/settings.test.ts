import {readFileSync} from 'node:fs';
import {parse} from 'dotenv';
import {parseSettings} from '../parseSettings';

const EXAMPLE = parse(readFileSync(require.resolve('../../../.env.example')));
const RELEASE = {release: true};

test('the example file works as it stands, blanks and all', () => {
  expect(parseSettings(EXAMPLE, RELEASE)).toEqual({
    apiUrl: 'https://companion.example.org',
    oidcIssuer: 'https://accounts.example.org',
    oidcClientId: 'companion-app',
  });
});

test('a slash after the address is dropped', () => {
  const env = {...EXAMPLE, APP_API_URL: 'https://companion.example.org/'};
  expect(parseSettings(env, RELEASE).apiUrl).toBe(EXAMPLE.APP_API_URL);
});

test.each(['APP_API_URL', 'APP_OIDC_ISSUER', 'APP_SENTRY_DSN'])(
  'only a debug build takes plain HTTP for %s',
  name => {
    const env = {...EXAMPLE, [name]: 'http://localhost:3000'};
    expect(() => parseSettings(env, {release: false})).not.toThrow();
    expect(() => parseSettings(env, RELEASE)).toThrow(
      new RegExp(`https address\\s.*${name}`),
    );
  },
);

test('every missing setting is named at once', () => {
  expect(() => parseSettings({}, RELEASE)).toThrow(
    /app\/\.env.*APP_API_URL.*APP_OIDC_ISSUER.*APP_OIDC_CLIENT_ID/s,
  );
});
