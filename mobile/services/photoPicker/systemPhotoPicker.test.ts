import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { systemPhotoPicker } from './systemPhotoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const mockCache = new Map();

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return {
      size: mockCache.get(uri)?.length ?? 0,
      bytes: async () => mockCache.get(uri),
      delete: () => mockCache.delete(uri),
    };
  },
}));

const JPEG = new Uint8Array([0xff, 0xd8]);
const asset = { uri: 'file:///cache/IMG_1.heic', fileName: 'IMG_1.heic', width: 0, height: 0 };
const picked = { canceled: false, assets: [asset] };

/** Makes the picked file decode to this size, and returns the native objects still held. */
function decodesTo(width, height) {
  const held = new Set();
  function native(object) {
    held.add(object);
    return { ...object, release: () => held.delete(object) };
  }
  let scale = 1;
  const bitmap = (size) => ({
    ...size,
    async saveAsync({ format }) {
      mockCache.set(`file:///cache/out.${format}`, format === 'jpeg' ? JPEG : new Uint8Array());
      return { uri: `file:///cache/out.${format}`, ...size };
    },
  });
  ImageManipulator.manipulate.mockImplementation(() =>
    native({
      resize: (to) => (scale = to.width ? to.width / width : to.height / height),
      async renderAsync() {
        if (!width) throw new Error('Could not load the image.');
        return native(bitmap({ width: width * scale, height: height * scale }));
      },
    }),
  );
  return held;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockCache.clear();
  mockCache.set(asset.uri, new Uint8Array(900));
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(picked);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked);
});

it.each([
  ['a wide photo', [4096, 3072], [2048, 1536]],
  ['a tall photo', [3072, 4096], [1536, 2048]],
  ['a small photo', [640, 480], [640, 480]],
])('turns %s in HEIC into a JPEG of at most 2,048 pixels', async (_, from, [width, height]) => {
  const held = decodesTo(...from);
  const [file] = await systemPhotoPicker.pick('library', 5);
  expect(await file.toJpeg()).toEqual({ bytes: JPEG, width, height });
  expect(held.size).toBe(0);
  expect([...mockCache.keys()]).toEqual([asset.uri]);
});

it('rejects a file that is no picture, and still frees its memory', async () => {
  const held = decodesTo(0, 0);
  const [file] = await systemPhotoPicker.pick('library', 5);
  await expect(file.toJpeg()).rejects.toThrow('Could not load');
  expect(held.size).toBe(0);
});

it('measures a file whose size the picker left out', async () => {
  const [file] = await systemPhotoPicker.pick('camera', 5);
  expect(file.sizeBytes()).toBe(900);
});

it('limits the library to the room that is left, without asking for the camera', async () => {
  await systemPhotoPicker.pick('library', 2);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 2 }),
  );
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('hands over nothing when the user cancels', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await systemPhotoPicker.pick('camera', 5)).toEqual([]);
});

it('reports a denied camera without opening it', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await systemPhotoPicker.pick('camera', 5)).toBe('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('tells a permission that the picker itself was refused from its other errors', async () => {
  const failWith = (code) =>
    ImagePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
  failWith('ERR_USER_REJECTED_PERMISSIONS');
  expect(await systemPhotoPicker.pick('camera', 5)).toBe('denied');
  failWith('ERR_FAILED_TO_PICK_MEDIA');
  await expect(systemPhotoPicker.pick('camera', 5)).rejects.toThrow('FAILED_TO_PICK');
});

it.each([
  ['a finished pick', picked, ['IMG_1.heic']],
  ['a failed pick', { code: 'ERR_FAILED', message: 'Failed.' }, []],
  ['no pick', null, []],
])('recovers what %s left behind when the app was shut down', async (_, pending, names) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pending);
  expect((await systemPhotoPicker.recover()).map(({ name }) => name)).toEqual(names);
});
