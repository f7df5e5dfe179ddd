import { zodResolver } from '@hookform/resolvers/zod';
import {
  CUSTOMER_NAME_PLACEHOLDER,
  savedReplyInputSchema,
  type SavedReplyInput,
} from '@rovedesk/core';
import type { AxiosRequestConfig } from 'axios';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { selectOnline } from '@/features/connection/connectionSlice';
import { changeDirectory } from '@/features/directory/changeDirectory';
import { useRequest } from '@/hooks/useRequest';
import { useAppSelector } from '@/store/hooks';

/** It has no id until it is saved. */
export type EditedReply = SavedReplyInput & { id?: string };

interface Props {
  reply: EditedReply;
  onClose: () => void;
}

export function SavedReplyDialog({ reply: { id, title, body }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { send, busy, error } = useRequest();
  const online = useAppSelector(selectOnline);
  const [deleting, setDeleting] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(savedReplyInputSchema), defaultValues: { title, body } });
  const guard = useDiscardGuard(isDirty, onClose);
  const url = id ? `/saved-replies/${id}` : '/saved-replies';

  async function change(request: AxiosRequestConfig): Promise<void> {
    setDeleting(false);
    if (await send(changeDirectory({ url, ...request }))) onClose();
  }

  const deleteQuestion = deleting && (
    <Dialog
      danger
      icon="trash-outline"
      title={t('savedReplies.deleteTitle')}
      message={t('savedReplies.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => change({ method: 'DELETE' })}
      onClose={() => setDeleting(false)}
    />
  );

  return (
    <Dialog
      icon="chatbox-ellipses-outline"
      title={t(id ? 'savedReplies.edit' : 'savedReplies.add')}
      confirmLabel={t('common.save')}
      busy={busy}
      onConfirm={handleSubmit((data) => change({ method: id ? 'PATCH' : 'POST', data }))}
      onClose={guard.close}
      dialog={deleteQuestion || guard.question}
    >
      {error && <Notice tone="danger" text={error} />}
      {!online && (
        <Notice tone="offline" icon="cloud-offline-outline" text={t('savedReplies.offline')} />
      )}
      <FormTextField required control={control} name="title" label={t('savedReplies.titleField')} />
      <FormTextField
        required
        multiline
        control={control}
        name="body"
        label={t('savedReplies.bodyField')}
        hint={t('savedReplies.bodyHint', { placeholder: CUSTOMER_NAME_PLACEHOLDER })}
      />
      {id && (
        <Button
          compact
          danger
          variant="plain"
          icon="trash-outline"
          label={t('savedReplies.delete')}
          disabled={busy}
          onPress={() => setDeleting(true)}
        />
      )}
    </Dialog>
  );
}
