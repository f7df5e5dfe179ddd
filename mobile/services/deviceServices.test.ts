import NetInfo from '@react-native-community/netinfo';
import { Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { watchNetwork } from './network';
import { photoStore } from './photoStore';
import { vault } from './vault';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  setItemAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => {
  const saved = new Set();
  class Directory {
    constructor(parent, name) {
      Object.assign(this, { name, uri: `${parent.uri}/${name}`, exists: saved.has(name) });
    }
    create() {}
    list = () => [...saved].map((name) => ({ name }));
  }
  class File extends Directory {
    delete = () => saved.delete(this.name);
    write(bytes) {
      saved.add(this.name);
      if (bytes.length > 10) throw new Error('No space left on device');
    }
  }
  return { Directory, File, Paths: { document: { uri: 'file:///first/Documents' } } };
});

it('stores the token so that a locked phone can read it, on this device only', async () => {
  await vault.write('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret', {
    keychainAccessible: 'after first unlock',
  });
});

it('probes our own server for reachability, and reports a lost network', () => {
  const onNetworkChange = watchNetwork('https://desk.test');
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://desk.test/health',
      useNativeReachability: false,
    }),
  );
  const handler = jest.fn();
  onNetworkChange(handler);
  const [[listener]] = NetInfo.addEventListener.mock.calls;
  for (const isConnected of [null, false, true]) listener({ isConnected });
  expect(handler.mock.calls.flat()).toEqual([true, false, true]);
});

it("uploads a photo from documents, also after an update moved the app's folder", async () => {
  await photoStore.save('one.jpg', new Uint8Array(3));
  Paths.document.uri = 'file:///second/Documents';
  expect(await photoStore.filePart('one.jpg', 'boiler.jpg')).toEqual({
    uri: 'file:///second/Documents/photos/one.jpg',
    name: 'boiler.jpg',
    type: 'image/jpeg',
  });
});

it('leaves no half-written photo on a full disk', async () => {
  await expect(photoStore.save('big.jpg', new Uint8Array(11))).rejects.toThrow('No space');
  expect(await photoStore.names()).not.toContain('big.jpg');
});
