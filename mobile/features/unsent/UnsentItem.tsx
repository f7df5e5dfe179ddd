import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { discardUnreadable } from '@/features/queue/manageQueue';
import { space } from '@/theme';
import { ActionCard } from './ActionCard';
import { ButtonRow } from './ButtonRow';
import { CopyButton } from './CopyButton';
import { DiscardButton } from './DiscardButton';
import { DraftCard } from './DraftCard';
import type { UnsentRow } from './useUnsentRows';
import { WorkCard } from './WorkCard';

export function UnsentItem({ row }: { row: UnsentRow }): ReactNode {
  const { t } = useTranslation();
  switch (row.type) {
    case 'heading':
      return (
        <Text role="heading" aria-level={2} variant="heading" color="brand" style={styles.heading}>
          {t(`unsent.section.${row.key}`)}
        </Text>
      );
    case 'action':
      return <ActionCard action={row.action} />;
    case 'draft':
      return <DraftCard draftKey={row.key} />;
    case 'unreadable':
      return (
        <WorkCard icon="help-outline" title={t('unsent.unreadable.title')} text={row.text}>
          <Notice tone="warning" text={t('unsent.unreadable.reason')} />
          <ButtonRow>
            <CopyButton text={row.text} />
            <DiscardButton discard={discardUnreadable(row.key)} />
          </ButtonRow>
        </WorkCard>
      );
  }
}

const styles = StyleSheet.create({ heading: { marginTop: space.lg } });
