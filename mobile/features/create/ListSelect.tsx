import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectField } from '@/components/ui/SelectField';
import { selectListEntries } from '@/features/directory/selectors';
import { LIST_OF } from '@/features/tickets/parts/fieldText';
import { useAppSelector } from '@/store/hooks';
import { useNarrowField } from './grid';
import type { FormCardProps } from './ticketForm';

interface Props extends FormCardProps {
  name: 'typeId' | 'categoryId' | 'groupId';
}

export function ListSelect({ form: { control }, anchor, name }: Props): ReactNode {
  const { t } = useTranslation();
  const narrow = useNarrowField();
  const { field, fieldState } = useController({ control, name });
  const value = field.value ?? null;
  const entries = useAppSelector((state) => selectListEntries(state, LIST_OF[name]));
  const options = [
    { value: null, label: t('common.none') },
    ...entries.map((entry) => ({ value: entry.id, label: entry.name })),
  ];
  // A draft may name an entry that was deleted since. Were it not listed, None couldn't be picked.
  if (value && !entries.some(({ id }) => id === value)) {
    options.push({ value, label: t('create.deletedEntry') });
  }

  return (
    <View ref={anchor(name)} style={narrow}>
      <SelectField
        label={t(`tickets.field.${name}`)}
        options={options}
        value={value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </View>
  );
}
