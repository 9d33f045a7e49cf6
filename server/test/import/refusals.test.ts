import {readdir} from 'node:fs/promises';
import {zipSync} from 'fflate';
import {expect, test} from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import {ImportRefused} from '../../src/import/findings';
import {LIMITS} from '../../src/import/limits';
import {csv, edited, EVENT, SHEETS, tryImport} from './folder';

test.each([
  [
    'days.csv',
    '2027-03-17',
    '07/03/2027',
    'row 3, column date: "07/03/2027" could be 2027-03-07 or 2027-07-03',
  ],
  [
    'days.csv',
    '18:00',
    '6:00',
    'row 2, column closes: is not after the opening time',
  ],
  [
    'booths.csv',
    '100.5',
    'n/a',
    'row 2, column x: "n/a" is not a number of pixels',
  ],
  ['booths.csv', '220,60,60', '220,60,0', 'row 4, column w: "0" is not'],
  [
    'booths.csv',
    'H2',
    'H9',
    'row 4, column hall: "H9" is not a code in halls.csv',
  ],
  [
    'booths.csv',
    /$/,
    'a-01,H1,1,1,1,1,,',
    'row 5, column code: "a-01" is already in row 2',
  ],
  ['booths.csv', ',hall,', ',room,', 'row 1: the header has no column hall'],
  ['booths.csv', 'queue', 'X', 'row 1: the header has the column x twice'],
  [
    'places.csv',
    'entrance',
    'lift',
    'row 2, column kind: "lift" is not one of: entrance, exit',
  ],
  [
    'places.csv',
    '40,H2',
    '40,H1',
    "row 3, column leads_to: is the door's own hall",
  ],
  ['circles.csv', 'บ้านแมว', '', 'row 3, column name: is empty'],
  [
    'circles.csv',
    'บ้านแมว',
    '#REF!',
    `row 3, column name: "#REF!" is a spreadsheet's error`,
  ],
  [
    'circles.csv',
    'บ้านแมว',
    'Cat\0',
    'row 3, column name: "Cat\\u0000" holds a control character',
  ],
  ['circles.csv', 'บ้านแมว', 'x'.repeat(201), 'is longer than 200 characters'],
  ['circles.csv', 'บ้านแมว', '"Cat', 'row 3: has a quotation mark out of place'],
  [
    'circles.csv',
    'Crème',
    '"Crème',
    'row 2: has a quotation mark out of place',
  ],
  [
    'circles.csv',
    'A-02|A-03',
    '"A-02, A-03"',
    'is not a code in booths.csv. Put | between booths',
  ],
  [
    'circles.csv',
    'https://example.com/a',
    'javascript:alert(1)',
    'row 2, column links: "javascript:alert(1)" is not an http',
  ],
  [
    'circles.csv',
    'https://',
    '',
    'row 2, column links: "example.com/a" is not an http',
  ],
  [
    'staff.csv',
    'crew',
    '',
    'row 2, column email: is empty. Give an email or a subject',
  ],
  [
    'staff.csv',
    'crew',
    '1.08E+20',
    'row 2, column subject: "1.08E+20" is a code that a spreadsheet turned',
  ],
  [
    'tickets.csv',
    '100234',
    '1.2E+15',
    'row 2, column code: "1.2E+15" is a code that a spreadsheet turned',
  ],
  [
    'tickets.csv',
    '100234',
    '100234.0',
    'row 2, column code: "100234.0" is a code that a spreadsheet turned',
  ],
  [
    'tickets.csv',
    'bo@example.com',
    'Bo',
    'row 3, column email: "Bo" is not an email address',
  ],
  [
    'tickets.csv',
    'T-3',
    'T-2',
    'row 4, column code: "T-2" is already in row 3',
  ],
  [
    'checkpoints.csv',
    'under-the-arch',
    '1234',
    'row 2, column secret: could be guessed',
  ],
  ['prizes.csv', '1200', '1,200', 'row 2: has more cells than the header'],
  [
    'artworks.csv',
    ',fox,',
    ',owl,',
    'row 2, column circle: "owl" is not a key in circles.csv',
  ],
  [
    'lots.csv',
    '16:00',
    '08:00',
    'row 2, column ends_at: is not after starts_at',
  ],
])('%s with %s as %j is refused', async (file, from, to, message) => {
  const {problems} = await tryImport({...EVENT, ...edited(file, from, to)});
  expect(problems).toEqual([expect.stringContaining(message)]);
  expect(problems[0]).toMatch(`${file}, row`);
});

