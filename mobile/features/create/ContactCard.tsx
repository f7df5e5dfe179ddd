import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { NAME_INPUT, PHONE_INPUT } from '@/components/ui/TextField';
import { grid } from './grid';
import type { FormCardProps } from './ticketForm';

export function ContactCard({ form, anchor }: FormCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('create.customer')} icon="person-outline">
      <View style={grid.rows}>
        <View ref={anchor('name')} style={grid.wide}>
          <FormTextField
            control={form.control}
            name="name"
            label={t('create.name')}
            {...NAME_INPUT}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('phone')}
          />
        </View>
        <View ref={anchor('phone')} style={grid.wide}>
          <FormTextField
            control={form.control}
            name="phone"
            label={t('create.phone')}
            {...PHONE_INPUT}
          />
        </View>
      </View>
    </Card>
  );
}
