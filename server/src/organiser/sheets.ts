import {
  boothLink,
  LOCALES,
  localize,
  rallyCode,
  type Locale,
  type LocalText,
} from '@companion/core';
import {escape, groupBy, uniqBy} from 'lodash-es';
import QRCode from 'qrcode';
import {readCatalogue} from '../catalogue/catalogue';
import {fromJson} from '../db/columns';
import type {Db} from '../db/tables';

const PROMPTS = {
  checkpoint: {
    th: 'สแกนด้วย QR แรลลี่ ในแอปเพื่อสะสมตราประทับ',
    en: 'Scan with QR Rally in the app to collect a stamp',
    ja: 'アプリのQRラリーでスキャンしてスタンプを集めよう',
    'zh-Hans': '在应用内扫码集章',
    'zh-Hant': '在 App 內掃碼集章',
  },
  queue: {
    th: 'สแกนเพื่อรับบัตรคิว',
    en: 'Scan to get a queue card',
    ja: 'スキャンして整理券を受け取る',
    'zh-Hans': '扫码领取排队卡',
    'zh-Hant': '掃碼領取排隊卡',
  },
  booth: {
    th: 'สแกนเพื่อดูบูธนี้ในแอป',
    en: 'Scan to see this booth in the app',
    ja: 'スキャンしてアプリでこのブースを見る',
    'zh-Hans': '扫码在应用中查看此展位',
    'zh-Hant': '掃碼在 App 中查看此攤位',
  },
} satisfies Record<string, Record<Locale, string>>;

const STYLE = `
@page {size: A4; margin: 12mm}
body {margin: 0; color: #000; background: #fff; font: 15pt/1.5 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere}
section {display: flex; flex-direction: column; gap: 3mm; width: 186mm; height: 250mm; margin: auto; break-inside: avoid}
section + section {break-before: page}
h1 {margin: 0; font-size: 40pt; line-height: 1.3}
.code {font-size: 88pt; line-height: 1.1}
p {margin: 0}
.names {font-size: 24pt; font-weight: 600}
svg {flex: 1; min-height: 50mm}
@media screen {section {padding: 12mm; border-bottom: 1px dashed #888}}`;

const languagesOf = (text: LocalText) =>
  uniqBy(
    LOCALES.filter(locale => text[locale]),
    locale => text[locale],
  ).map(locale => `<span lang="${locale}">${escape(text[locale])}</span>`);

interface Sheet {
  /** HTML. */
  top: string;
  code: string;
  prompt: LocalText;
}

async function printable(title: string, event: string, sheets: Sheet[]) {
  const pages = sheets.map(
    async ({top, code, prompt}) =>
      `<section><p>${escape(event)}</p>${top}${await QRCode.toString(code, {type: 'svg', margin: 4})}<p>${languagesOf(prompt).join('<br>')}</p></section>`,
  );
  return {
    pages: pages.length,
    html: `<!doctype html><html lang="en"><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>\n${(await Promise.all(pages)).join('\n')}</html>\n`,
  };
}

/** Pages to print from a browser, by file name: one sheet of A4 for each checkpoint and booth. */
export async function makeSheets(db: Db, {queuesOnly = false} = {}) {
  const {eventName, booths, circles} = await readCatalogue(db);
  const event = localize(eventName, 'en');
  const checkpoints = await db
    .selectFrom('checkpoints')
    .selectAll()
    .orderBy('position')
    .execute();
  const tenants = groupBy(
    circles.flatMap(({name, boothIds}) => boothIds.map(id => ({id, name}))),
    'id',
  );
  return {
    'checkpoints.html': await printable(
      'Checkpoints',
      event,
      checkpoints.map(({id, name, secret}) => {
        const [first = '', ...others] = languagesOf(fromJson(name));
        return {
          top: `<h1>${first}</h1><p class="names">${others.join('<br>')}</p>`,
          code: rallyCode({checkpointId: id, secret}),
          prompt: PROMPTS.checkpoint,
        };
      }),
    ),
    'booth-signs.html': await printable(
      'Booth signs',
      event,
      booths
        .filter(booth => booth.queueEnabled || !queuesOnly)
        .map(({id, code, queueEnabled}) => ({
          top: `<h1 class="code">${escape(code)}</h1><p class="names">${(tenants[id] ?? []).map(({name}) => escape(name)).join(' · ')}</p>`,
          code: boothLink(code),
          prompt: queueEnabled ? PROMPTS.queue : PROMPTS.booth,
        })),
    ),
  };
}
