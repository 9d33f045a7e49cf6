import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {range} from 'lodash-es';
import sharp from 'sharp';
import {afterAll} from 'vitest';
import {useShow} from './useShow';

const TABLE = 18;
const FLOOR = {width: 2000, height: 1000};

/** One hall of 2,400 small tables, back to back, every fortieth with a queue. Z-01 is walled in, and empty. */
export function largeFair() {
  const booths = range(24).flatMap(row =>
    range(100).map(seat => ({
      code: `${String.fromCharCode(65 + row)}-${`${seat}`.padStart(2, '0')}`,
      x: 40 + seat * TABLE + Math.floor(seat / 25) * 40,
      y: 100 + (row >> 1) * 70 + (row % 2) * (TABLE + 4),
      queue: (row * 100 + seat) % 40 === 0 ? 'yes' : 'no',
    })),
  );
  return {
    halls: ['code,name,image,metres_per_pixel', 'H,Hall,plan.png,0.06'],
    booths: [
      'code,hall,x,y,w,h,queue',
      ...booths.map(({code, x, y, queue}) =>
        [code, 'H', x, y, TABLE, TABLE, queue].join(),
      ),
      'Z-01,H,1900,30,18,18,no',
    ],
    places: [
      'hall,kind,name,x,y,w,h',
      'H,entrance,Main entrance,960,960,80,30',
      ...[
        '1880,10,58,20',
        '1880,48,58,20',
        '1880,30,20,18',
        '1918,30,20,18',
      ].map(wall => `H,blocked,Wall,${wall}`),
    ],
    circles: [
      'key,name,booths',
      ...booths.map(({code}, at) => `c${at},Studio ${at},${code}`),
    ],
  };
}

/** A show of an event folder that holds these tables, each given as its lines, and a blank plan.png. */
export function useFair(tables: Record<string, string[]>) {
  let dir: string;
  afterAll(() => rm(dir, {recursive: true}));
  return useShow(async () => {
    dir = await mkdtemp(join(tmpdir(), 'companion-fair-'));
    for (const [name, lines] of Object.entries(tables)) {
      await writeFile(join(dir, `${name}.csv`), lines.join('\n'));
    }
    await sharp({create: {...FLOOR, channels: 3, background: 'white'}}).toFile(
      join(dir, 'plan.png'),
    );
    return dir;
  });
}
