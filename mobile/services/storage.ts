import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './Services';

// Android can't read a row above about 2 MB, so a long value continues in further rows.
const PART_LENGTH = 400_000;
const PART_MARK = '#';
const partKey = (key: string, index: number): string => (index ? key + PART_MARK + index : key);

function split(value: string): string[] {
  if (value.length <= PART_LENGTH) return [value];
  const splitsAnEmoji = (value.codePointAt(PART_LENGTH - 1) ?? 0) > 0xffff;
  const end = PART_LENGTH + Number(splitsAnEmoji);
  return [value.slice(0, end), ...split(value.slice(end))];
}

const storedKeys = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

const isFirstPart = (key: string): boolean => !key.includes(PART_MARK);

/** A write that fails on iOS stays half done in memory, and the next one takes that to the disk. */
async function setAllOrNone(parts: Map<string, string>): Promise<void> {
  const before = await AsyncStorage.multiGet([...parts.keys()]);
  try {
    await AsyncStorage.multiSet([...parts]);
  } catch (error) {
    const restored = before.map(([key, value]) => [key, value ?? ''] as const);
    await AsyncStorage.multiSet(restored).catch(() => undefined);
    throw error;
  }
}

export const storage: KeyValueStorage = {
  keys: async (prefix) => (await storedKeys(prefix)).filter(isFirstPart),

  async read(prefix) {
    const keys = await storedKeys(prefix);
    const rows = new Map<string, string>();
    if (keys.length === 0) return rows;
    const parts = new Map(await AsyncStorage.multiGet(keys));
    for (const key of keys.filter(isFirstPart)) {
      let value = '';
      for (let index = 0; parts.get(partKey(key, index)); index += 1) {
        value += parts.get(partKey(key, index));
      }
      if (value) rows.set(key, value);
    }
    return rows;
  },

  async write(rows) {
    // No call both sets and removes. Emptying a row removes it within the one that sets.
    const parts = new Map<string, string>();
    for (const stored of await AsyncStorage.getAllKeys()) {
      if ((stored.split(PART_MARK)[0] ?? stored) in rows) parts.set(stored, '');
    }
    for (const [key, value] of Object.entries(rows)) {
      if (value) split(value).forEach((part, index) => parts.set(partKey(key, index), part));
    }
    if (parts.size === 0) return;
    await setAllOrNone(parts);
    const emptied = [...parts.keys()].filter((key) => !parts.get(key));
    if (emptied.length > 0) await AsyncStorage.multiRemove(emptied).catch(() => undefined);
  },
};
