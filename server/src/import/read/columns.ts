import type {LocalText} from '@companion/core';
import type {Habits} from './habits';

/** Turns a cell that is not empty into its value, or throws `Unreadable`. */
type Reader<Value> = (text: string, habits: Habits) => Value;

/** The cells of a text column: `name` itself is `plain`, and `name_ja` is `ja`. */
export type Texts = LocalText & {plain?: string};

declare const yields: unique symbol;

export interface Column<Value = unknown> {
  read: Reader<unknown>;
  perLanguage?: boolean;
  takesDates?: boolean;
  mayBeEmpty?: boolean;
  mayBeAbsent?: boolean;
  [yields]?: [Value];
}

export type Columns = Record<string, Column>;

export type Values<Of extends Columns> = {
  [Name in keyof Of]: Of[Name] extends Column<infer Value> ? Value : never;
};

export const cell = <Value>(read: Reader<Value>): Column<Value> => ({read});

export const timed = <Value>(read: Reader<Value>): Column<Value> => ({
  read,
  takesDates: true,
});

export const texts = (read: Reader<string>): Column<Texts> => ({
  read,
  perLanguage: true,
});

/** An empty cell gives null. */
export const orEmpty = <Value>(
  column: Column<Value>,
): Column<Value | null> => ({
  ...column,
  mayBeEmpty: true,
});

/** An empty cell gives null, and a file without the column gives undefined. */
export const optional = <Value>(
  column: Column<Value>,
): Column<Value | null | undefined> => ({
  ...orEmpty(column),
  mayBeAbsent: true,
});

/** The plain text stands in for English, to which every language falls back; beside English, its script says what it is. */
export function toLocalText(given: Texts | null): LocalText {
  const {plain, ...text} = given ?? {};
  if (!plain) {
    return text;
  }
  const thai = /\p{sc=Thai}/u.test(plain) && 'th';
  const japanese = /[\p{sc=Hira}\p{sc=Kana}]/u.test(plain) && 'ja';
  return {[(text.en && (thai || japanese)) || 'en']: plain, ...text};
}
