import { LIMITS } from '@rovedesk/core';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { signOut } from '@/features/session/signIn';
import { startWorkday } from '../../../test/app/workday';
import { attachPhotos, recoverPhotos } from './attachPhotos';

const DRAFT = 'note/1';

const file = (name, overrides = {}) => ({
  name,
  sizeBytes: () => 1_000,
  toJpeg: async () => ({ bytes: new Uint8Array([1]), width: 4, height: 3 }),
  ...overrides,
});

async function startWithPicker() {
  const photoPicker = { pick: jest.fn(), recover: jest.fn().mockResolvedValue([]) };
  const { phone, bo } = await startWorkday({ services: { photoPicker } });
  return {
    phone,
    bo,
    photoPicker,
    attach(result) {
      photoPicker.pick.mockResolvedValue(result);
      return phone.dispatch(attachPhotos(DRAFT, 'library', jest.fn()));
    },
    attached: () => selectDraft(phone.state(), DRAFT).photos.map(({ fileName }) => fileName),
  };
}

it('keeps picked photos as JPEG files of its own, through a restart', async () => {
  const { phone, attach, attached } = await startWithPicker();
  expect(await attach([file('IMG_1.HEIC'), file('scan'), file(null)])).toEqual([]);
  await phone.restart();
  expect(attached()).toEqual(['IMG_1.jpg', 'scan.jpg', 'photo.jpg']);
  expect(phone.disk.files.size).toBe(3);
});

it('asks the picker for no more than fits, and leaves it shut at five photos', async () => {
  const { photoPicker, attach, attached } = await startWithPicker();
  await attach([file('1'), file('2'), file('3')]);
  expect(await attach([file('4'), file('5'), file('6'), file('7')])).toEqual([{ kind: 'tooMany' }]);
  expect(await attach([file('8')])).toEqual([{ kind: 'tooMany' }]);
  expect(photoPicker.pick.mock.calls.map(([, limit]) => limit)).toEqual([5, 2]);
  expect(attached()).toHaveLength(5);
});

it('names an oversized and an unreadable file, and keeps the rest', async () => {
  const { attach, attached } = await startWithPicker();
  const problems = await attach([
    file('huge.jpg', { sizeBytes: () => LIMITS.photoBytes + 1 }),
    file('notes.jpg', { toJpeg: () => Promise.reject(new Error('Not an image.')) }),
    file('largest.jpg', { sizeBytes: () => LIMITS.photoBytes }),
  ]);
  expect(problems).toEqual([
    { kind: 'tooLarge', name: 'huge.jpg' },
    { kind: 'unreadable', name: 'notes.jpg' },
  ]);
  expect(attached()).toEqual(['largest.jpg']);
});

it('says so when the disk has no room for a photo', async () => {
  const { phone, attach, attached } = await startWithPicker();
  phone.disk.full = true;
  expect(await attach([file('1'), file('2')])).toEqual([{ kind: 'noSpace' }]);
  expect(attached()).toEqual([]);
});

describe('when the app is shut down behind the picker', () => {
  async function pickAndGetKilled() {
    const day = await startWithPicker();
    void day.attach(new Promise(() => undefined));
    await day.phone.restart();
    day.photoPicker.recover.mockResolvedValue([file('boiler.jpg')]);
    return day;
  }

  it('files the photo in the draft that it was taken for', async () => {
    const { phone, attached } = await pickAndGetKilled();
    expect(await phone.dispatch(recoverPhotos())).toEqual([]);
    expect(attached()).toEqual(['boiler.jpg']);
  });

  it('gives it to nobody else who signs in', async () => {
    const { phone, bo } = await pickAndGetKilled();
    await phone.dispatch(signOut());
    await phone.signIn(bo);
    expect(await phone.dispatch(recoverPhotos())).toBeUndefined();
    expect(phone.state().drafts).toEqual({});
  });
});
