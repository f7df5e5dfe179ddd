import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { selectOnline } from '@/features/connection/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { selectFilterCounts } from '../data/listSelectors';
import type { TicketList } from '../data/useTicketList';
import { appliedNarrowings, withFilter, withoutNarrowing, type ListViewProps } from './listView';

interface Props extends ListViewProps {
  list: TicketList;
  searching: boolean;
}

export function EmptyList({ list, searching, view, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useAppSelector(selectOnline);
  const unassigned = useAppSelector((state) => selectFilterCounts(state).unassigned);
  const onChip = useAppSelector((state) =>
    view.filter === 'resolved' ? 0 : selectFilterCounts(state)[view.filter],
  );

  function nextStep(): Pick<ComponentProps<typeof EmptyState>, 'hint' | 'action'> {
    if (searching) return { hint: t(`ticketList.emptyHint.${online ? 'search' : 'offline'}`) };
    if (appliedNarrowings(view).length > 0) {
      const onPress = (): void => onChange(withoutNarrowing(view));
      return {
        hint:
          onChip > 0
            ? t('ticketList.emptyHint.hidden', { count: onChip })
            : t('ticketList.emptyHint.narrowed'),
        action: { label: t('ticketList.view.clear'), onPress },
      };
    }
    if (view.filter !== 'my_open') return {};
    if (unassigned > 0) {
      const onPress = (): void => onChange(withFilter(view, 'unassigned'));
      return { action: { label: t('ticketList.seeUnassigned', { count: unassigned }), onPress } };
    }
    const onPress = (): void => navigation.navigate('Tabs', { screen: 'Create' });
    return { action: { label: t('ticketList.create'), onPress } };
  }

  if (list.loading) return <Spinner fill />;
  if (list.failed) {
    const action = { label: t('common.tryAgain'), onPress: list.refresh };
    return <EmptyState icon="alert-circle-outline" text={t('ticketList.failed')} action={action} />;
  }
  return (
    <EmptyState
      icon={searching ? 'search-outline' : 'file-tray-outline'}
      text={t('ticketList.empty')}
      {...nextStep()}
    />
  );
}