const tickets = code =>
  writeWorkbook([
    ['Tickets'],
    [],
    ['code', 'type', 'subject'],
    [code, 'Day', 'ann'],
  ]).toBuffer();

const swollenWorkbook = () =>
  zipSync(
    {'xl/sharedStrings.xml': new Uint8Array(LIMITS.unpackedBytes + 1)},
    {level: 1},
  );

test.each([
  [
    'circles.csv, row 2: is not UTF-8',
    () => Buffer.from('key,name,booths\ncat,\xe1\xc1\xc7,', 'latin1'),
  ],
  [
    'circles.csv, row 1: is not UTF-8',
    () => Buffer.from('\ufeffkey,name,booths', 'utf16le'),
  ],
  [
    'circles.csv, row 2: has ??? where letters were lost',
    () => csv('key,name,booths', 'cat,???????,'),
  ],
  ['circles.csv: is empty', () => ''],
  ['circles.csv: has no header', () => csv('cat,Cat,A-01')],
  [
    'circles.csv: is 21 MB. The limit is 20 MB',
    () => Buffer.alloc(LIMITS.tableBytes + 1),
  ],
  [
    'staff.csv: has 100,001 rows. The limit is 100,000',
    () => `subject${'\na'.repeat(LIMITS.rows + 1)}`,
  ],
  ['circles.xls: cannot be read. Save it as .xlsx', () => 'old'],
  ['circles.xlsx: is damaged', () => SHEETS['circles.csv']],
  ['tickets.xlsx: unpacks to 101 MB. The limit is 100 MB', swollenWorkbook],
  [
    'tickets.xlsx, row 4, column code: "1.23456789012345e+15" is a code',
    () => tickets(1234567890123450),
  ],
  [
    'tickets.xlsx, row 4, column code: was turned into a date',
    () => tickets({value: new Date('2027-01-02'), format: 'd-mmm'}),
  ],
])('%s', async (message, content) => {
  const {problems} = await tryImport({[message.split(/[,:]/)[0]]: content()});
  expect(problems).toEqual([expect.stringContaining(message)]);
});

test('one table in two files is refused', async () => {
  const {problems} = await tryImport({
    ...EVENT,
    'tickets.xlsx': tickets('T-1'),
  });
  expect(problems).toEqual([
    'tickets.xlsx: holds the same table as tickets.csv. Keep one.',
  ]);
});

test('thousands of faults in one column do not hide a fault in another', () => {
  const spoilt = Array(2000).fill({
    file: 'tickets.csv',
    column: 'code',
    message: 'spoilt',
  });
  const {message} = new ImportRefused([
    ...spoilt,
    {file: 'tickets.csv', row: 9, column: 'type', message: 'is empty.'},
  ]);
  expect(message).toContain(
    'and 1500 more\ntickets.csv, row 9, column type: is empty.\n2,001 problems.',
  );
});

test('a folder with no tables is refused', async () => {
  expect((await tryImport({'notes.txt': ''})).problems[0]).toMatch(
    'holds none of these',
  );
});

test('faults in cells, references and images are all listed at once, and no file is left behind', async () => {
  const {problems, dataDir} = await tryImport({
    ...EVENT,
    ...edited('booths.csv', '100.5,60', 'left,top'),
    ...edited('circles.csv', 'hall.png', 'lost.png'),
    ...edited('staff.csv', 'A-02', 'Z-99'),
    ...edited('tickets.csv', 'void', 'lost'),
  });
  expect(problems.map(problem => problem.split(':')[0])).toEqual([
    'booths.csv, row 2, column x',
    'booths.csv, row 2, column y',
    'circles.csv, row 2, column banner',
    'staff.csv, row 2, column booths',
    'tickets.csv, row 4, column status',
  ]);
  expect(await readdir(dataDir)).toEqual([]);
});
