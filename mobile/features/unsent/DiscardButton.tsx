import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DiscardDialog, type Discarding } from './DiscardDialog';

export function DiscardButton(discarding: Discarding): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        danger
        variant="tinted"
        label={t('common.discard')}
        onPress={() => setAsking(true)}
      />
      {asking && <DiscardDialog {...discarding} onClose={() => setAsking(false)} />}
    </>
  );
}
