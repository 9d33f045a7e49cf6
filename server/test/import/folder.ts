import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {omit, sortBy} from 'lodash-es';
import sharp from 'sharp';
import {onTestFinished} from 'vitest';
import {describeFinding} from '../../src/import/findings';
import {importEvent} from '../../src/import/importEvent';
import {TABLES} from '../../src/organiser/copyTables';
import {withBackend} from '../../src/organiser/storage';

export const picture = (width, height, background = 'teal') =>
  sharp({create: {width, height, channels: 3, background}});

export const csv = (...lines) => lines.join('\n') + '\n';

export const SHEETS = {
  'days.csv': csv(
    'event_name,date,opens,closes',
    'Test Fair,2027-03-06,10:00,18:00',
    'Test Fair,2027-03-17,10:30,17:00',
  ),
  'halls.csv': csv(
    'code,name,name_th,image,metres_per_pixel',
    'H1,Main Hall,ฮอลล์ใหญ่,hall.png,0.05',
    'H2,Side Hall,,hall.png,0.125',
  ),
  'booths.csv': csv(
    'code,hall,x,y,w,h,queue,avg_service_min',
    'A-01,H1,100.5,60,60,40,yes,1.5',
    'A-02,H1,160.125,60,60,40,yes,2',
    'A-03,H2,220,60,60,40,no,',
  ),
  'places.csv': csv(
    'hall,kind,name,x,y,w,h,leads_to',
    'H1,entrance,Way in,180,280,40,20,',
    'H1,exit,Door,380,150,20,40,H2',
    'H2,exit,Door,0,150,20,40,H1',
  ),
  'circles.csv': csv(
    'key,name,booths,tags,reading,description,description_zh-Hant,banner,links',
    'fox,Crème Fox,A-01,Prints|Pins,きつね,"Prints, pins; and ""more"".",版畫,hall.png,https://example.com/a',
    'cat,บ้านแมว,A-02|A-03,,,,,,',
  ),
  'staff.csv': csv(
    'subject,email,booths,gate,prizes',
    'crew,,A-01|A-02,yes,no',
    ',desk@example.com,,no,yes',
  ),
  'tickets.csv': csv(
    'code,type,subject,email,status',
    '100234,Weekend,ann,,valid',
    'T-2,Day,,bo@example.com,valid',
    'T-3,Day,,cy@example.com,void',
  ),
  'checkpoints.csv': csv('key,name,hall,secret', 'arch,Arch,H1,under-the-arch'),
  'prizes.csv': csv('key,name,required_count,stock', 'pin,Pin,1,1200'),
  'artworks.csv': csv(
    'key,circle,title,medium,image',
    'moon,fox,Moon Fox,Ink,hall.png',
  ),
  'lots.csv': csv(
    'key,artwork,start_price,increment,starts_at,ends_at',
    'lot1,moon,1000,99.5,2027-03-06 09:00,2027-03-06 16:00',
  ),
};

export const IMAGES = {'hall.png': await picture(400, 300).png().toBuffer()};
export const EVENT = {...SHEETS, ...IMAGES};

/** One of the event's files, with one replacement. */
export function edited(file, from, to) {
  const text = SHEETS[file].replace(from, to);
  if (text === SHEETS[file]) {
    throw new Error(`${file} has no ${from}`);
  }
  return {[file]: text};
}

export const headerOnly = file => edited(file, /\n.*/s, '\n');

/** A folder that lasts for this test. A file whose content is null is left out. */
export async function folderOf(files = {}) {
  const dir = await mkdtemp(join(tmpdir(), 'companion (งาน) '));
  onTestFinished(() => rm(dir, {recursive: true}));
  for (const [name, content] of Object.entries(files)) {
    if (content !== null) {
      await mkdir(dirname(join(dir, name)), {recursive: true});
      await writeFile(join(dir, name), await content);
    }
  }
  return dir;
}

export async function contentsOf(db) {
  const contents = {};
  for (const table of TABLES) {
    const rows = await db.selectFrom(table).selectAll().execute();
    contents[table] = sortBy(rows, 'position', 'code', JSON.stringify).map(
      row => omit(row, 'revision'),
    );
  }
  return contents;
}

/** Imports into an empty database, and gives its tables or the problems. */
export async function tryImport(filesOrDir) {
  const dir =
    typeof filesOrDir === 'string' ? filesOrDir : await folderOf(filesOrDir);
  const dataDir = await folderOf();
  return withBackend({dataDir, databaseUrl: ':memory:'}, async backend => {
    try {
      const {notes} = await importEvent(backend, {dir, dataDir});
      return {
        problems: [],
        notes: notes.map(describeFinding),
        tables: await contentsOf(backend.db),
        dataDir,
      };
    } catch (error) {
      return {
        problems: error.problems?.map(describeFinding) ?? [error.message],
        dataDir,
      };
    }
  });
}
