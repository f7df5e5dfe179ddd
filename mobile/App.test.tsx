import { act, render, screen, userEvent } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Appearance, Linking } from 'react-native';
import { SIGN_IN_CODE } from '../test/app/memoryServer';
import { startWorkday } from '../test/app/workday';
import { App } from './App';
import { signOut } from './features/session/signIn';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

function launch({ services }, link: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<App services={services} />);
}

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
  await type('E-mail address', ann.email);
  await press('button', 'Send code');
  await type('Six-digit code', SIGN_IN_CODE);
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
