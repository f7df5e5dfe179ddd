import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { showToast } from '@/components/ui/Toast';
import { unsentPhotoName } from '@/features/copy/photoNames';
import { sharePhoto } from '@/services/sharePhoto';
import { EngineProvider } from '@/store/EngineProvider';
import { startWorkday } from '../../../test/app/workday';
import { PhotoViewer } from './PhotoViewer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/components/ui/Toast');

const photo = { id: 'one', fileName: 'boiler.jpg', width: 4, height: 3 };

async function pressSave() {
  const { phone } = await startWorkday({ services: { sharePhoto } });
  await phone.services.photos.save(unsentPhotoName(photo.id), new Uint8Array([1]));
  render(
    <EngineProvider services={phone.services}>
      <PhotoViewer photos={[photo]} openId={photo.id} onChange={jest.fn()} />
    </EngineProvider>,
  );
  await screen.findByLabelText(photo.fileName);
  fireEvent.press(screen.getByRole('button', { name: 'Save photo' }));
}

it("hands an unsent photo's file to the share sheet", async () => {
  await pressSave();
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///photos/unsent-one.jpg',
      expect.objectContaining({ mimeType: 'image/jpeg' }),
    ),
  );
});

it('says so when the share sheet fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file.'));
  await pressSave();
  await waitFor(() =>
    expect(showToast).toHaveBeenCalledWith({ kind: 'error', text: "Couldn't save. Try again." }),
  );
});
