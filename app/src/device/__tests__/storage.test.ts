import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

Platform.OS = 'android';
const {storage} = require('../storage');

const ANDROID_ROW_BYTES = 2_000_000;

beforeEach(() => AsyncStorage.clear());

test.each([
  ['a short text', 'หมูน้อย'],
  ['exactly one part', 'ก'.repeat(500_000)],
  ['4 MB of Thai', 'ก'.repeat(1_400_000)],
  ['an emoji where a part ends', `a${'🦊'.repeat(600_000)}`],
])('%s comes back whole, from rows that Android can read', async (_, text) => {
  await storage.setItem('cache', text);
  expect((await storage.getItem('cache')) === text).toBe(true);
  for (const [, row] of AsyncStorage.multiSet.mock.lastCall[0]) {
    expect(new TextEncoder().encode(row).length).toBeLessThan(
      ANDROID_ROW_BYTES,
    );
    expect(row.isWellFormed()).toBe(true);
  }
});

test('nothing of a long value outlives a shorter one', async () => {
  await storage.setItem('cache', 'x'.repeat(1_200_000));
  await storage.setItem('cache', 'wiped');
  expect(await storage.getItem('cache')).toBe('wiped');
  expect(await AsyncStorage.getAllKeys()).toEqual(['cache']);
});

test('the last of two overlapping writes stays whole', async () => {
  await Promise.all([
    storage.setItem('cache', 'short'),
    storage.setItem('cache', 'x'.repeat(1_200_000)),
  ]);
  expect((await storage.getItem('cache')).length).toBe(1_200_000);
});

test('removing takes every part and no other key', async () => {
  await storage.setItem('cache', 'x'.repeat(1_200_000));
  await storage.setItem('cache-2', 'kept');
  await storage.removeItem('cache');
  expect(await storage.getItem('cache')).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['cache-2']);
});
