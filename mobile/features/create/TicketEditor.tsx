import { zodResolver } from '@hookform/resolvers/zod';
import type { NewTicket } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { BandProps } from '@/components/layout/Band';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useFormDraft } from '@/features/drafts/useFormDraft';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import { useDraftPhotos } from '@/features/photos/useDraftPhotos';
import { useAttempt } from '@/hooks/useAttempt';
import type { AsyncThunk } from '@/store/types';
import { space } from '@/theme';
import { ContactCard } from './ContactCard';
import { PhotosField } from './PhotosField';
import type { Refused } from './refusedTicket';
import { RequestCard } from './RequestCard';
import { RoutingCard } from './RoutingCard';
import { ticketFormSchema, type TicketValues } from './ticketForm';
import { useErrorScroll } from './useErrorScroll';

interface Props extends BandProps {
  draftKey: string;
  initial: TicketValues;
  refused?: Refused;
  save: (ticket: NewTicket) => AsyncThunk;
}

export function TicketEditor({ draftKey, initial, refused, save, ...band }: Props): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const form = useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: initial,
    errors: refused?.errors,
    mode: refused ? 'onChange' : 'onSubmit',
  });
  const { diskFull } = useFormDraft(form, draftKey, initial);
  const attachments = useDraftPhotos(draftKey);
  const { scrollRef, contentRef, onLayout, anchor, scrollToFirst } = useErrorScroll(
    refused?.errors,
  );
  const problem = diskFull ? t('common.storageFull') : refused?.message;

  async function submit(ticket: NewTicket): Promise<void> {
    Keyboard.dismiss();
    if (!(await attempt(save(ticket)))) return;
    attachments.clearNotices();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      {...band}
      body="form"
      scrollRef={scrollRef}
      banner={problem && <Notice tone="danger" text={problem} style={styles.banner} />}
      footer={
        <Button
          label={t('common.save')}
          busy={form.formState.isSubmitting || attachments.preparing}
          onPress={() => form.handleSubmit(submit, scrollToFirst)()}
        />
      }
    >
      <View ref={contentRef} onLayout={onLayout} style={styles.cards}>
        <RequestCard form={form} anchor={anchor}>
          {!refused && <PhotosField attachments={attachments} />}
          {refused && refused.photos.length > 0 && (
            <Field label={t('photos.label')} hint={t('create.queuedPhotos')}>
              <PhotoStrip photos={refused.photos} />
            </Field>
          )}
        </RequestCard>
        <ContactCard form={form} anchor={anchor} />
        <RoutingCard form={form} anchor={anchor} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: space.md },
  cards: { gap: space.lg },
});
