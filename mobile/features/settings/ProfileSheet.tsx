import { zodResolver } from '@hookform/resolvers/zod';
import { profileChangesSchema, type User } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useRequest } from '@/hooks/useRequest';
import { changeProfile } from './changeProfile';

export function ProfileSheet({ me, onClose }: { me: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { send, busy, error } = useRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileChangesSchema),
    defaultValues: { name: me.name, signature: me.signature ?? '' },
  });
  const save = handleSubmit(async (changes) => {
    if (!(await send(changeProfile(changes)))) return;
    showToast({ kind: 'success', text: t('settings.profile.saved') });
    onClose();
  });

  return (
    <Sheet padded title={t('settings.profile.edit')} dirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        required
        label={t('settings.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="signature"
        multiline
        label={t('settings.profile.signature')}
        hint={t('settings.profile.signatureHint')}
      />
      {error && <Notice tone="danger" text={error} />}
      <Button label={t('common.save')} busy={busy} onPress={save} />
    </Sheet>
  );
}
