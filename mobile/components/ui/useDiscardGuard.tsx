import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { useAskBeforeUnload } from './useAskBeforeUnload';

interface Guard {
  close: () => void;
  /** Pass this as the `dialog` of the sheet or dialog that it guards. */
  question: ReactNode;
}

/** Asks before a form with unsaved input closes. */
export function useDiscardGuard(dirty: boolean, onClose: () => void): Guard {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  useAskBeforeUnload(dirty);
  return {
    close: dirty ? () => setAsking(true) : onClose,
    question: asking && (
      <Dialog
        danger
        icon="trash-outline"
        title={t('common.unsaved.title')}
        message={t('common.unsaved.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.unsaved.keep')}
        onConfirm={onClose}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
