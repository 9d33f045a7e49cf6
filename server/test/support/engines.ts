import {inject} from 'vitest';
import {createDatabase} from './postgres';

/** For `describe.each`: each engine's name, and a way to get an empty database on it. */
export const engines = [
  {engine: 'SQLite', newDatabase: async () => undefined},
  ...(inject('postgresUrl')
    ? [
        {
          engine: 'PostgreSQL',
          newDatabase: () => createDatabase(inject('postgresUrl')),
        },
      ]
    : []),
];
