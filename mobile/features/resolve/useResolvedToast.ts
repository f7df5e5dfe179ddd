import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import { useAttempt } from '@/hooks/useAttempt';
import { undoResolve, type FormerStatus } from './resolveTickets';

/** Says that tickets were resolved, and offers to put them back as they were. */
export function useResolvedToast(): (tickets: FormerStatus[], onUndone?: () => void) => void {
  const { t } = useTranslation();
  const attempt = useAttempt();
  return (tickets, onUndone) => {
    async function undo(): Promise<void> {
      if (await attempt(undoResolve(tickets))) onUndone?.();
    }
    showToast({
      kind: 'success',
      text: t('resolve.done', { count: tickets.length }),
      action: { label: t('common.undo'), onPress: undo },
    });
  };
}
