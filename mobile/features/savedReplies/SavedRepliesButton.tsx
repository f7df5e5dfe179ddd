import { fillSavedReply, type Customer, type SavedReply } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { SavedRepliesSheet } from './SavedRepliesSheet';
import { withNamePlaceholder } from './withNamePlaceholder';

interface Props {
  customer: Customer;
  text: string;
  onChangeText: (text: string) => void;
}

/** Adds a saved reply below what is typed, or saves what is typed for the team. */
export function SavedRepliesButton({ customer, text, onChangeText }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const typed = text.trim();

  function insert({ body }: SavedReply): void {
    onChangeText([typed, fillSavedReply(body, customer)].filter(Boolean).join('\n\n'));
    setOpen(false);
  }

  return (
    <>
      <IconButton
        icon="chatbox-ellipses-outline"
        label={t('savedReplies.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SavedRepliesSheet
          customer={customer}
          typed={withNamePlaceholder(typed, customer.name)}
          onInsert={insert}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
