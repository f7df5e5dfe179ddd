import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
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
