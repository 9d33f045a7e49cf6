import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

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

export const storage = {
  getItem: (key: string) => readFrom(key, 0),

  setItem: (key: string, value: string): Promise<void> =>
    AsyncStorage.multiSet(
      cut(value).map((part, index) => [partKey(key, index), part]),
    ),

  async removeItem(key: string): Promise<void> {
    await AsyncStorage.removeItem(key);
    const keys = await AsyncStorage.getAllKeys();
    await Promise.all(
      keys
        .filter(other => other.startsWith(`${key}#`))
        .map(part => AsyncStorage.removeItem(part)),
    );
  },
};
