import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { selectUsers } from '@/features/directory/selectors';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppSelector } from '@/store/hooks';
import { radius, space, themedStyles } from '@/theme';
import { selectWorkload } from '../data/listSelectors';
import type { ListViewProps } from './listView';

const PEOPLE_IN_VIEW = 4;

interface PersonProps {
  id: string;
  name: string;
  open: number;
  overdue: number;
  chosen: boolean;
  onChoose: (id?: string) => void;
}

const Person = memo(function Person({
  id,
  name,
  open,
  overdue,
  chosen,
  onChoose,
}: PersonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openText = t('tickets.load.open', { count: open });
  const overdueText = t('tickets.load.overdue', { count: overdue });
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={[name, openText, overdueText].join(', ')}
      onPress={() => onChoose(chosen ? undefined : id)}
      style={[styles.person, chosen && styles.chosen]}
    >
      <Avatar name={name} size={30} />
      <View>
        <Text variant="caption" strong numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <View style={styles.counts}>
          <Text variant="caption" color="textMuted">
            {openText}
          </Text>
          {overdue > 0 && (
            <Text variant="caption" color="danger">
              {overdueText}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
});

/** Everyone who holds open tickets. A tap narrows the list to them, and a second one undoes it. */
export function PeopleStrip({ view, onChange }: ListViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const workload = useAppSelector(selectWorkload);
  const people = useAppSelector(selectUsers).flatMap(({ id, name }) => {
    const load = workload.find(({ assigneeId }) => assigneeId === id);
    return load ? { ...load, id, name } : [];
  });
  const choose = useCallback(
    (assigneeId?: string) => onChange({ ...view, assigneeId }),
    [view, onChange],
  );
  if (people.length === 0) return null;
  if (view.filter === 'overdue') people.sort((a, b) => b.overdue - a.overdue);

  return (
    <FlatList
      horizontal
      role="group"
      aria-label={t('ticketList.people')}
      // A mouse can't swipe, so it needs the bar.
      showsHorizontalScrollIndicator={isWide}
      contentContainerStyle={styles.strip}
      data={people}
      initialNumToRender={PEOPLE_IN_VIEW}
      maxToRenderPerBatch={PEOPLE_IN_VIEW}
      windowSize={3}
      renderItem={({ item }) => (
        <Person {...item} chosen={item.id === view.assigneeId} onChoose={choose} />
      )}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { paddingStart: space.lg, paddingEnd: space.sm, paddingVertical: space.xs },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginEnd: space.sm,
    paddingStart: space.sm,
    paddingEnd: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  name: { maxWidth: 150 },
  counts: { flexDirection: 'row', gap: space.sm },
}));
