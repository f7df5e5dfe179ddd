import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { selectListEntries } from '@/features/directory/selectors';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';

interface Props {
  value: string[];
  error?: string;
  onChange: (groupIds: string[]) => void;
}

export function GroupsField({ value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const groups = useAppSelector((state) => selectListEntries(state, 'groups'));
  // A group that was deleted meanwhile has no chip by which to take it out.
  const chosen = value.filter((id) => groups.some((group) => group.id === id));
  return (
    <Field
      label={t('team.groups')}
      error={error}
      hint={groups.length === 0 ? t('team.noGroups') : undefined}
    >
      <View role="group" aria-label={t('team.groups')} style={styles.chips}>
        {groups.map(({ id, name }) => {
          const member = chosen.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              icon={member ? 'checkmark' : 'add'}
              selected={member}
              onPress={() =>
                onChange(member ? chosen.filter((each) => each !== id) : [...chosen, id])
              }
            />
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
