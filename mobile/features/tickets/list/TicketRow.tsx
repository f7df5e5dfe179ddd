import { memo, useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { SwipeRight } from '@/components/gestures/SwipeRight';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';
import { RowFace } from './RowFace';
import { spokenRow, useRowFacts } from './rowFacts';
import { TakeButton } from './TakeButton';

interface RowHandlers {
  onOpen: (id: string) => void;
  onToggle: (id: string) => void;
  onTake: (id: string) => void;
}

interface Props extends RowHandlers {
  id: string;
  /** Undefined while the user isn't selecting. */
  checked: boolean | undefined;
  /** It is open in the pane beside the list. */
  current: boolean;
}

/** It selects its own ticket, so a change to one ticket renders one row. */
export const TicketRow = memo(function TicketRow({
  id,
  checked,
  current,
  onOpen,
  onToggle,
  onTake,
}: Props): ReactNode {
  const styles = useStyles();
  const facts = useRowFacts(id);
  const selecting = checked !== undefined;
  const offersTake = Boolean(facts?.takeable) && !selecting;
  const take = useCallback(() => onTake(id), [onTake, id]);
  if (!facts) return null;

  function press(): void {
    if (selecting) onToggle(id);
    else onOpen(id);
  }

  return (
    <View style={styles.row}>
      {offersTake && (
        <View aria-hidden style={styles.underlay}>
          <Icon name="person-add-outline" color="onPrimary" />
          <Text variant="small" strong color="onPrimary">
            {t('tickets.take.label')}
          </Text>
        </View>
      )}
      <SwipeRight enabled={offersTake} onSwiped={take}>
        <View style={[styles.card, (checked ?? current) && styles.marked]}>
          <Touchable
            role={selecting ? 'checkbox' : 'button'}
            aria-label={spokenRow(facts)}
            aria-checked={checked}
            accessibilityActions={[
              ...(offersTake ? [{ name: 'take', label: t('tickets.take.label') }] : []),
              { name: 'select', label: t('ticketList.row.select') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'take' ? take() : onToggle(id)
            }
            onPress={press}
            onLongPress={() => onToggle(id)}
            style={styles.face}
          >
            <RowFace facts={facts} checked={checked} offersTake={offersTake} />
          </Touchable>
          {offersTake && <TakeButton number={facts.number} onPress={take} />}
        </View>
      </SwipeRight>
    </View>
  );
});

const useStyles = themedStyles(({ colors, shadows }) => ({
  row: { marginHorizontal: space.lg, marginVertical: 5 },
  underlay: {
    position: 'absolute',
    inset: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  card: { borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadows.card },
  marked: { boxShadow: `0 0 0 2px ${colors.primary}` },
  face: {
    gap: space.xxs,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
}));
