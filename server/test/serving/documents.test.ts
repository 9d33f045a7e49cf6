import {readFileSync} from 'node:fs';
import {eventSchemas, REASON_STATUS, routes} from '@companion/core';
import {expect, test} from 'vitest';
import {describeApi} from '../../src/http/openapi';

const readDoc = name =>
  readFileSync(new URL(`../../../docs/${name}`, import.meta.url), 'utf8');

test('docs/openapi.json is current', async () => {
  expect(
    JSON.parse(readDoc('openapi.json')),
    'Run `npm run companion -- openapi docs/openapi.json`',
  ).toEqual(JSON.parse(await describeApi()));
});

test('docs/api.md names every route, refusal and event', () => {
  const page = readDoc('api.md');
  const names = [
    ...Object.values(routes).map(({method, path}) => `${method} ${path}`),
    ...Object.keys({...REASON_STATUS, ...eventSchemas}),
  ];
  expect(names.filter(name => !page.includes(`\`${name}\``))).toEqual([]);
});
