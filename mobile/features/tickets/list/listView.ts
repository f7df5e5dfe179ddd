import { DONE_STATUSES, OPEN_STATUSES, type Filter, type Status } from '@rovedesk/core';
import type { ListView } from '@/features/preferences/preferencesSlice';

const NARROWINGS = ['status', 'priority', 'groupId', 'typeId', 'assigneeId'] as const;
export type Narrowing = (typeof NARROWINGS)[number];

export interface ListViewProps {
  view: ListView;
  onChange: (view: ListView) => void;
}

export const statusesUnder = (filter: Filter): readonly Status[] =>
  filter === 'resolved' ? DONE_STATUSES : OPEN_STATUSES;

export function narrowingsUnder(filter: Filter): Narrowing[] {
  const namesAssignee = filter === 'my_open' || filter === 'unassigned';
  return NARROWINGS.filter((field) => field !== 'assigneeId' || !namesAssignee);
}

export const appliedNarrowings = (view: ListView): { field: Narrowing; value: string }[] =>
  NARROWINGS.flatMap((field) => (view[field] ? { field, value: view[field] } : []));

export const withoutNarrowing = ({ filter, sort }: ListView): ListView => ({ filter, sort });

/** Moves to another chip, and drops the narrowing that nothing under it could match. */
export function withFilter({ status, assigneeId, ...view }: ListView, filter: Filter): ListView {
  return {
    ...view,
    filter,
    status: statusesUnder(filter).find((possible) => possible === status),
    assigneeId: narrowingsUnder(filter).includes('assigneeId') ? assigneeId : undefined,
  };
}
