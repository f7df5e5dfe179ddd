import type { BottomTabNavigatorProps } from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import type { TabParams } from './routes';

const openTicketId = ({ routes, index }: NavigationState): string | undefined =>
  (routes[index]?.params as TabParams['Tickets'])?.ticketId;

/** A browser's Back retraces each tab, and each ticket that was opened beside the list. */
export const tabHistory: Pick<BottomTabNavigatorProps, 'backBehavior' | 'UNSTABLE_router'> = {
  backBehavior: 'fullHistory',
  UNSTABLE_router: (router) => ({
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options);
      if (action.type !== 'NAVIGATE' || next?.stale !== false) return next;
      const opened = next.index === state.index && openTicketId(next);
      if (!opened || opened === openTicketId(state)) return next;
      // Within one tab, the router would replace the latest entry.
      return { ...next, history: [...state.history, ...next.history.slice(-1)] };
    },
  }),
};
