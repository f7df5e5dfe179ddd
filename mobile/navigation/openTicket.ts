import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { createContext, use } from 'react';
import { closeTopOverlay, isOverlayOpen } from '@/components/ui/openOverlays';
import { isWide } from '@/hooks/useIsWide';
import type { StackParams } from './routes';

export const navigationRef = createNavigationContainerRef<StackParams>();

let waitingTicketId: string | undefined;

/** Opens the ticket that was asked for, once someone is signed in and nothing covers the screens. */
export function openWaitingTicket(): void {
  const ticketId = waitingTicketId;
  if (!ticketId || !navigationRef.isReady() || isOverlayOpen()) return;
  if (!navigationRef.getRootState()?.routeNames.includes('Tabs')) return;
  waitingTicketId = undefined;
  if (isWide()) {
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Tickets', params: { ticketId } }));
  } else {
    navigationRef.navigate('TicketDetail', { ticketId }, { pop: true });
  }
}

/** Shows a ticket: on a screen of its own, or beside the list where there is room. */
export function openTicket(ticketId: string): void {
  waitingTicketId = ticketId;
  closeTopOverlay();
  openWaitingTicket();
}

export const TicketBesideList = createContext<string | undefined>(undefined);

export const useOpenTicketId = (): string | undefined => use(TicketBesideList);
