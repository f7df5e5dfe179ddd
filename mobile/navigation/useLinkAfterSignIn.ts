import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { ticketIdIn } from './linking';
import { openTicket } from './openTicket';

/** React Navigation drops a link to a screen that isn't there yet, so this keeps it. */
export function useLinkAfterSignIn(signedIn: boolean): void {
  const keep = useEffectEvent((link: string | null) => {
    const ticketId = ticketIdIn(link ?? '');
    if (ticketId && !signedIn) openTicket(ticketId);
  });

  useEffect(() => {
    void Linking.getInitialURL().then((link) => keep(link));
    const subscription = Linking.addEventListener('url', ({ url }) => keep(url));
    return () => subscription.remove();
  }, []);
}
