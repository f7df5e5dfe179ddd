import type { Ticket } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { LeftoverDrafts } from '@/features/composer/LeftoverDrafts';
import { selectListEntry } from '@/features/directory/selectors';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';

/** Takes the composer's place on a ticket that the user has sent to a group they aren't in. */
export function SentAwayNotice({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const group = useAppSelector((state) => selectListEntry(state, 'groups', ticket.groupId)?.name);
  return (
    <>
      <LeftoverDrafts ticketId={ticket.id} />
      <Notice
        icon="eye-off-outline"
        text={t('ticketDetail.sentAway.text', { group: group ?? t('tickets.unknown') })}
        detail={t('ticketDetail.sentAway.hint')}
        style={styles.notice}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: space.md } });
