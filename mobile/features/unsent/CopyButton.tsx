import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { copyText } from './copyText';

/** Absent when there is no text. */
export function CopyButton({ text, main }: { text: string; main?: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!text) return null;
  return (
    <Button
      compact
      variant={main ? 'filled' : 'tinted'}
      label={t('unsent.copy')}
      onPress={() => copyText(text)}
    />
  );
}
