import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { selectDirectory } from '@/features/directory/selectors';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { fieldText } from '../parts/fieldText';
import { appliedNarrowings, type ListViewProps } from './listView';

/** Narrowing is remembered, so it stays in sight: a forgotten one would hide work. */
export function AppliedNarrowings({ view, onChange }: ListViewProps): ReactNode {
  const { t } = useTranslation();
  const directory = useAppSelector(selectDirectory);
  return (
    <View style={styles.chips}>
      {appliedNarrowings(view).map(({ field, value }) => {
        const name = t('ticketList.view.applied', {
          field: t(`tickets.field.${field}`),
          value: fieldText(field, value, directory),
        });
        return (
          <Chip
            key={field}
            label={name}
            aria-label={t('ticketList.view.remove', { name })}
            trailingIcon="close"
            onPress={() => onChange({ ...view, [field]: undefined })}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
});
