import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { space } from '@/theme';
import type { TicketList } from '../data/useTicketList';

/** Below the last row: whether the server's tickets are on their way, or couldn't be had. */
export function ListEnd({ list }: { list: TicketList }): ReactNode {
  const { t } = useTranslation();
  if (!list.failed) return list.loading && <Spinner />;
  const action = { label: t('common.tryAgain'), onPress: list.refresh };
  return (
    <Notice
      tone="warning"
      text={t('ticketList.failedMore')}
      action={action}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg, marginTop: space.sm } });
