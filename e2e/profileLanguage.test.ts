import {expect, test} from 'vitest';
import {announce} from './support/announce';
import {sees, tap, text} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

test('the language can be changed later, offline too, and is kept', async () => {
  const user = await show.attendee();
  const page = await show.phone('/', {as: user});
  await sees(page, 'The auction is open');
  await page.context().setOffline(true);
  await tap(page, 'Profile');
  await tap(page, 'Language English');
  await tap(page, 'ไทย');
  await sees(page, 'ความเป็นส่วนตัว');
  await tap(page, 'หน้าแรก');
  await sees(page, 'เปิดประมูลแล้ว');

  await page.context().setOffline(false);
  await expect.poll(() => user.me()).toMatchObject({locale: 'th'});
  await page.reload();
  await sees(page, 'หน้าแรก');
});

test("the organiser's text falls back from zh-Hant to English, then Thai, never zh-Hans", async () => {
  await announce(show, {
    category: 'news',
    title: {'zh-Hans': '简体标题', th: 'หัวข้อ', en: 'Parade at three'},
    body: {'zh-Hans': '简体正文', th: 'เริ่มที่เวที'},
  });
  const page = await show.phone('/', {language: 'zh-Hant'});
  await sees(page, '拍賣已開始');
  await sees(page, 'Parade at three');
  await sees(page, 'เริ่มที่เวที');
  expect(await text(page, /简体/).count()).toBe(0);
});

test("the interface's text falls back in the same way", async () => {
  // The type checker lets no text lack a language, so these are blanked in the served bundle.
  const missing = ['語言', '隱私權', 'Privacy'];
  const asBundled = words =>
    words.replace(/\W/g, letter => `\\\\u${letter.charCodeAt(0).toString(16)}`);
  const literals = new RegExp(
    `(["'])(${missing.map(asBundled).join('|')})\\1`,
    'g',
  );
  const page = await show.phone(null, {language: 'zh-Hant'});
  await page.route('**/*.js', async route => {
    const bundle = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: bundle.replace(literals, '""'),
    });
  });
  await page.goto('/profile');
  await sees(page, '隱私權聲明');
  await sees(page, 'Language');
  await sees(page, 'ความเป็นส่วนตัว');
  expect(await text(page, /语言|隐私/).count()).toBe(0);
});
