import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { editDraftKey } from '@/features/drafts/draft';
import { useDraftText } from '@/features/drafts/useDraftText';
import type { PendingAction } from '@/features/queue/pendingAction';
import { useRequest } from '@/hooks/useRequest';
import type { Rewording } from './actionText';
import { resendEdited } from './correctAction';
import { describeSetback } from './describeAction';

interface Props {
  action: PendingAction;
  rewording: Rewording;
  onClose: () => void;
}

export function RewordDialog({ action, rewording, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { send, busy, error } = useRequest();
  const draft = useDraftText(editDraftKey(action.id), action.about);
  // An emptied draft isn't kept, and the field must not spring back to the refused text.
  const [text, setText] = useState(draft.text ?? rewording.text);

  async function resend(): Promise<void> {
    if (await send(resendEdited(action.id, rewording.apply(text)))) onClose();
  }

  return (
    <Dialog
      icon="create-outline"
      title={t('unsent.edit.title')}
      message={describeSetback(action)}
      confirmLabel={t('unsent.edit.confirm')}
      busy={busy}
      onConfirm={resend}
      onClose={onClose}
    >
      <TextField
        multiline
        label={t('unsent.edit.field')}
        error={draft.diskFull ? t('common.storageFull') : error}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          draft.setText(typed);
        }}
      />
    </Dialog>
  );
}
