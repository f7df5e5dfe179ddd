import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  /** On a wide screen, `ticketId` is the ticket that is open beside the list. */
  Tickets: { ticketId?: string } | undefined;
  Create: undefined;
  Notifications: undefined;
  Settings: undefined;
};
export type TabName = keyof TabParams;

export type StackParams = {
  SignIn: undefined;
  /** A link or a reload brings no address. */
  SignInCode: { email: string } | undefined;
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TicketDetail: { ticketId: string };
  UnsentWork: undefined;
  EditUnsentTicket: { actionId: string };
  Team: undefined;
  Lists: undefined;
};

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation's way to type its hooks. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
