import type { Ticket } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardState } from '@/components/layout/keyboard';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { DraftPhotoTray } from '@/features/photos/DraftPhotoTray';
import { PHOTO_SOURCES } from '@/features/photos/photoSources';
import { SavedRepliesButton } from '@/features/savedReplies/SavedRepliesButton';
import { space, themedStyles } from '@/theme';
import { Audience } from './Audience';
import { ColleagueNotice } from './ColleagueNotice';
import { CommentInput } from './CommentInput';
import { FollowUpButtons } from './FollowUpButtons';
import { ModeToggle } from './ModeToggle';
import { useCommentDraft } from './useCommentDraft';

// Shares of the height between the status bar and the keyboard.
const MOST_FOR_EDITOR = 0.72;
const MOST_FOR_TEXT = 0.2;

interface Props {
  ticket: Ticket;
  isPrivate: boolean;
  onModeChange: (isPrivate: boolean) => void;
}

/** When room runs out, photos and notices scroll, so that the text and Send stay in view. */
export function CommentEditor({ ticket, isPrivate, onModeChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const room = useWindowDimensions().height - useSafeAreaInsets().top - keyboard;
  const { text, setText, attachments, error, send } = useCommentDraft(ticket, isPrivate);
  const mode = isPrivate ? 'note' : 'reply';
  const writing = text !== '' || attachments.photos.length > 0;
  const canSend = writing && !attachments.preparing;
  const staysResolved = isPrivate && ticket.status === 'resolved';

  return (
    <View style={[styles.editor, isPrivate && styles.note, { maxHeight: room * MOST_FOR_EDITOR }]}>
      <View style={styles.toolbar}>
        <ModeToggle ticketId={ticket.id} isPrivate={isPrivate} onChange={onModeChange} />
        <View style={styles.tools}>
          <SavedRepliesButton customer={ticket.customer} text={text} onChangeText={setText} />
          {PHOTO_SOURCES.map(({ source, icon }) => (
            <IconButton
              key={source}
              icon={icon}
              label={t(`photos.${source}`)}
              onPress={() => attachments.pick(source)}
            />
          ))}
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.extras}
        contentContainerStyle={styles.extrasContent}
      >
        <Audience ticket={ticket} isPrivate={isPrivate} />
        {writing && <ColleagueNotice ticketId={ticket.id} />}
        <DraftPhotoTray {...attachments} />
      </ScrollView>
      <View style={styles.entry}>
        <CommentInput
          aria-label={t(`composer.${mode}.field`)}
          placeholder={t(`composer.${mode}.placeholder`)}
          value={text}
          onChangeText={setText}
          onSendKeys={() => canSend && send()}
          error={error}
          maxHeight={room * MOST_FOR_TEXT}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t(`composer.${mode}.send`)}
          disabled={!canSend}
          onPress={send}
          style={isPrivate && styles.sendNote}
        />
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {error}
        </Text>
      ) : null}
      {writing && !staysResolved && (
        <FollowUpButtons disabled={attachments.preparing} onPress={send} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, pairs }) => ({
  editor: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
  note: { backgroundColor: pairs.note.fill },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  tools: { flexDirection: 'row' },
  extras: { flexGrow: 0 },
  extrasContent: { gap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, marginTop: 6 },
  sendNote: { backgroundColor: colors.warning },
  error: { marginTop: space.xs },
}));
