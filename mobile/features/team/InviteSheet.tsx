import { zodResolver } from '@hookform/resolvers/zod';
import { invitationSchema, nameBesideEmail } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { EMAIL_INPUT, NAME_INPUT } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useRequest } from '@/hooks/useRequest';
import { GroupsField } from './GroupsField';
import { RoleField } from './RoleField';
import { inviteUser } from './teamRequests';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', name: '', role: 'agent', groupIds: [] },
  });
  const { control, handleSubmit, formState } = form;
  const { send, busy, error } = useRequest(form);
  const { field: role } = useController({ control, name: 'role' });
  const groupIds = useController({ control, name: 'groupIds' });
  const invite = handleSubmit(async (invitation) => {
    if (!(await send(inviteUser(invitation)))) return;
    showToast({ kind: 'success', text: t('team.invited', { email: invitation.email }) });
    onClose();
  });

  // Not on blur: on a phone, a tap on the button leaves the field focused.
  function takePastedName(typed: string): void {
    const name = nameBesideEmail(typed);
    if (name && !form.getValues('name')) form.setValue('name', name);
  }

  return (
    <Sheet padded title={t('team.invite')} dirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="email"
        required
        label={t('team.email')}
        {...EMAIL_INPUT}
        autoComplete="off"
        onChangeText={takePastedName}
      />
      <FormTextField control={control} name="name" label={t('team.name')} {...NAME_INPUT} />
      <RoleField value={role.value} onChange={role.onChange} />
      <GroupsField
        value={groupIds.field.value ?? []}
        error={groupIds.fieldState.error?.message}
        onChange={groupIds.field.onChange}
      />
      {error && <Notice tone="danger" text={error} />}
      <Button label={t('team.sendInvitation')} busy={busy} onPress={invite} />
    </Sheet>
  );
}
