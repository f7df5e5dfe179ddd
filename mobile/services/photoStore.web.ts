import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { PhotoStore } from './Services';

const files = createStore('rovedesk-photos', 'files');
const type = 'image/jpeg';
const addresses = new Map<string, string>();

export const photoStore: PhotoStore = {
  save: (name, bytes) => set(name, new Blob([bytes], { type }), files),
  async read(name) {
    const blob = await get<Blob>(name, files);
    if (!blob) throw new Error(`There is no photo named ${name}.`);
    return new Uint8Array(await blob.arrayBuffer());
  },
  async uri(name) {
    const blob = addresses.has(name) ? undefined : await get<Blob>(name, files);
    if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
    return addresses.get(name) ?? null;
  },
  async filePart(name, fileName) {
    const blob = await get<Blob>(name, files);
    return blob ? new File([blob], fileName, { type }) : null;
  },
  names: () => keys<string>(files),
  async remove(names) {
    await delMany(names, files);
    for (const name of names) {
      URL.revokeObjectURL(addresses.get(name) ?? '');
      addresses.delete(name);
    }
  },
};
