import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { isWide } from '@/hooks/useIsWide';
import type { StackParams } from './routes';

export const ticketIdIn = (link: string): string | undefined =>
  /\btickets\/([0-9a-f-]{36})\b/i.exec(link)?.[1]?.toLowerCase();

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['rovedesk://'],
  config: {
    path: Platform.select({ web: 'app' }),
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      SignInCode: 'sign-in/code',
      Setup: 'set-up',
      Tabs: {
        screens: {
          Tickets: 'tickets/:ticketId?',
          Create: 'create',
          Notifications: 'notifications',
          Settings: 'settings',
        },
      },
      TicketDetail: 'tickets/:ticketId',
      UnsentWork: 'unsent',
      EditUnsentTicket: 'unsent/:actionId',
      Team: 'team',
      Lists: 'lists',
    },
  },
  // The query would put the e-mail address of a sign-in into the browser's history.
  getPathFromState: (state, config) => getPathFromState(state, config).replace(/\?.*/, ''),
  // A ticket has one address, and the room on screen decides which route it means.
  getStateFromPath(path, config) {
    if (!/^\/?(app\/)?tickets\b/.test(path)) return getStateFromPath(path, config);
    const params = { ticketId: ticketIdIn(path) };
    return params.ticketId && !isWide()
      ? { routes: [{ name: 'Tabs' }, { name: 'TicketDetail', params }] }
      : { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Tickets', params }] } }] };
  },
};
