import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LENGTH, verificationSchema } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { requestCode, verifyCode } from '@/features/session/signIn';
import { useRequest } from '@/hooks/useRequest';
import { CodeInput } from './CodeInput';
import { Welcome } from './Welcome';

interface Props {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { send, busy, error } = useRequest();
  const [resending, setResending] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(verificationSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const submit = handleSubmit((verification) => send(verifyCode(verification)));

  function enter(code: string): void {
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) void submit();
  }

  async function resend(): Promise<void> {
    setResending(true);
    if (await send(requestCode(email))) {
      reset();
      showToast({ kind: 'success', text: t('signIn.resent') });
    }
    setResending(false);
  }

  return (
    <Welcome title={t('signIn.codeTitle')} intro={t('signIn.codeIntro', { email })}>
      <CodeInput value={field.value} error={fieldState.error?.message ?? error} onChange={enter} />
      <Button label={t('signIn.title')} busy={busy && !resending} onPress={submit} />
      <View>
        <Button
          variant="plain"
          compact
          label={t('signIn.resend')}
          busy={resending}
          onPress={resend}
        />
        <Button variant="plain" compact label={t('signIn.changeEmail')} onPress={onBack} />
      </View>
    </Welcome>
  );
}
