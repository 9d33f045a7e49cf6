import {parse} from 'csv-parse/sync';
import {stringify} from 'csv-stringify/sync';
import {mapKeys, mapValues} from 'lodash-es';
import {expect, test} from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import {idFor} from '../../src/import/ids';
import {csv, edited, EVENT, IMAGES, SHEETS, tryImport} from './folder';

const texts = change => mapValues(SHEETS, text => change(text));
const rows = (change, options) =>
  texts(text => stringify(change(parse(text)), options));
const cells = (change, options) =>
  rows(all => all.map(row => row.map(change)), options);
const headers = change =>
  rows(([header, ...body]) => [header.map(change), ...body]);
const renamed = (files, ending) =>
  mapKeys(files, (_text, name) => name.replace('.csv', ending));
const same = value => value;
const isAmount = text => /^(\d{1,4}|\d+\.\d+)$/.test(text);
const inLocale = locale => text =>
  isAmount(text) ? Number(text).toLocaleString(locale) : text;
const dates = write =>
  cells(text =>
    text.replace(/2027-03-(\d\d)/, (_date, day) => write(Number(day))),
  );

function typedCell(text) {
  if (/^2027-/.test(text)) {
    return {value: new Date(`${text} UTC`), format: 'dd/mm/yyyy hh:mm'};
  }
  if (/^\d\d:\d\d$/.test(text)) {
    return {
      value: Date.parse(`1970-01-01T${text}Z`) / 86_400_000,
      format: 'h:mm',
    };
  }
  return (
    {yes: true, no: false}[text] ??
    (/^[\d.]+$/.test(text) ? Number(text) : text || null)
  );
}
const workbooks = arrange =>
  renamed(
    texts(text => writeWorkbook(arrange(parse(text))).toBuffer()),
    '.xlsx',
  );

const FORMS = {
  semicolons: () => rows(same, {delimiter: ';'}),
  tabs: () => rows(same, {delimiter: '\t'}),
  'tabs, named .tsv': () => renamed(rows(same, {delimiter: '\t'}), '.tsv'),
  'an extension in capitals': () => renamed(SHEETS, '.CSV'),
  'a BOM and CRLF': () => rows(same, {bom: true, record_delimiter: 'windows'}),
  'mixed line ends': () =>
    texts(text => text.replace('\n', '\r').replace('\n', '\r\n')),
  'every cell in quotes': () => rows(same, {quoted: true, quoted_empty: true}),
  "Excel's sep= line": () =>
    mapValues(FORMS.semicolons(), text => `sep=;\n${text}`),
  'headers in capitals, with spaces': () =>
    headers(name => name.toUpperCase().replaceAll('_', ' ')),
  'columns in reverse': () => rows(all => all.map(row => row.toReversed())),
  'a title above the header': () =>
    rows(all => [['Fair, final; v2'], ['Name', 'Nok'], [], ...all]),
  'empty rows': () =>
    rows(all => all.flatMap(row => [row, [], ['  '], row.map(() => '')])),
  'a column of remarks': () =>
    rows(all => all.map(row => ['Remark', ...row, ''])),
  'stray spaces': () =>
    cells(text => `\u3000 ${text.replaceAll('|', ' | ')}\u200b\u00a0`),
  'no-break spaces': () => cells(text => text.replaceAll(' ', '\u00a0')),
  'accents as macOS stores them': () => texts(text => text.normalize('NFD')),
  'TRUE and FALSE': () =>
    cells(text => ({yes: 'TRUE', no: 'FALSE'})[text] ?? text),
  'yes in Thai, and no left empty': () =>
    cells(text => ({yes: 'ใช่', no: ''})[text] ?? text),
  'thousands commas': () => cells(inLocale('en')),
  'decimal commas and thousands points': () =>
    cells(inLocale('de'), {delimiter: ';'}),
  'thousands spaces': () => cells(inLocale('fr'), {delimiter: ';'}),
  'Thai digits': () => cells(inLocale('th-u-nu-thai')),
  'Buddhist-era years': () => dates(day => `${day}/3/2570`),
  'Thai month names': () => dates(day => `${day} มี.ค. 2570`),
  'English month names': () => dates(day => `March ${day}, 2027`),
  'Japanese dates': () => dates(day => `2027年3月${day}日`),
  'references and emails in another case': () => ({
    ...SHEETS,
    ...edited('circles.csv', 'A-02|A-03', 'a-02|Ａ-０３'),
    ...edited('booths.csv', 'H2', 'h2'),
    ...edited('tickets.csv', 'bo@example', 'Bo@Example'),
  }),
  '.xlsx with text cells': () => workbooks(same),
  '.xlsx with numbers, dates, times and booleans': () =>
    workbooks(all => all.map(row => row.map(typedCell))),
  '.xlsx with a title, behind a cover sheet': () =>
    workbooks(all => [
      {sheet: 'Cover', data: [['Our fair']]},
      {sheet: 'Data', data: [['Final'], [], ...all]},
    ]),
};

