import {
  act,
  fireEventAsync,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Appearance, Linking, Modal, Platform } from 'react-native';
import { createMemoryServer, SIGN_IN_CODE } from '../test/app/memoryServer';
import { createTestPhone } from '../test/app/testPhone';
import { startWorkday } from '../test/app/workday';
import { App } from './App';
import { signOut } from './features/session/signIn';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

async function signIn({ email }) {
  await type('E-mail address', email);
  await press('button', 'Send code');
  // The field is gone before a paste would have finished with it.
  await fireEventAsync.changeText(await screen.findByLabelText('Six-digit code'), SIGN_IN_CODE);
}

function launch({ services }, link: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<App services={services} />);
}

test('an agent signs in, creates a ticket, replies offline, reconnects and resolves it', async () => {
  const { server, phone, ann, commentsOn } = await startWorkday();
  await phone.dispatch(signOut());
  launch(phone);
  await signIn(ann);

  await press('tab', 'Create');
  await type('Customer e-mail', 'cy@example.com');
  await type('Subject', 'No heat');
  await type('Description', 'Cold since Monday.');
  await press('button', 'Save');
  await screen.findByRole('heading', { name: '#2' });
  const saved = () => server.tickets().find(({ subject }) => subject === 'No heat');

  async function setConnected(connected) {
    server.reachable = connected;
    await act(async () => phone.announceNetwork(connected));
  }
  await setConnected(false);
  await screen.findByText('Offline – showing saved tickets');
  await type('Reply', 'On my way.');
  await press('button', 'Send reply');
  await screen.findAllByText('Pending sync');
  expect(commentsOn(saved().id)).toEqual([]);

  await setConnected(true);
  await waitFor(() => expect(screen.queryAllByText('Pending sync').length).toBe(0));
  expect(screen.getByText('On my way.')).toBeOnTheScreen();
  expect(commentsOn(saved().id)).toEqual(['On my way.']);

  await press('button', /^Status, /);
  await press('radio', /^Resolved/);
  await type('Resolution note', 'Bled the radiator.');
  // iOS would be left frozen by two modals that close together.
  expect(screen.UNSAFE_getAllByType(Modal).length).toBe(Platform.OS === 'ios' ? 1 : 2);
  await userEvent.press(screen.getAllByRole('button', { name: 'Resolve' }).at(-1));
  await screen.findByRole('button', { name: 'Reopen' });
  await waitFor(() => expect(phone.unsent()).toEqual([]));
  expect(saved()).toMatchObject({ status: 'resolved', resolutionNote: 'Bled the radiator.' });
});

test("a build without its server's address says so, and offers no code", async () => {
  launch(createTestPhone(createMemoryServer(), { services: { apiUrl: '' } }));
  expect(await screen.findByText(/ROVEDESK_API_URL/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull();
});

test("a ticket opens on a phone that doesn't know the helpdesk's time zone", async () => {
  const { server, phone, ticket } = await startWorkday();
  server.directory.helpdesk.timeZone = 'Europe/Newly_Named';
  await phone.settle();
  launch(phone, `rovedesk://tickets/${ticket.id}`);
  expect(await screen.findByRole('button', { name: /^Due/ })).toBeOnTheScreen();
});

test('a link that launches the app opens its ticket, above the list', async () => {
  const { phone, ticket } = await startWorkday();
  launch(phone, `rovedesk://tickets/${ticket.id}`);
  expect(await screen.findByRole('heading', { name: '#1' })).toBeOnTheScreen();
  await press('button', 'Back');
  expect(await screen.findByRole('tab', { name: 'Tickets' })).toBeSelected();
});

test('a link waits for its user to sign in', async () => {
  const { phone, ticket, ann } = await startWorkday();
  await phone.dispatch(signOut());
  launch(phone, `rovedesk://tickets/${ticket.id}`);
  await signIn(ann);
  expect(await screen.findByRole('heading', { name: '#1' })).toBeOnTheScreen();
});

test('a tab gives a haptic, and a chosen appearance reaches the system and the next launch', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { phone } = await startWorkday();
  launch(phone);
  await press('tab', 'Settings');
  expect(impactAsync).toHaveBeenCalledWith('light');
  await press('radio', 'Dark');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');

  await act(() => phone.dispatch((_dispatch, _getState, { flushCache }) => flushCache()));
  screen.unmount();
  await phone.restart();
  expect(phone.state().preferences.appearance).toBe('dark');
});
