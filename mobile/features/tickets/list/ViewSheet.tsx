import { assignableUsers, PRIORITIES, SORTS } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { selectDirectory, selectListEntries, selectUsers } from '@/features/directory/selectors';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { fieldText } from '../parts/fieldText';
import {
  appliedNarrowings,
  narrowingsUnder,
  statusesUnder,
  withoutNarrowing,
  type ListViewProps,
  type Narrowing,
} from './listView';

const idOf = ({ id }: { id: string }): string => id;

export function ViewSheet({
  view,
  onChange,
  onClose,
}: ListViewProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const directory = useAppSelector(selectDirectory);
  const offered: Record<Narrowing, readonly string[]> = {
    status: statusesUnder(view.filter),
    priority: [...PRIORITIES].reverse(),
    groupId: useAppSelector((state) => selectListEntries(state, 'groups')).map(idOf),
    typeId: useAppSelector((state) => selectListEntries(state, 'types')).map(idOf),
    assigneeId: assignableUsers(useAppSelector(selectUsers), null).map(idOf),
  };

  // The current value stays among the options even if it was deleted after being chosen.
  const optionsFor = (field: Narrowing): Choice<string | null>[] =>
    [...new Set([null, ...offered[field], view[field] ?? null])].map((value) => ({
      value,
      label: value ? fieldText(field, value, directory) : t('ticketList.view.any'),
    }));

  return (
    <Sheet padded title={t('ticketList.view.title')} onClose={onClose}>
      <Field label={t('ticketList.view.sort')}>
        <Segmented
          label={t('ticketList.view.sort')}
          options={SORTS.map((sort) => ({ value: sort, label: t(`ticketList.sort.${sort}`) }))}
          value={view.sort}
          onChange={(sort) => onChange({ ...view, sort })}
        />
      </Field>
      <View style={styles.pairs}>
        {narrowingsUnder(view.filter).map((field) => (
          <View key={field} style={styles.half}>
            <SelectField
              label={t(`tickets.field.${field}`)}
              options={optionsFor(field)}
              value={view[field] ?? null}
              onChange={(value) => onChange({ ...view, [field]: value ?? undefined })}
            />
          </View>
        ))}
      </View>
      <View style={styles.pairs}>
        <Button
          variant="outlined"
          label={t('ticketList.view.clear')}
          disabled={appliedNarrowings(view).length === 0}
          onPress={() => onChange(withoutNarrowing(view))}
          style={styles.half}
        />
        <Button label={t('common.done')} onPress={onClose} style={styles.half} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pairs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: '40%' },
});
