import { applyCommand, REFUSALS, type Ticket } from '@rovedesk/core';
import { serverTime } from '@/features/connection/connectionSlice';
import { sentDraft } from '@/features/drafts/sentDraft';
import { selectCommandContext, selectTicket } from '@/features/tickets/data/ticketSelectors';
import { Failure } from '@/store/Failure';
import type { AsyncThunk, RootState } from '@/store/types';
import { ticketActionSchema, type PendingAction, type TicketAction } from './pendingAction';
import { selectActions } from './queueSlice';
import { sendWork } from './sender';
import { changeWork } from './workStorage';

export type Intent = TicketAction & { ticketId: string };

/** The action as it will read back from the disk, so that every try sends the same body. */
export function checkedAction(action: TicketAction): TicketAction {
  const { data, error } = ticketActionSchema.safeParse(action);
  if (data) return data;
  const message = error.issues.map((issue) => issue.message).join(' ');
  throw new Failure('refused', { status: 400, code: 'invalid', message });
}

/**
 * The one way to change a ticket, online or not. Resolves once the actions are on the disk,
 * where the same write removes the draft that they came from. Throws a `Failure`, and queues
 * nothing, if the rules refuse one or the disk does.
 */
export const enqueue =
  (plan: (state: RootState) => Intent[], draftKey?: string): AsyncThunk =>
  async (dispatch, getState, { services }) => {
    const sent = draftKey ? sentDraft(getState(), draftKey) : undefined;
    await dispatch(
      changeWork((state) => {
        if (sent && !sent.isStillIn(state)) throw new Failure('stale');
        const now = dispatch(serverTime());
        const context = { ...selectCommandContext(state), now };
        const tickets = new Map<string, Ticket>();
        const actions: Record<string, PendingAction> = {};
        let sequence = selectActions(state).at(-1)?.sequence ?? 0;

        for (const { ticketId, ...intent } of plan(state)) {
          const action = checkedAction(intent);
          const before = tickets.get(ticketId) ?? selectTicket(state, ticketId);
          const outcome = applyCommand(before, action, context);
          if (outcome.refusal) throw new Failure('refused', outcome.refusal);
          if (state.copy.lastLook?.ticket.id === ticketId) {
            throw new Failure('refused', REFUSALS.hidden);
          }
          tickets.set(ticketId, outcome.ticket);
          const { number, subject } = outcome.ticket;
          const id = services.newId();
          sequence += 1;
          const about = { number, subject };
          actions[id] = {
            ...action,
            id,
            ticketId,
            about,
            sequence,
            createdAt: now,
            attempts: 0,
            failure: null,
          };
        }
        return { actions, drafts: draftKey ? { [draftKey]: null } : {} };
      }, sent?.clear),
    );
    void dispatch(sendWork());
  };
