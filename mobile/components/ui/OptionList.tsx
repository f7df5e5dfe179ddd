import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChoiceProps } from './Choice';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type Props<Value> = ChoiceProps<Value, Pick<ListRowProps, 'detail' | 'leading' | 'disabled'>>;

/** Divided rows for a sheet, with a tick on the current one. */
export function OptionList<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  if (options.length === 0)
    return <EmptyState icon="search-outline" text={t('common.noMatches')} />;
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({ value: own, ...row }) => (
        <ListRow
          key={own}
          {...row}
          divided
          role="radio"
          aria-checked={own === value}
          onPress={() => onChange(own)}
          trailing={own === value && <Icon name="checkmark" size={22} color="brand" />}
        />
      ))}
    </View>
  );
}
