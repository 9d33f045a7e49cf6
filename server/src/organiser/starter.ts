import {mkdir, readdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {eventDate} from '@companion/core';
import sharp from 'sharp';
import {FILE_NAMES, FILES, type FileName} from '../import/files';
import {UsageError} from '../usageError';

/** Without it, Excel opens and saves the file in another encoding. */
const BOM = '\ufeff';
const BOOTH_XS = [200, 260, 320, 380];

const PLAN = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
<rect width="640" height="480" fill="#D6DAE2" stroke="#5E6678" stroke-width="12"/>
<rect x="280" y="450" width="80" height="30" fill="#B5DCC0"/>
${BOOTH_XS.map(x => `<rect x="${x}" y="160" width="60" height="40" fill="#FBEFDC" stroke="#8C94A6"/>`).join('')}
</svg>`;

type Examples = {
  [Name in FileName]?: Partial<
    Record<keyof (typeof FILES)[Name], string | number>
  >[];
};

/** Staff and tickets have none: a forgotten example would open the gate. */
const examples = (): Examples => ({
  days: [
    {
      event_name: 'My Fair',
      date: eventDate(Date.now()),
      opens: '10:00',
      closes: '18:00',
    },
  ],
  halls: [
    {code: 'H1', name: 'Main Hall', image: 'hall.png', metres_per_pixel: 0.05},
  ],
  booths: BOOTH_XS.map((x, index) => ({
    code: `A-0${index + 1}`,
    hall: 'H1',
    x,
    y: 160,
    w: 60,
    h: 40,
    ...(index === 0 ? {queue: 'yes', avg_service_min: 2} : {queue: 'no'}),
  })),
  places: [
    {
      hall: 'H1',
      kind: 'entrance',
      name: 'Main entrance',
      x: 280,
      y: 450,
      w: 80,
      h: 30,
    },
  ],
  circles: [
    {
      key: 'paper-fox',
      name: 'Paper Fox',
      booths: 'A-01',
      tags: 'Prints|Stickers',
      description: 'Prints and stickers.',
      links: 'https://example.com/paper-fox',
    },
    {key: 'ban-maew', name: 'บ้านแมว', booths: 'A-02|A-03'},
  ],
});

/** Writes every file of an event folder, with a small floor that imports as it is. */
export async function writeStarter(dir: string) {
  await mkdir(dir, {recursive: true});
  if ((await readdir(dir)).some(file => !file.startsWith('.'))) {
    throw new UsageError(`${dir} is not empty. Name a new or empty folder.`);
  }
  for (const name of FILE_NAMES) {
    const columns = Object.keys(FILES[name]);
    const rows: Record<string, unknown>[] = examples()[name] ?? [];
    const lines = [
      columns,
      ...rows.map(row => columns.map(column => row[column])),
    ];
    await writeFile(
      join(dir, `${name}.csv`),
      `${BOM}${lines.join('\r\n')}\r\n`,
    );
  }
  await sharp(Buffer.from(PLAN)).toFile(join(dir, 'hall.png'));
}
