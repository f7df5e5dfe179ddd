import { shallowEqual } from 'react-redux';
import type { PendingAction } from '@/features/queue/pendingAction';
import { selectActions } from '@/features/queue/queueSlice';
import { useAppSelector } from '@/store/hooks';
import { selectDraftKeys, selectStrandedKeys } from './unsentSelectors';

type Section = 'attention' | 'waiting' | 'drafts';

export type UnsentRow =
  | { type: 'heading'; key: Section }
  | { type: 'action'; key: string; action: PendingAction }
  | { type: 'unreadable'; key: string; text: string }
  | { type: 'draft'; key: string };

const section = (key: Section, rows: UnsentRow[]): UnsentRow[] =>
  rows.length > 0 ? [{ type: 'heading', key }, ...rows] : [];
const actionRow = (action: PendingAction): UnsentRow => ({
  type: 'action',
  key: action.id,
  action,
});
const draftRow = (key: string): UnsentRow => ({ type: 'draft', key });

/** All that the server doesn't have yet, starting with what waits for the user. */
export function useUnsentRows(): UnsentRow[] {
  const actions = useAppSelector(selectActions);
  const unreadable = useAppSelector((state) => state.queue.unreadable);
  const drafts = useAppSelector(selectDraftKeys, shallowEqual);
  const stranded = useAppSelector(selectStrandedKeys, shallowEqual);
  return [
    ...section('attention', [
      ...actions.filter(({ failure }) => failure).map(actionRow),
      ...stranded.map(draftRow),
      ...Object.entries(unreadable).map(([key, text]): UnsentRow => ({
        type: 'unreadable',
        key,
        text,
      })),
    ]),
    ...section('waiting', actions.filter(({ failure }) => !failure).map(actionRow)),
    ...section('drafts', drafts.filter((key) => !stranded.includes(key)).map(draftRow)),
  ];
}
