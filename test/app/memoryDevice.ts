import { randomUUID } from 'node:crypto';
import axios, { type AxiosAdapter } from 'axios';
import { clock } from '@/services/clock';
import type { KeyValueStorage, PhotoStore, Services, TokenVault } from '@/services/Services';
import { createSignal } from '@/services/signal';
import { createTabs } from '@/services/tabs';
import { createAlertTray, createLocalPush } from './localPush';

/** What a phone keeps when the app is killed. */
export function createDisk() {
  return {
    rows: new Map<string, string>(),
    files: new Map<string, Uint8Array<ArrayBuffer>>(),
    token: null as string | null,
    full: false,
    tray: createAlertTray(),
  };
}
type Disk = ReturnType<typeof createDisk>;

function storageOn(disk: Disk): KeyValueStorage {
  const under = (prefix: string) => [...disk.rows].filter(([key]) => key.startsWith(prefix));
  return {
    keys: async (prefix) => under(prefix).map(([key]) => key),
    read: async (prefix) => new Map(under(prefix)),
    async write(rows) {
      if (disk.full && Object.values(rows).some(Boolean)) throw new Error('The disk is full.');
      for (const [key, value] of Object.entries(rows)) {
        if (value === null) disk.rows.delete(key);
        else disk.rows.set(key, value);
      }
    },
  };
}

function photosOn(disk: Disk): PhotoStore {
  return {
    async save(name, bytes) {
      if (disk.full) throw new Error('The disk is full.');
      disk.files.set(name, bytes);
    },
    read: async (name) => disk.files.get(name) ?? Promise.reject(new Error('No such file.')),
    uri: async (name) => (disk.files.has(name) ? `file:///photos/${name}` : null),
    async filePart(name, fileName) {
      const bytes = disk.files.get(name);
      return bytes ? new File([bytes], fileName, { type: 'image/jpeg' }) : null;
    },
    names: async () => [...disk.files.keys()],
    remove: async (names) => names.forEach((name) => disk.files.delete(name)),
  };
}

const vaultOn = (disk: Disk): TokenVault => ({
  read: async () => disk.token,
  write: async (token) => void (disk.token = token),
});

/** One run of the app on a phone with this disk, whose requests go to `adapter`. */
export function createMemoryDevice(
  disk: Disk,
  adapter: AxiosAdapter,
  overrides: Partial<Services> = {},
) {
  const network = createSignal<boolean>();
  const foreground = createSignal<boolean>();
  const device = {
    apiUrl: 'https://helpdesk.test',
    http: axios.create({ adapter }),
    storage: storageOn(disk),
    photos: photosOn(disk),
    vault: vaultOn(disk),
    connectivity: { onNetworkChange: network.subscribe, onForegroundChange: foreground.subscribe },
    clock,
    tabs: createTabs(),
    newId: randomUUID,
    photoPicker: { pick: async () => [], recover: async () => [] },
    sharePhoto: async () => undefined,
    ...overrides,
  };
  const { push, emit: emitPush, tap: tapAlert } = createLocalPush(device, disk.tray);
  const services: Services = { push, ...device };
  return {
    services,
    emitPush,
    tapAlert,
    announceNetwork: network.emit,
    announceForeground: foreground.emit,
  };
}
