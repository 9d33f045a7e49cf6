/** Cuts Noto Sans down to each language's common characters and the app's own, into app/assets/fonts. */
import {execFileSync} from 'node:child_process';
import {
  copyFile,
  mkdir,
  mkdtemp,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {range} from 'lodash-es';
import subsetFont from 'subset-font';
import {extract} from 'tar';
import {FONTS as OUT, requireFromApp} from './native/paths';

const groups: Record<
  string,
  Record<string, Record<string, string>>
> = requireFromApp('./src/locales/groups');

const appTexts = (locale: string) =>
  Object.values(groups)
    .flatMap(texts => Object.values(texts).map(text => text[locale]))
    .join('');

const span = (first: number, last: number) =>
  String.fromCodePoint(...range(first, last + 1));

/** The characters between two codes of a two-byte national standard. */
function standard(
  encoding: string,
  first: number,
  last: number,
  lowestSecondByte = 0,
) {
  const decoder = new TextDecoder(encoding);
  return range(first, last + 1)
    .filter(code => (code & 0xff) >= lowestSecondByte)
    .map(code => decoder.decode(Uint8Array.of(code >> 8, code & 0xff)))
    .join('');
}

const LATIN = span(0x20, 0x17f) + span(0x2010, 0x203b) + '฿€−←→';
const CJK_BASE = LATIN + span(0x3000, 0x30ff) + span(0xff01, 0xff9f);

const FONTS = [
  {
    name: 'NotoSans',
    locale: 'en',
    source: 'noto-sans@0.4.2',
    text: LATIN + span(0x1a0, 0x1b0) + span(0x1ea0, 0x1ef9),
  },
  {
    name: 'NotoSansThai',
    locale: 'th',
    source: 'noto-sans-thai@0.4.2',
    text: LATIN + span(0xe01, 0xe5b) + '\u200b◌',
  },
  // Level 1 of JIS X 0208, of GB 2312 and of Big5.
  {
    name: 'NotoSansJP',
    locale: 'ja',
    source: 'noto-sans-jp@0.4.4',
    text: CJK_BASE + standard('euc-jp', 0xb0a1, 0xcfd3),
  },
  {
    name: 'NotoSansSC',
    locale: 'zh-Hans',
    source: 'noto-sans-sc@0.4.4',
    text: CJK_BASE + standard('gbk', 0xb0a1, 0xd7f9, 0xa1),
  },
  {
    name: 'NotoSansTC',
    locale: 'zh-Hant',
    source: 'noto-sans-tc@0.4.3',
    text: CJK_BASE + standard('big5', 0xa440, 0xc67e),
  },
];

/** Android finds a family's bold face by this suffix. */
const SUFFIXES = {'400Regular': '', '700Bold': '_bold'};

async function unpack(source: string, cwd: string) {
  const archive = execFileSync(
    'npm',
    ['pack', '--silent', `@expo-google-fonts/${source}`],
    {cwd, encoding: 'utf8'},
  );
  await extract({file: join(cwd, archive.trim()), cwd, strip: 1});
}

await mkdir(OUT, {recursive: true});
for (const {name, locale, source, text} of FONTS) {
  const dir = await mkdtemp(join(tmpdir(), 'font-'));
  await unpack(source, dir);
  for (const [weight, suffix] of Object.entries(SUFFIXES)) {
    const whole = await readFile(join(dir, weight, `${name}_${weight}.ttf`));
    const subset = await subsetFont(whole, text + appTexts(locale), {
      targetFormat: 'sfnt',
      // Thai needs its alternate glyphs to stack marks; CJK's are vertical and historical forms.
      noLayoutClosure: text.startsWith(CJK_BASE),
    });
    await writeFile(join(OUT, `${name}${suffix}.ttf`), subset);
    console.log(`${name}${suffix}.ttf: ${Math.round(subset.length / 1000)} kB`);
  }
  await copyFile(join(dir, 'LICENSE_FONT'), join(OUT, `${name}-OFL.txt`));
  await rm(dir, {recursive: true});
}
