import { createStore, promisifyRequest } from 'idb-keyval';
import type { KeyValueStorage } from './Services';

const withRows = createStore('rovedesk', 'rows');

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const storage: KeyValueStorage = {
  keys: (prefix) =>
    withRows('readonly', async (store) =>
      (await promisifyRequest(store.getAllKeys(startingWith(prefix)))).map(String),
    ),

  read: (prefix) =>
    withRows('readonly', async (store) => {
      const range = startingWith(prefix);
      const [keys, values] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest<string[]>(store.getAll(range)),
      ]);
      return new Map(values.map((value, index) => [String(keys[index]), value]));
    }),

  write: (rows) =>
    withRows('readwrite', (store) => {
      for (const [key, value] of Object.entries(rows)) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      return promisifyRequest(store.transaction);
    }),
};
