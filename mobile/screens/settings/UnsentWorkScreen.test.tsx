import { fireEvent, render, screen } from '@testing-library/react-native';
import { EngineProvider } from '@/store/EngineProvider';
import { startWorkday } from '../../../test/app/workday';
import { UnsentWorkScreen } from './UnsentWorkScreen';

it('shows what is left of an unreadable action, and keeps it until the user confirms', async () => {
  const { server, phone, ticket } = await startWorkday();
  server.reachable = false;
  await phone.comment(ticket.id, 'The part is ordered');
  const [key, row] = [...phone.disk.rows].find(([each]) => each.includes('/action/'));
  phone.disk.rows.set(key, row.slice(0, -5));
  await phone.restart();
  await phone.settle();
  render(
    <EngineProvider services={phone.services}>
      <UnsentWorkScreen navigation={{ goBack: jest.fn() }} />
    </EngineProvider>,
  );

  expect(await screen.findByText("Saved work that can't be read")).toBeOnTheScreen();
  expect(screen.getByText(/The part is ordered/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(phone.disk.rows.has(key)).toBe(true);
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await screen.findByText('Everything is sent.');
  expect(phone.disk.rows.has(key)).toBe(false);
});
