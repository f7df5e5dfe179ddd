import * as z from 'zod';
import { LIMITS } from '../limits';
import { idField, line } from './fields';
import { cursorField, id, pageOf } from './protocol';
import { prioritySchema, statusSchema, ticketSchema } from './tickets';

export const FILTERS = ['my_open', 'unassigned', 'all_open', 'overdue', 'resolved'] as const;
export type Filter = (typeof FILTERS)[number];

export const SORTS = ['updated', 'due', 'priority'] as const;
export type Sort = (typeof SORTS)[number];

/** Every part that is given must match. */
export const ticketQuerySchema = z
  .object({
    filter: z.enum(FILTERS),
    q: line(LIMITS.search),
    sort: z.enum(SORTS),
    status: statusSchema,
    priority: prioritySchema,
    groupId: idField,
    typeId: idField,
    assigneeId: idField,
    customerId: idField,
  })
  .partial();
export type TicketQuery = z.infer<typeof ticketQuerySchema>;

export const ticketPageQuerySchema = ticketQuerySchema.extend({ cursor: cursorField });
export const ticketPageSchema = pageOf(ticketSchema);

export const revisionField = z.coerce.number().pipe(z.int32().min(0));

/** With `since`, the timeline holds only what was added or changed after that revision. */
export const ticketDetailQuerySchema = z.object({ since: revisionField.optional() });

/** `GET /tickets/counts`: the open tickets that the user may see, by assignee. */
export const workloadSchema = z.object({
  items: z.array(z.object({ assigneeId: id.nullable(), open: z.number(), overdue: z.number() })),
});
export type Workload = z.infer<typeof workloadSchema>['items'];
