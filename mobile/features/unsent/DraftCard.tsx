import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { parseDraftKey } from '@/features/drafts/draft';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { discardDraft } from '@/features/drafts/editDraft';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import { selectTicket } from '@/features/tickets/data/ticketSelectors';
import { openTicket } from '@/navigation/openTicket';
import { useAppSelector } from '@/store/hooks';
import { draftText } from './actionText';
import { ButtonRow } from './ButtonRow';
import { CopyButton } from './CopyButton';
import { DiscardButton } from './DiscardButton';
import { ticketLabel } from './ticketLabel';
import { selectStranding } from './unsentSelectors';
import { WorkCard } from './WorkCard';

export function DraftCard({ draftKey }: { draftKey: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, ownerId } = parseDraftKey(draftKey);
  const { values, photos } = useAppSelector((state) => selectDraft(state, draftKey));
  const ticket = useAppSelector((state) => (ownerId ? selectTicket(state, ownerId) : undefined));
  const stranding = useAppSelector((state) => selectStranding(state, draftKey));
  const text = draftText(values);
  const canResume = kind === 'create' || stranding === 'gone' || (ticket && !stranding);

  function resume(): void {
    if (ownerId) openTicket(ownerId);
    else navigation.navigate('Tabs', { screen: 'Create' }, { pop: true });
  }

  return (
    <WorkCard
      icon={kind === 'note' ? 'lock-closed-outline' : 'create-outline'}
      title={t(`unsent.draft.${kind}`)}
      ticket={ticket ? ticketLabel(ticket) : (values.about ?? undefined)}
      text={text}
      onOpen={canResume ? resume : undefined}
    >
      <PhotoStrip photos={photos} />
      {stranding && (
        <Notice
          tone="warning"
          text={t(`unsent.stranded.${stranding}`)}
          detail={photos.length > 0 ? t('unsent.savePhotos', { count: photos.length }) : undefined}
        />
      )}
      <ButtonRow>
        <CopyButton text={text} />
        <DiscardButton discard={discardDraft(draftKey)} />
      </ButtonRow>
    </WorkCard>
  );
}
