import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {LOCALES} from '@companion/core';
import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions} from 'react-native';
import {
  Screen,
  Sheet,
  StatTile,
  Strip,
  Text,
  TextField,
  TextSize,
  TypefaceContext,
} from '..';
import {FONT_FAMILIES} from '../../device/fontFamilies';
import '../../locales';

const styleOf = text => screen.getByText(text).props.style;

/** Ascent and descent, from the font's own `hhea` table. */
function emsOf(locale) {
  const file = `${FONT_FAMILIES[locale].replaceAll(' ', '')}_bold.ttf`;
  const font = readFileSync(join(__dirname, '../../../assets/fonts', file));
  const table = font.readUInt32BE(font.indexOf('hhea') + 8);
  return (font.readInt16BE(table + 4) - font.readInt16BE(table + 6)) / 1000;
}

test.each(LOCALES)(
  'on iOS a queue number in %s keeps its top, and takes no more room',
  locale => {
    render(
      <TypefaceContext value={locale}>
        <Text variant="number">20</Text>
      </TypefaceContext>,
    );
    const {fontSize, lineHeight, marginVertical} = styleOf('20');
    expect(lineHeight).toBeCloseTo(fontSize * emsOf(locale), 0);
    expect(lineHeight + 2 * marginVertical).toBe(106);
  },
);

test('at double size, a line grows as its font does, and a footer less than a sheet that it opens', () => {
  Dimensions.set({window: {width: 320, height: 640, scale: 2, fontScale: 2}});
  const footer = (
    <>
      <Text>Footer</Text>
      <Sheet title="Question" onClose={() => {}}>
        <Text>Sheet</Text>
      </Sheet>
    </>
  );
  render(
    <TextSize>
      <Screen footer={footer}>
        <Text>Body</Text>
      </Screen>
    </TextSize>,
  );
  expect(screen.getByText('Body').props.allowFontScaling).toBe(false);
  expect(styleOf('Body')).toMatchObject({fontSize: 32, lineHeight: 48});
  expect(styleOf('Sheet')).toMatchObject({fontSize: 32, lineHeight: 48});
  expect(styleOf('Footer')).toMatchObject({
    fontSize: 16 * 1.3,
    lineHeight: 24 * 1.3,
  });
});

test("a unit leaves its figure's line as high as it was", () => {
  render(<StatTile label="Wait" value={9} unit="min" />);
  expect(styleOf('min').lineHeight).toBeUndefined();
});

test('a screen reader hears each error once', () => {
  const form = () => (
    <>
      <TextField label="Bid" error="Minimum 1,100" />
      <Strip role="alert" text="Sign-in failed" />
      <Strip text="A note" />
    </>
  );
  render(form());
  screen.rerender(form());
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Minimum 1,100'],
    ['Sign-in failed'],
  ]);
});
