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
import { ReplacedDetails } from './ReplacedDetails';
import { DETAILS, type TicketForm } from './ticketForm';
import { useCustomerMatches } from './useCustomerMatches';

const MOST_SUGGESTIONS = 4;

export function CustomerEmailField({ form }: { form: TicketForm }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, getValues, setValue, setFocus } = form;
  const typed = useWatch({ control, name: 'email' });
  const matches = useCustomerMatches(typed);
  const address = normaliseEmail(typed);
  const known = matches.find(({ email }) => email === address);
  const pastedName = nameBesideEmail(typed);

  // The server may name the customer after a paste has, and the record comes first.
  const fillInDetails = useEffectEvent(() => {
    const found = { name: known?.name ?? pastedName, phone: known?.phone };
    for (const detail of DETAILS) {
      const shown = getValues(detail);
      const typedByHand = shown && shown !== pastedName;
      if (found[detail] && found[detail] !== shown && !typedByHand) setValue(detail, found[detail]);
    }
  });
  useEffect(() => fillInDetails(), [typed, known?.email]);

  // Left in the form, one customer's details would be saved over the next one's.
  function takeBackDetails(retyped: string): void {
    if (known && normaliseEmail(retyped) !== address) {
      for (const detail of DETAILS) setValue(detail, '');
    } else if (pastedName && getValues('name') === pastedName) {
      setValue('name', '');
    }
  }

  function choose(customer: Customer): void {
    for (const detail of DETAILS) setValue(detail, customer[detail] ?? '');
    setValue('email', customer.email, { shouldValidate: true });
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
        onSubmitEditing={() => setFocus('subject')}
      />
      {known && <ReplacedDetails form={form} customer={known} />}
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
