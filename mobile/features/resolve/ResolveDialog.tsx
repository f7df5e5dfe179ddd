import type { Ticket } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { resolutionDraftKey } from '@/features/drafts/draft';
import { useDraftText } from '@/features/drafts/useDraftText';
import { useRequest } from '@/hooks/useRequest';
import type { AsyncThunk } from '@/store/types';
import { resolveTickets } from './resolveTickets';
import { useResolvedToast } from './useResolvedToast';

interface Props {
  tickets: readonly Ticket[];
  onClose: (resolved: boolean) => void;
}

export function ResolveDialog({ tickets, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { send, busy, error } = useRequest();
  const announce = useResolvedToast();
  const ids = tickets.map(({ id }) => id);
  const note = useDraftText(resolutionDraftKey(ids), tickets.length === 1 ? tickets[0] : undefined);
  const { text = '' } = note;

  const resolve: AsyncThunk = async (dispatch) => {
    const resolved = await dispatch(resolveTickets(ids, text));
    // Reopening clears the ticket's note, so an undo hands it back as a draft.
    if (resolved.length > 0) announce(resolved, () => note.setText(text));
    onClose(true);
  };

  return (
    <Dialog
      icon="checkmark-done-outline"
      title={t('resolve.title', { count: tickets.length })}
      confirmLabel={t('resolve.confirm')}
      busy={busy}
      onConfirm={() => send(resolve)}
      onClose={() => onClose(false)}
    >
      <TextField
        multiline
        label={t('resolve.note')}
        hint={t('resolve.noteHint')}
        placeholder={t('resolve.notePlaceholder')}
        error={note.diskFull ? t('common.storageFull') : error}
        value={text}
        onChangeText={note.setText}
      />
    </Dialog>
  );
}
