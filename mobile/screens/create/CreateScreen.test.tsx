import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { EngineProvider } from '@/store/EngineProvider';
import { startWorkday } from '../../../test/app/workday';
import { CreateScreen } from './CreateScreen';

async function openCreate(services = {}) {
  const day = await startWorkday({ services });
  render(
    <EngineProvider services={day.phone.services}>
      <NavigationContainer>
        <CreateScreen />
      </NavigationContainer>
    </EngineProvider>,
  );
  return day;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

it('explains a denied camera and leads to the system settings', async () => {
  await openCreate({ photoPicker: { pick: async () => 'denied' } });
  press('Take a photo with the camera');
  await screen.findByText(/isn't allowed to use the camera/);
  press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('keeps the form while the disk is full, and saves it once there is room', async () => {
  const { phone, server } = await openCreate();
  phone.disk.full = true;
  type('Customer e-mail', 'cy@example.com');
  type('Subject', 'No heat');
  type('Description', 'Cold since Monday.');
  await screen.findByText(/storage is full/);
  press('Save');
  await screen.findByRole('button', { name: 'Save', disabled: false });
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('No heat');
  expect(phone.unsent()).toEqual([]);

  phone.disk.full = false;
  press('Save');
  await waitFor(() => expect(server.tickets().at(-1).subject).toBe('No heat'));
  await waitFor(() => expect(screen.getByLabelText('Subject')).toHaveDisplayValue(''));
  expect(screen.queryByText(/storage is full/)).toBeNull();
});

it("puts a customer's own name in place of a pasted one, when their record arrives later", async () => {
  const { phone, server, bo } = await openCreate();
  type('Customer e-mail', 'L. H. <layla@example.com>');
  await waitFor(() => expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('L. H.'));
  server.addTicket(bo, { customer: { email: 'layla@example.com', name: 'Layla Haddad' } });
  await act(phone.settle);
  expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Layla Haddad');
});

it('holds a removed photo for Undo while the disk is full, and leaves no file behind', async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  const shot = {
    name: 'flue.jpg',
    sizeBytes: () => 3,
    toJpeg: async () => ({ bytes, width: 4, height: 3 }),
  };
  const { phone } = await openCreate({ photoPicker: { pick: async () => [shot] } });
  press('Take a photo with the camera');
  fireEvent.press(await screen.findByRole('button', { name: 'Remove flue.jpg' }));
  await waitFor(() => expect(phone.disk.files.size).toBe(0));

  phone.disk.full = true;
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  await screen.findByText(/storage is full/);
  phone.disk.full = false;
  press('Undo');
  await screen.findByRole('button', { name: 'Remove flue.jpg' });
  expect([...phone.disk.files.values()]).toEqual([bytes]);
});
