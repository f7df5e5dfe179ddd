import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const ANDROID_ROW_LIMIT = 2_000_000;
const large = `x${'📷王'.repeat(700_000)}`;

beforeEach(() => AsyncStorage.clear());

it('keeps a value above 2 MB in rows that Android can read, splitting no emoji', async () => {
  await storage.write({ 'copy/a': large, 'copy/b': `xx${large}` });
  for (const [, row] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
    expect(Buffer.byteLength(row)).toBeLessThan(ANDROID_ROW_LIMIT);
    expect(row.isWellFormed()).toBe(true);
  }
  expect((await storage.read('copy/')).get('copy/a') === large).toBe(true);
  expect(await storage.keys('copy/')).toEqual(['copy/a', 'copy/b']);
});

it('leaves nothing of a long value that was shortened or removed', async () => {
  await storage.write({ a: large, b: large });
  await storage.write({ a: 'short', b: null });
  expect(await storage.read('')).toEqual(new Map([['a', 'short']]));
  expect(AsyncStorage.multiRemove).toHaveBeenLastCalledWith(
    expect.arrayContaining(['a#1', 'a#5', 'b', 'b#5']),
  );
});

it('queues an action and removes its draft in one call', async () => {
  await storage.write({ draft: 'hello' });
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('killed'));
  await storage.write({ action: 'hello', draft: null });
  expect(await storage.read('')).toEqual(new Map([['action', 'hello']]));
});

it('reports a write that failed', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(storage.write({ action: 'hello' })).rejects.toThrow('full');
});

it('keeps the draft, and no action, when iOS fails after changing its rows in memory', async () => {
  await storage.write({ draft: 'hello' });
  const setInMemory = AsyncStorage.multiSet.getMockImplementation();
  async function failToReachDisk(pairs) {
    await setInMemory(pairs);
    throw new Error('Failed to write manifest file.');
  }
  AsyncStorage.multiSet
    .mockImplementationOnce(failToReachDisk)
    .mockImplementationOnce(failToReachDisk);
  await expect(storage.write({ action: 'hello', draft: null })).rejects.toThrow('manifest');
  expect(await storage.read('')).toEqual(new Map([['draft', 'hello']]));
});
