import type { Ticket } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { commentDraftKey } from '@/features/drafts/draft';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { CommentEditor } from './CommentEditor';
import { LeftoverDrafts } from './LeftoverDrafts';

interface Props {
  ticket: Ticket;
}

function OpenComposer({ ticket }: Props): ReactNode {
  const hasNote = useAppSelector((state) => commentDraftKey(ticket.id, true) in state.drafts);
  const [isPrivate, setIsPrivate] = useState(hasNote);
  return <CommentEditor ticket={ticket} isPrivate={isPrivate} onModeChange={setIsPrivate} />;
}

export function Composer({ ticket }: Props): ReactNode {
  const { t } = useTranslation();
  if (ticket.status !== 'closed') return <OpenComposer key={ticket.id} ticket={ticket} />;
  return (
    <>
      <LeftoverDrafts ticketId={ticket.id} />
      <View style={styles.closed}>
        <Icon name="lock-closed-outline" size={16} />
        <Text variant="small" color="textMuted" style={styles.words}>
          {t('composer.closed')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  closed: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  words: { flexShrink: 1 },
});
