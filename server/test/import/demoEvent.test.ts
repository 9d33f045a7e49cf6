import {fileURLToPath} from 'node:url';
import {
  catalogueSchema,
  LOCALES,
  PLACE_KINDS,
  unreachableBooths,
} from '@companion/core';
import {expect, test} from 'vitest';
import {readCatalogue} from '../../src/catalogue/catalogue';
import {FILE_NAMES} from '../../src/import/files';
import {importEvent} from '../../src/import/importEvent';
import {withBackend} from '../../src/organiser/storage';
import {folderOf} from './folder';

const dir = fileURLToPath(new URL('../../../demo-event', import.meta.url));

test('the demo event fills every table, speaks five languages and can be walked', async () => {
  const dataDir = await folderOf();
  await withBackend({dataDir, databaseUrl: ':memory:'}, async backend => {
    const {tables, notes} = await importEvent(backend, {dir, dataDir});
    const catalogue = catalogueSchema.parse(await readCatalogue(backend.db));
    expect(notes).toEqual([]);
    expect(FILE_NAMES.filter(name => !tables[name]?.added.length)).toEqual([]);
    expect(new Set(catalogue.places.map(({kind}) => kind))).toEqual(
      new Set(PLACE_KINDS),
    );
    expect(
      catalogue.circles.filter(({description}) =>
        LOCALES.some(locale => !description[locale]),
      ),
    ).toEqual([]);
    expect(unreachableBooths(catalogue)).toEqual([]);
  });
});
