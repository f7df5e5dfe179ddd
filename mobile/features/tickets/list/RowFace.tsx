import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space, themedStyles } from '@/theme';
import { PriorityBadge } from '../parts/PriorityBadge';
import { StatusBadge } from '../parts/StatusBadge';
import { syncText, type RowFacts } from './rowFacts';
import { TAKE_WIDTH } from './TakeButton';

const AVATAR = 24;

interface Props {
  facts: RowFacts;
  checked: boolean | undefined;
  /** Leaves room for the Take button, which lies over the row. */
  offersTake: boolean;
}

export function RowFace({ facts, checked, offersTake }: Props): ReactNode {
  const styles = useStyles();
  const { sync, overdue } = facts;
  return (
    <>
      <View style={[styles.line, styles.wraps]}>
        {checked !== undefined && (
          <Icon
            name={checked ? 'checkmark-circle' : 'ellipse-outline'}
            color={checked ? 'primary' : 'border'}
          />
        )}
        {facts.unseen && checked === undefined && <View style={styles.unseen} />}
        <Text variant="small" strong color="brand">
          {facts.number}
        </Text>
        {sync ? (
          <Text variant="caption" strong color={sync === 'failed' ? 'danger' : 'warning'}>
            {syncText(sync)}
          </Text>
        ) : (
          <Text variant="caption" color="textMuted">
            {facts.updated}
          </Text>
        )}
        <View style={styles.badges}>
          <PriorityBadge priority={facts.priority} />
          <StatusBadge status={facts.status} />
        </View>
      </View>
      <Text strong numberOfLines={1}>
        {facts.subject}
      </Text>
      <View style={[styles.line, styles.last, offersTake && styles.besideTake]}>
        <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.customer}>
          {facts.customer}
        </Text>
        {facts.timeLeft && (
          <Text
            variant="caption"
            strong={overdue}
            color={overdue ? 'danger' : 'textMuted'}
            style={styles.timeLeft}
          >
            {facts.timeLeft}
          </Text>
        )}
        {facts.assignee && <Avatar name={facts.assignee} size={AVATAR} />}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wraps: { flexWrap: 'wrap', columnGap: 6 },
  unseen: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.primary },
  badges: { flexDirection: 'row', gap: space.xs, marginStart: 'auto' },
  last: { minHeight: AVATAR },
  besideTake: { paddingEnd: TAKE_WIDTH + space.sm },
  customer: { flex: 1 },
  timeLeft: { maxWidth: '60%' },
}));
