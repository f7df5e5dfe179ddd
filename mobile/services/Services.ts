import type { AxiosInstance } from 'axios';
import type { PhotoPicker } from './photoPicker/PhotoPicker';
import type { PushService } from './push/PushService';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  keys(prefix: string): Promise<string[]>;
  /** Every row whose key starts with `prefix`. */
  read(prefix: string): Promise<Map<string, string>>;
  /** Resolves once every row is on disk. A null value removes its row. */
  write(rows: Record<string, string | null>): Promise<void>;
}

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string | null): Promise<void>;
}

/** React Native uploads a file from its address, and a browser from its content. */
export type FilePart = Blob | { uri: string; name: string; type: string };

/** JPEG files that outlive the app's process and the system's cache. */
export interface PhotoStore {
  save(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Rejects if there is no such file. */
  read(name: string): Promise<Uint8Array<ArrayBuffer>>;
  /** An address that an image can show, or null if there is no such file. */
  uri(name: string): Promise<string | null>;
  filePart(name: string, fileName: string): Promise<FilePart | null>;
  names(): Promise<string[]>;
  remove(names: string[]): Promise<void>;
}

export interface Connectivity {
  onNetworkChange(handler: (connected: boolean) => void): Unsubscribe;
  onForegroundChange(handler: (inForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  now(): number;
  after(ms: number, run: () => void): Unsubscribe;
}

/** Browser tabs share one storage. A phone is a single tab. */
export interface Tabs {
  /** Runs `work` while nothing else, in any tab, runs under this name. */
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** True in one tab at a time, and from then until that tab closes. */
  tryToLead(): Promise<boolean>;
  announceWrite(keys: string[]): void;
  onWriteElsewhere(handler: (keys: string[]) => void): Unsubscribe;
}

/** Everything that touches the device. The entry point hands it to the app. */
export interface Services {
  apiUrl: string;
  http: AxiosInstance;
  storage: KeyValueStorage;
  vault: TokenVault;
  photos: PhotoStore;
  photoPicker: PhotoPicker;
  /** Hands a stored photo to the user: in a phone's share sheet, or as a browser's download. */
  sharePhoto: (uri: string, fileName: string) => Promise<void>;
  connectivity: Connectivity;
  clock: Clock;
  tabs: Tabs;
  push: PushService;
  newId: () => string;
}
