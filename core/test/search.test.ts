import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {createBoothLookup, createCircleSearch} from '../src';
import {generateFair} from './support/generatedFair';
import {spellingsOfCode, spellingsOfName} from './support/spellings';

const seed = 20270306;
const boothsOf = codes => codes.map(code => ({id: code, code}));

/** Searches Circles given as names or as fields, and answers with names. */
function among(...given) {
  const circles = given.map(circle => ({
    reading: null,
    tags: [],
    boothIds: [],
    ...(typeof circle === 'string' ? {name: circle} : circle),
  }));
  const booths = boothsOf(circles.flatMap(circle => circle.boothIds));
  const search = createCircleSearch({circles, booths});
  return query => search(query).map(circle => circle.name);
}

const at = (...codes) =>
  codes.map(code => ({name: `«${code}»`, boothIds: [code]}));

describe('names', () => {
  test.each([
    ['case', 'PY fO', 'Sleepy Fox'],
    ['accents', 'creme', 'Crème'],
    ['accents in the query', 'fóx', 'Fox'],
    ['letters with a stroke', 'bjorn strasse', 'Bjørn Straße'],
    ['width', 'ｆｏｘ', 'Fox'],
    ['styled letters', 'fox', '𝓕𝓸𝔁'],
    ['missing spaces', 'sleepyfox', 'Sleepy Fox'],
    ['extra spaces', 'moon  light', 'Moonlight'],
    ['punctuation', 'foxs den', 'Fox’s☆Den'],
    ['two เ for แ', 'เเมว', 'แมว'],
    ['a zero-width space', 'แ\u200bมว', 'แมว'],
    ['a zero-width space in the name', 'แมว', 'เ\u200bเมว'],
    ['a tone before its vowel', 'ท\u0e48\u0e35', 'ที่'],
    ['a doubled tone', 'น\u0e49\u0e49อย', 'น้อย'],
    ['sara am in two pieces', 'น\u0e4d\u0e49า', 'น้ำ'],
    ['a tone after sara am', 'นำ\u0e49', 'น้ำ'],
    ['Thai digits', '9 หาง', '๙ หาง'],
    ['hiragana', 'きつね', 'キツネ'],
    ['half-width kana', 'ｷﾂﾈ', 'キツネ'],
    ['half-width voicing', 'ﾊﾟﾝﾀﾞ', 'ぱんだ'],
    ['a free-standing voicing mark', 'は゜んた゛', 'パンダ'],
    ['a long-vowel mark in hiragana', 'さーくる', 'サークル'],
    ['Simplified', '龙', '龍'],
    ['Traditional', '熊貓', '熊猫'],
    ['Japanese forms', '竜図兎戸挙', '龙图兔户举'],
    ['Taiwanese forms', '里', '裡'],
    ['a variation selector', '葛城', '葛\u{e0100}城'],
  ])('%s makes no difference', (_, query, name) => {
    // Only an exact match in a name ranks above a whole tag.
    const search = among({name: 'tagged', tags: [query]}, name, 'Other');
    expect(search(query)).toEqual([name, 'tagged']);
  });

  test.each([
    ['หมู', ['หมูน้อย', 'บ้านหมู', 'หมู่บ้าน', 'หมีน้อย']],
    ['ข้าว', ['ข้าว', 'กินข้าว', 'ข่าว']],
    ['かき', ['カキ', 'なまかき', 'カギ']],
    ['fox', ['Fox', 'Foxglove', 'Red Fox', 'Firefox']],
    ['wolf', ['Timberwolf', 'Golf Club']],
    ['月光龙', ['月光龙', '月光龍']],
    ['c++', ['C++', 'C']],
    ['FOX', ['FOX', 'Fox', 'Fox!']],
    ['熊坊', ['白熊坊', '熊猫画坊']],
  ])('%s ranks %j in that order', (query, names) => {
    expect(among(...names.toReversed(), 'Other')(query)).toEqual(names);
  });

  test.each([
    ['さあくる', 'サークル'],
    ['サ-クル', 'サークル'],
    ['コンピューター', 'コンピュータ部'],
    ['こーぼー', 'こうぼう'],
    ['キヤツト', 'キャット'],
    ['หมูนอย', 'หมูน้อย'],
    ['kitsune', 'キツネ屋'],
    ['kitsun', 'きつね屋'],
    ['panda', 'パンダ堂'],
  ])('%s still finds %s', (query, name) => {
    expect(among(name, 'Other', 'タヌキ')(query)).toEqual([name]);
  });

  test('any two Han characters find a name', () => {
    const name = '貪睡𠮷猫画坊';
    const search = among(name, '月光茶館');
    for (const first of name) {
      for (const second of name.replace(first, '')) {
        expect(search(first + second)).toEqual([name]);
      }
    }
  });

  test.each(['!!!', '☆', '🦊', '(^_^)', '❤️', '™'])(
    'a name of only %s is found',
    name => {
      expect(among('Fox', `Wolf ${name}`, name)(name)).toEqual([
        name,
        `Wolf ${name}`,
      ]);
    },
  );

  test('readings, names in other languages and tags are searched', () => {
    const search = among('Other', {
      name: '黒猫舎',
      reading: 'くろねこしゃ',
      names: {th: 'บ้านแมวดำ'},
      tags: ['Enamel pins'],
    });
    for (const query of ['クロネコ', 'kuroneko', 'แมวดำ', 'pins']) {
      expect(search(query)).toEqual(['黒猫舎']);
    }
  });

  test('several words match in any order and any field, and all must match', () => {
    const search = among(
      {name: 'Sleepy Fox', tags: ['Prints'], boothIds: ['B-07']},
      {name: 'Sleepy Otter', tags: ['Prints']},
    );
    for (const query of [
      'fox sleepy',
      'prints, fox',
      'b7　sleepy',
      'fox & slepy',
    ]) {
      expect(search(query)).toEqual(['Sleepy Fox']);
    }
    expect(search('fox otter')).toEqual([]);
  });
});

