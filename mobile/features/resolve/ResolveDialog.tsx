import { ticketChangesSchema, type Ticket } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { resolutionDraftKey } from '@/features/drafts/draft';
import { useDraftText } from '@/features/drafts/useDraftText';
import { failureText } from '@/hooks/useAttempt';
import { useAppDispatch } from '@/store/hooks';
import { resolveTickets } from './resolveTickets';
import { useResolvedToast } from './useResolvedToast';

interface Props {
  tickets: readonly Ticket[];
  onClose: (resolved: boolean) => void;
}

export function ResolveDialog({ tickets, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const announce = useResolvedToast();
  const ids = tickets.map(({ id }) => id);
  const note = useDraftText(resolutionDraftKey(ids), tickets.length === 1 ? tickets[0] : undefined);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const { text = '' } = note;

  async function resolve(): Promise<void> {
    const checked = ticketChangesSchema.shape.resolutionNote.safeParse(text);
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    setBusy(true);
    try {
      const resolved = await dispatch(resolveTickets(ids, checked.data ?? undefined));
      // Reopening clears the ticket's note, so an undo hands it back as a draft.
      if (resolved.length > 0) announce(resolved, () => note.setText(text));
      onClose(true);
    } catch (failure) {
      setError(failureText(failure, t));
      setBusy(false);
    }
  }

  return (
    <Dialog
      icon="checkmark-done-outline"
      title={t('resolve.title', { count: tickets.length })}
      confirmLabel={t('resolve.confirm')}
      busy={busy}
      onConfirm={resolve}
      onClose={() => onClose(false)}
    >
      <TextField
        multiline
        label={t('resolve.note')}
        hint={t('resolve.noteHint')}
        placeholder={t('resolve.notePlaceholder')}
        error={note.diskFull ? t('common.storageFull') : error}
        value={text}
        onChangeText={(typed) => {
          setError(undefined);
          note.setText(typed);
        }}
      />
    </Dialog>
  );
}
