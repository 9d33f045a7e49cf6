import findLastIndex from 'lodash/findLastIndex';
import get from 'lodash/get';
import set from 'lodash/set';
import uniqBy from 'lodash/uniqBy';
import unset from 'lodash/unset';
import type {z} from 'zod';

type Path = PropertyKey[];

/** Where the keys and fixed words are that the schema has never heard of. */
const noveltiesIn = ({issues}: z.ZodError): Path[] =>
  issues.flatMap(issue => {
    if (issue.code === 'unrecognized_keys') {
      return issue.keys.map(key => [...issue.path, key]);
    }
    return ['invalid_key', 'invalid_value'].includes(issue.code)
      ? [issue.path]
      : [];
  });

const pathOfItem = (path: Path) =>
  path.slice(0, findLastIndex(path, step => typeof step === 'number') + 1);

/** The gentlest first: do without the field, then without the list item that needs it. */
const OMISSIONS: ((sent: object, paths: Path[]) => void)[] = [
  (sent, paths) => paths.forEach(path => unset(sent, path)),
  (sent, paths) => paths.forEach(path => set(sent, path, null)),
  (sent, paths) =>
    uniqBy(paths.map(pathOfItem), String)
      .filter(path => path.length > 0)
      .reverse()
      .forEach(path => {
        const list = get({sent}, ['sent', ...path.slice(0, -1)]) as unknown[];
        list.splice(Number(path[path.length - 1]), 1);
      }),
];

/**
 * Checks a reply or an event, and removes from it what only a newer app would understand:
 * one new kind of notification must not cost a phone the rest. Undefined if it is malformed.
 */
export function readKnown(schema: z.ZodType, sent: unknown): unknown {
  let reading = schema.safeParse(sent);
  for (const omit of OMISSIONS) {
    if (reading.error) {
      omit(sent as object, noveltiesIn(reading.error));
      reading = schema.safeParse(sent);
    }
  }
  return reading.data;
}
