import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from './Services';

// iOS moves the app's folder on update, so only names are stored and the path is made anew.
function folder(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

function find(name: string): File | null {
  const file = new File(folder(), name);
  return file.exists ? file : null;
}

export const photoStore: PhotoStore = {
  async save(name, bytes) {
    const file = new File(folder(), name);
    try {
      file.write(bytes);
    } catch (error) {
      // Half a file would pass for a saved photo.
      find(name)?.delete();
      throw error;
    }
  },
  read: async (name) => new File(folder(), name).bytes(),
  uri: async (name) => find(name)?.uri ?? null,
  async filePart(name, fileName) {
    const file = find(name);
    return file && { uri: file.uri, name: fileName, type: 'image/jpeg' };
  },
  names: async () =>
    folder()
      .list()
      .map((file) => file.name),
  remove: async (names) => names.forEach((name) => find(name)?.delete()),
};