test('the clean files give the event as written', async () => {
  const {tables, notes} = await tryImport(EVENT);
  expect(notes).toEqual([]);
  expect(tables).toMatchObject({
    event: [{name: '{"en":"Test Fair"}'}],
    days: [
      {date: '2027-03-06', opensAt: Date.parse('2027-03-06T03:00Z')},
      {date: '2027-03-17'},
    ],
    halls: [
      {
        code: 'H1',
        name: '{"en":"Main Hall","th":"ฮอลล์ใหญ่"}',
        width: 400,
        height: 300,
      },
      {metresPerPixel: 0.125},
    ],
    booths: [
      {x: 100.5, queueEnabled: 1, plannedServiceMin: 1.5},
      {x: 160.125},
      {hall: 'H2', queueEnabled: 0},
    ],
    places: [
      {kind: 'entrance', leadsTo: null},
      {leadsTo: 'H2'},
      {leadsTo: 'H1'},
    ],
    circles: [
      {
        name: 'Crème Fox',
        tags: '["Prints","Pins"]',
        description: JSON.stringify({
          en: 'Prints, pins; and "more".',
          'zh-Hant': '版畫',
        }),
      },
      {
        banner: null,
        boothIds: JSON.stringify(
          ['A-02', 'A-03'].map(code => idFor('booths', code)),
        ),
      },
    ],
    queues: [{queueOpen: 0}, {queueOpen: 0}],
    tickets: [
      {code: '100234', subject: 'ann'},
      {email: 'bo@example.com'},
      {status: 'void'},
    ],
    prizes: [{requiredCount: 1, supply: 1200}],
    lots: [
      {
        startPrice: '1000',
        increment: '99.5',
        plannedEndsAt: Date.parse('2027-03-06T09:00Z'),
      },
    ],
  });
});

let clean;

test.each(Object.keys(FORMS))(
  '%s: the same result as the clean files',
  async form => {
    clean ??= await tryImport(EVENT);
    const {problems, tables} = await tryImport({...IMAGES, ...FORMS[form]()});
    expect(problems).toEqual([]);
    expect(tables).toEqual(clean.tables);
  },
);

test.each([
  ['6/3/2027', '17/3/2027'],
  ['3/6/2027', '3/17/2027'],
])(
  '%s is read the way that %s in the same file must be',
  async (first, second) => {
    const {tables} = await tryImport({
      'days.csv': SHEETS['days.csv']
        .replace('2027-03-06', first)
        .replace('2027-03-17', second),
    });
    expect(tables.days.map(day => day.date)).toEqual([
      '2027-03-06',
      '2027-03-17',
    ]);
  },
);

test('a day may close after midnight', async () => {
  const {tables} = await tryImport(edited('days.csv', '18:00', '01:00'));
  expect(tables.days[0].closesAt).toBe(Date.parse('2027-03-07T01:00+07:00'));
});

test('a plain Thai text beside an English one stays for Thai readers', async () => {
  const {tables} = await tryImport({
    'prizes.csv': csv(
      'key,name,name_en,required_count,stock',
      'pin,เข็มกลัด,Pin,0,5',
    ),
  });
  expect(JSON.parse(tables.prizes[0].name)).toEqual({th: 'เข็มกลัด', en: 'Pin'});
});

test('what is ignored or looks unfinished is noted', async () => {
  const {notes} = await tryImport({
    ...EVENT,
    'circle list.csv': 'key',
    '~$booths.xlsx': 'lock',
    ...edited('tickets.csv', 'status', 'staus'),
    ...edited('booths.csv', '220', '390'),
    ...edited('circles.csv', 'A-02|A-03', ''),
    ...edited('prizes.csv', 'Pin,1', 'Pin,2'),
  });
  expect(notes).toEqual([
    expect.stringContaining('circle list.csv: ignored.'),
    'tickets.csv: ignored 1 unknown column: "staus".',
    "booths.csv: off their hall's image: A-03.",
    'circles.csv: without a booth: cat.',
    'prizes.csv: out of reach with 1 checkpoint: pin.',
  ]);
});
