import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {Agent, request} from 'undici';
import {expect, onTestFinished, test} from 'vitest';
import {startServer} from '../../src/server';
import {readServerSettings} from '../../src/settings';
import {environmentFor} from '../support/process';
import {useVenue} from '../support/venue';

const venue = useVenue();
const read = env =>
  readServerSettings({
    ...environmentFor(venue.settings),
    DATABASE_URL: '',
    ...env,
  });

test('the server stays on loopback unless told otherwise', () => {
  expect(read({PORT: ''})).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    tls: undefined,
    databaseUrl: undefined,
  });
  expect(read({HOST: '0.0.0.0', TLS_PROXY: 'true'}).host).toBe('0.0.0.0');
});

test.each([
  [{HOST: '0.0.0.0'}, 'traffic must be encrypted'],
  [{HOST: '::', TLS_PROXY: 'false'}, 'traffic must be encrypted'],
  [{HOST: '127.0.0.1.example.com'}, 'traffic must be encrypted'],
  [{TLS_CERT: 'cert.pem'}, 'Set TLS_CERT and TLS_KEY together'],
  [
    {TLS_CERT: 'missing.pem', TLS_KEY: 'missing.pem'},
    /TLS_CERT and TLS_KEY.*missing\.pem/,
  ],
  [
    {TLS_CERT: import.meta.filename, TLS_KEY: import.meta.filename},
    'TLS_CERT and TLS_KEY must be',
  ],
  [{OIDC_ISSUER: 'http://accounts.example.com'}, 'OIDC_ISSUER: must use https'],
  [{OIDC_ISSUER: '', OIDC_AUDIENCE: ''}, /OIDC_ISSUER.*\nOIDC_AUDIENCE/],
  [{OIDC_CLIENT_SECRET: 'secret'}, 'needs OIDC_CLIENT_ID'],
  [{DATABASE_URL: 'mysql://db'}, 'DATABASE_URL: must start with postgres://'],
  [{PORT: 'eighty'}, 'PORT: must be a port number'],
])('wrong settings are named: %#', (env, message) => {
  expect(() => read(env)).toThrow(message);
});

test('with a certificate, it speaks HTTPS and nothing else', async () => {
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map(name =>
    join(venue.settings.dataDir, name),
  );
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [...selfSigned.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY],
    {stdio: 'ignore'},
  );
  const settings = read({HOST: '0.0.0.0', TLS_CERT, TLS_KEY});
  const server = await startServer({
    ...settings,
    host: '127.0.0.1',
    logLevel: 'error',
  });
  onTestFinished(server.close);

  const health = `${server.url}/api/health`;
  const {headers, body} = await request(health, {
    dispatcher: new Agent({connect: {ca: settings.tls.cert}}),
  });
  expect(await body.json()).toEqual({ok: true});
  expect(headers['strict-transport-security']).toContain('max-age');
  await expect(fetch(health.replace('https:', 'http:'))).rejects.toThrow(
    'fetch failed',
  );
});