describe('typos', () => {
  const search = among('Velvet Badger Works', 'Red Fox', 'Box Fort');

  test('any one slip is forgiven', () => {
    for (const word of ['badger', 'works', 'velvetbadger']) {
      [...word].forEach((letter, place) => {
        const [before, after] = [word.slice(0, place), word.slice(place + 1)];
        for (const rest of [
          after,
          `q${after}`,
          `q${letter}${after}`,
          after.slice(0, 1) + letter + after.slice(1),
        ]) {
          expect(search(before + rest), before + rest).toEqual([
            'Velvet Badger Works',
          ]);
        }
      });
    }
  });

  test('two slips in a word are not', () => {
    expect(search('bodgar')).toEqual([]);
    expect(search('zzz')).toEqual([]);
  });

  test('three letters are corrected only when they find nothing', () => {
    expect(search('fox')).toEqual(['Red Fox']);
    expect(search('fxo')).toEqual(['Red Fox']);
  });
});

describe('booth codes', () => {
  const codes = [
    'A-10',
    'A-01',
    'AA-01',
    'あ-01',
    'ア-01',
    'b-02',
    'B-02',
    '1-11',
    '11-1',
    'ก-05',
  ];
  const lookUp = createBoothLookup({booths: boothsOf(codes)});
  const search = among('A1', 'A-01 Fan Club', ...at(...codes));

  test.each([
    ...['a1', 'A-01', 'Ａ０１', ' a 001 ', 'Aー1', 'A–1'].map(typed => [
      typed,
      'A-01',
    ]),
    ['あ1', 'あ-01'],
    ['あー０１', 'あ-01'],
    ['ア-01', 'ア-01'],
    ['ｱ1', 'ア-01'],
    ['b2', 'b-02'],
    ['B2', 'B-02'],
    ['1 11', '1-11'],
    ['11-01', '11-1'],
    ['ก๕', 'ก-05'],
  ])('%s means %s', (typed, code) => {
    expect(lookUp(typed).code).toBe(code);
    expect(search(typed)[0]).toBe(`«${code}»`);
  });

  test.each(['', '-', 'A', 'A-0', 'A-100', '111'])('%j is no booth', typed => {
    expect(lookUp(typed)).toBeUndefined();
  });

  test('part of a code lists its booths, and a Circle is listed once', () => {
    const partly = among(
      {name: 'Two', boothIds: ['K-02', 'K-03']},
      {name: 'Ten', boothIds: ['K-10']},
      {name: 'Guest', boothIds: ['K-03']},
    );
    expect(partly('k-')).toEqual(['Two', 'Guest', 'Ten']);
    expect(partly('k-0')).toEqual(['Two', 'Guest']);
    expect(partly('k3')).toEqual(['Two', 'Guest']);
  });

  test.each(['', '  ', '\u200b'])('%j lists everyone in booth order', query => {
    expect(
      among(
        'No booth',
        ...at('B1', 'A-10', 'AA-1', 'a-9', 'A-2b', 'A-2'),
      )(query),
    ).toEqual([
      '«A-2»',
      '«A-2b»',
      '«a-9»',
      '«A-10»',
      '«AA-1»',
      '«B1»',
      'No booth',
    ]);
  });
});

describe('a generated fair', () => {
  const fair = generateFair(seed);
  const search = createCircleSearch(fair);

  test('every Circle is found by each spelling of its name and booth', () => {
    const missed = fair.circles.flatMap(circle => [
      ...spellingsOfName(circle.name).filter(
        name => !search(name).includes(circle),
      ),
      ...spellingsOfCode(circle.boothIds[0]).filter(
        code => search(code)[0] !== circle,
      ),
    ]);
    expect(missed).toEqual([]);
  });

  test('a Circle stays listed at each keystroke of its name', () => {
    for (const circle of fair.circles.slice(0, 100)) {
      for (let typed = 1; typed <= circle.name.length; typed++) {
        expect(search(circle.name.slice(0, typed)).includes(circle)).toBe(true);
      }
    }
  });

  test('answers are the same at any stage of warming', () => {
    for (const slices of [0, 1, 5, 20, Infinity]) {
      const other = createCircleSearch(fair);
      for (let done = 0; done < slices && !other.warm(); done++);
      expect(other('gecko')).toEqual(search('gecko'));
      while (!other.warm());
      expect(other('')).toEqual(search(''));
    }
  });
});

test('any name at all comes first when typed as it is', () => {
  const name = fc
    .oneof(
      fc.string({unit: 'binary'}),
      fc.string({unit: 'grapheme'}),
      fc.string(),
    )
    .filter(text => /[^\s\p{Default_Ignorable_Code_Point}]/u.test(text))
    .map(text => text.trim());
  fc.assert(
    fc.property(fc.array(name), names => {
      const search = among(...names);
      expect(names.map(one => search(one)[0])).toEqual(names);
    }),
    {seed, numRuns: 300},
  );
});
