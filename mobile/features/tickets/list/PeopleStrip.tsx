import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { selectUsers } from '@/features/directory/selectors';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppSelector } from '@/store/hooks';
import { radius, space, themedStyles } from '@/theme';
import { selectWorkload } from '../data/ticketSelectors';
import type { ListViewProps } from './listView';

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
  if (people.length === 0) return null;
  if (view.filter === 'overdue') people.sort((a, b) => b.overdue - a.overdue);

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('ticketList.people')}
      // A mouse can't swipe, so it needs the bar.
      showsHorizontalScrollIndicator={isWide}
      contentContainerStyle={styles.strip}
    >
      {people.map(({ id, name, open, overdue }) => {
        const chosen = id === view.assigneeId;
        const openText = t('tickets.load.open', { count: open });
        const overdueText = t('tickets.load.overdue', { count: overdue });
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={chosen}
            aria-label={[name, openText, overdueText].join(', ')}
            onPress={() => onChange({ ...view, assigneeId: chosen ? undefined : id })}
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
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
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
