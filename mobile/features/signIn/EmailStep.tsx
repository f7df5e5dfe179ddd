import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { EMAIL_INPUT } from '@/components/ui/TextField';
import { requestCode } from '@/features/session/signIn';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { Welcome } from './Welcome';

interface Props {
  onSent: (email: string) => void;
}

export function EmailStep({ onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const signOutReason = useAppSelector((state) => state.session.signOutReason);
  // Only the web app has an origin of its own to call.
  const hasServer = useServices().apiUrl !== '' || Platform.OS === 'web';
  const { send, busy, error } = useRequest();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(async ({ email }) => {
    if (await send(requestCode(email))) onSent(email);
  });
  const whyHere = formState.isSubmitted ? null : signOutReason;
  const problem = error ?? (whyHere === 'disabled' && t('signIn.disabled'));

  return (
    <Welcome title={t('signIn.title')} intro={t('signIn.intro')}>
      {whyHere === 'alreadySetUp' && <Notice text={t('signIn.alreadySetUp')} />}
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        {...EMAIL_INPUT}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      {problem && <Notice tone="danger" text={problem} />}
      {hasServer ? (
        <Button label={t('signIn.sendCode')} busy={busy} onPress={submit} />
      ) : (
        <Notice tone="danger" text={t('signIn.noServer')} />
      )}
    </Welcome>
  );
}
