import {
  canChangeSavedReply,
  fillSavedReply,
  foldText,
  holdsEveryWord,
  type Customer,
  type SavedReply,
} from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { selectDirectory, selectMe } from '@/features/directory/selectors';
import { useAppSelector } from '@/store/hooks';
import { space, themedStyles } from '@/theme';
import { SavedReplyDialog, type EditedReply } from './SavedReplyDialog';

const SEARCH_FROM = 7;

interface Props {
  customer: Customer;
  typed: string;
  onInsert: (reply: SavedReply) => void;
  onClose: () => void;
}

export function SavedRepliesSheet({ customer, typed, onInsert, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useAppSelector(selectMe);
  const replies = useAppSelector((state) => selectDirectory(state).savedReplies);
  const [searchable] = useState(replies.length >= SEARCH_FROM);
  const [search, setSearch] = useState('');
  const [edited, setEdited] = useState<EditedReply>();

  const words = foldText(search).split(' ');
  const matches = replies
    .filter(({ title, body }) => holdsEveryWord(foldText(`${title} ${body}`), words))
    .sort((a, b) => a.title.localeCompare(b.title));

  return (
    <Sheet
      title={t('savedReplies.title')}
      onClose={onClose}
      dialog={edited && <SavedReplyDialog reply={edited} onClose={() => setEdited(undefined)} />}
      pinned={
        searchable && (
          <SearchBox label={t('savedReplies.search')} value={search} onChangeText={setSearch} />
        )
      }
    >
      <ListRow
        icon="add-circle-outline"
        label={t(typed ? 'savedReplies.addTyped' : 'savedReplies.add')}
        onPress={() => setEdited({ title: '', body: typed })}
      />
      {matches.map((reply) => (
        <View key={reply.id} style={styles.row}>
          <View style={styles.reply}>
            <ListRow
              aria-label={t('savedReplies.insertNamed', { title: reply.title })}
              label={reply.title}
              detail={fillSavedReply(reply.body, customer).replace(/\s+/g, ' ')}
              onPress={() => onInsert(reply)}
            />
          </View>
          {canChangeSavedReply(me, reply) && (
            <IconButton
              icon="create-outline"
              label={t('savedReplies.editNamed', { title: reply.title })}
              onPress={() => setEdited(reply)}
            />
          )}
        </View>
      ))}
      {matches.length === 0 && (
        <EmptyState
          icon="chatbox-ellipses-outline"
          text={t(search ? 'common.noMatches' : 'savedReplies.empty')}
          hint={search ? undefined : t('savedReplies.emptyHint')}
        />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  reply: { flex: 1 },
}));
