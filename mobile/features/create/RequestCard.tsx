import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { CustomerEmailField } from './CustomerEmailField';
import type { FormCardProps } from './ticketForm';

/** The required fields, followed by the photos that are passed as `children`. */
export function RequestCard({
  form,
  anchor,
  children,
}: FormCardProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('create.request')} icon="document-text-outline">
      <View ref={anchor('email')}>
        <CustomerEmailField form={form} />
      </View>
      <View ref={anchor('subject')}>
        <FormTextField
          required
          control={form.control}
          name="subject"
          label={t('create.subject')}
          placeholder={t('create.subjectPlaceholder')}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
      </View>
      <View ref={anchor('description')}>
        <FormTextField
          required
          multiline
          control={form.control}
          name="description"
          label={t('create.description')}
          placeholder={t('create.descriptionPlaceholder')}
        />
      </View>
      {children}
    </Card>
  );
}
