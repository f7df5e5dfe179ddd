import { customerLabel, nameBesideEmail, normaliseEmail, type Customer } from '@rovedesk/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { EMAIL_INPUT } from '@/components/ui/TextField';
import { radius, space, themedStyles } from '@/theme';
import { KnownCustomer } from './KnownCustomer';
import type { TicketForm } from './ticketForm';
import { useCustomerMatches } from './useCustomerMatches';

const MOST_SUGGESTIONS = 4;
const DETAILS = ['name', 'phone'] as const;

export function CustomerEmailField({ form }: { form: TicketForm }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, getValues, setValue, setFocus } = form;
  const typed = useWatch({ control, name: 'email' });
  const matches = useCustomerMatches(typed);
  const address = normaliseEmail(typed);
  const known = matches.find(({ email }) => email === address);

  const fillInBlanks = useEffectEvent(() => {
    for (const detail of DETAILS) {
      if (known?.[detail] && !getValues(detail)) setValue(detail, known[detail]);
    }
  });
  useEffect(() => fillInBlanks(), [known?.email]);

  // Left in the form, one customer's details would be saved over the next one's.
  function takeBackDetails(retyped: string): void {
    if (!known || normaliseEmail(retyped) === known.email) return;
    for (const detail of DETAILS) if (getValues(detail) === known[detail]) setValue(detail, '');
  }

  function takePastedName(): void {
    const name = nameBesideEmail(typed);
    if (name && !getValues('name')) setValue('name', name);
  }

  function choose({ email }: Customer): void {
    setValue('email', email, { shouldValidate: true });
    setFocus('subject');
  }

  return (
    <View style={styles.field}>
      <FormTextField
        {...EMAIL_INPUT}
        required
        control={control}
        name="email"
        label={t('create.email')}
        placeholder={t('create.emailPlaceholder')}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={takeBackDetails}
        onBlur={takePastedName}
        onSubmitEditing={() => setFocus('subject')}
      />
      {known && <KnownCustomer customer={known} />}
      {!known && matches.length > 0 && (
        <View role="group" aria-label={t('create.suggestions')} style={styles.suggestions}>
          {matches.slice(0, MOST_SUGGESTIONS).map((customer, index) => (
            <ListRow
              key={customer.email}
              divided={index > 0}
              leading={<Avatar name={customer.name} size={32} />}
              label={customerLabel(customer)}
              detail={[customer.name && customer.email, customer.phone].filter(Boolean).join('\n')}
              onPress={() => choose(customer)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: space.sm },
  suggestions: { borderRadius: radius.control, backgroundColor: colors.muted },
}));
