import { zodResolver } from '@hookform/resolvers/zod';
import { setupSchema } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { setUpHelpdesk, signOut } from '@/features/session/signIn';
import { TimeZoneField } from '@/features/signIn/TimeZoneField';
import { Welcome } from '@/features/signIn/Welcome';
import { useRequest } from '@/hooks/useRequest';
import { phoneTimeZone } from '@/i18n/time';
import { useAppDispatch } from '@/store/hooks';

export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { send, busy, error } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: { name: '', timeZone: phoneTimeZone() },
  });
  const { field, fieldState } = useController({ control, name: 'timeZone' });

  return (
    <Welcome title={t('signIn.setup.title')} intro={t('signIn.setup.intro')}>
      <FormTextField
        control={control}
        name="name"
        required
        label={t('signIn.setup.name')}
        placeholder={t('signIn.setup.nameExample')}
        autoCapitalize="words"
      />
      <TimeZoneField
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {error && <Notice tone="danger" text={error} />}
      <Button
        label={t('signIn.setup.submit')}
        busy={busy}
        onPress={handleSubmit((setup) => send(setUpHelpdesk(setup)))}
      />
      <Button
        variant="plain"
        compact
        label={t('signIn.changeEmail')}
        onPress={() => dispatch(signOut())}
      />
    </Welcome>
  );
}
