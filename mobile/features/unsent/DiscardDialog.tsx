import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { useAttempt } from '@/hooks/useAttempt';
import type { AsyncThunk } from '@/store/types';

export interface Discarding {
  discard: AsyncThunk;
  title?: string;
  /** What else is lost. */
  warning?: string;
}

export function DiscardDialog({
  discard,
  title,
  warning,
  onClose,
}: Discarding & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  return (
    <Dialog
      danger
      icon="trash-outline"
      title={title ?? t('unsent.discard.title')}
      message={[t('unsent.discard.message'), warning].filter(Boolean).join('\n')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('unsent.discard.keep')}
      onConfirm={() => {
        onClose();
        void attempt(discard);
      }}
      onClose={onClose}
    />
  );
}
