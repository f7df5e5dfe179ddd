import { createStore, del, get, set } from 'idb-keyval';
import type { TokenVault } from './Services';

const KEY = 'token';
const secrets = createStore('rovedesk-vault', 'secrets');

export const vault: TokenVault = {
  read: async () => (await get<string>(KEY, secrets)) ?? null,
  write: (token) => (token === null ? del(KEY, secrets) : set(KEY, token, secrets)),
};
