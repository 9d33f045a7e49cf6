import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {oneAtATime} from './oneAtATime';

/**
 * Android cannot read back a row over 2 MB, and a character takes up to three
 * bytes. There a long value is cut into parts, written in one transaction.
 * A part of full length means that another follows.
 */
const PART_LENGTH = Platform.OS === 'android' ? 500_000 : Infinity;

const partKey = (key: string, index: number) =>
  index === 0 ? key : `${key}#${index}`;

function cut(text: string): string[] {
  if (text.length < PART_LENGTH) {
    return [text];
  }
  const splitsPair = text.codePointAt(PART_LENGTH - 1)! > 0xffff;
  const end = splitsPair ? PART_LENGTH + 1 : PART_LENGTH;
  return [text.slice(0, end), ...cut(text.slice(end))];
}

async function readFrom(key: string, index: number): Promise<string | null> {
  const part = await AsyncStorage.getItem(partKey(key, index));
  return part === null || part.length < PART_LENGTH
    ? part
    : part + ((await readFrom(key, index + 1)) ?? '');
}

async function removeFrom(key: string, index: number) {
  const part = await AsyncStorage.getItem(partKey(key, index));
  if (part !== null) {
    await removeFrom(key, index + 1);
    await AsyncStorage.removeItem(partKey(key, index));
  }
}

async function write(key: string, value: string) {
  const parts = cut(value);
  await AsyncStorage.multiSet(
    parts.map((part, index) => [partKey(key, index), part]),
  );
  await removeFrom(key, parts.length);
}

const inTurn = oneAtATime();

export const storage = {
  getItem: (key: string) => inTurn(() => readFrom(key, 0)),
  setItem: (key: string, value: string) => inTurn(() => write(key, value)),
  removeItem: (key: string) => inTurn(() => removeFrom(key, 0)),
};
