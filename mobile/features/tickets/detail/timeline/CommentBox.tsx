import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { selectNow } from '@/features/connection/connectionSlice';
import { selectUser } from '@/features/directory/selectors';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/time';
import { useAppSelector } from '@/store/hooks';
import { radius, space, themedStyles } from '@/theme';
import type { Photo } from '../../data/timelineSelectors';
import { LongText } from '../LongText';
import { Mark } from './Mark';

interface Props {
  kind: 'description' | 'reply' | 'note';
  authorId: string;
  createdAt: string;
  writtenAt?: string | null;
  body: string;
  photos: readonly Photo[];
  /** Where it stands, below the text. */
  children?: ReactNode;
}

export function CommentBox({
  kind,
  authorId,
  createdAt,
  writtenAt,
  body,
  photos,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const now = useAppSelector(selectNow);
  const author = useAppSelector((state) => selectUser(state, authorId)?.name);
  return (
    <View role="article" style={[styles.box, kind === 'note' && styles.shaded]}>
      <View style={styles.head}>
        <Avatar name={author} size={32} />
        <View style={styles.byline}>
          <Text variant="small" strong numberOfLines={1}>
            {author ?? t('tickets.unknown')}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(createdAt, now)}
          </Text>
        </View>
        {kind === 'description' && (
          <Text variant="caption" color="textMuted">
            {t('ticketDetail.timeline.description')}
          </Text>
        )}
        {kind === 'note' && (
          <Mark
            strong
            icon="lock-closed-outline"
            color="warning"
            text={t('ticketDetail.timeline.privateNote')}
          />
        )}
      </View>
      <LongText text={body} />
      <PhotoStrip photos={photos} />
      {writtenAt && (
        <Mark
          icon="time-outline"
          text={t('ticketDetail.timeline.written', { time: formatDateTime(writtenAt, now) })}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, pairs }) => ({
  box: {
    gap: space.sm,
    marginVertical: 5,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  shaded: { backgroundColor: pairs.note.fill },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  byline: { flex: 1, minWidth: '40%' },
}));
