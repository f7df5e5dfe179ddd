import { zodResolver } from '@hookform/resolvers/zod';
import { listEntryInputSchema, type ListEntry, type ListKind } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useRequest } from '@/hooks/useRequest';
import { addEntry, renameEntry } from './listRequests';

interface Props {
  kind: ListKind;
  /** The entry to rename. Without one, the sheet adds an entry. */
  entry?: ListEntry;
  onClose: () => void;
}

export function EntrySheet({ kind, entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(listEntryInputSchema),
    defaultValues: { name: entry?.name ?? '' },
  });
  const { control, handleSubmit, formState, setFocus } = form;
  const { send, busy, error } = useRequest(form);
  const save = handleSubmit(async ({ name }) => {
    if (await send(entry ? renameEntry(kind, entry.id, name) : addEntry(kind, name))) onClose();
  });

  return (
    <Sheet
      padded
      title={t(`lists.${kind}.${entry ? 'rename' : 'add'}`)}
      dirty={formState.isDirty}
      onOpened={() => setFocus('name')}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        required
        label={t('lists.name')}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      {error && <Notice tone="danger" text={error} />}
      <Button label={t(entry ? 'common.save' : 'lists.add')} busy={busy} onPress={save} />
    </Sheet>
  );
}
