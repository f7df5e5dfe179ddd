import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useSingleTap } from '@/hooks/useSingleTap';
import { describeProblems } from './describeProblems';
import { PhotoViewer } from './PhotoViewer';
import { PreparingThumbnail, REMOVE_OVERHANG, Thumbnail } from './Thumbnail';
import type { DraftPhotos } from './useDraftPhotos';

/** A draft's photos in one row, Undo for a removal, and why any were turned away. */
export function DraftPhotoTray({
  photos,
  preparing,
  problems,
  remove,
  undoRemoval,
  dismissProblems,
}: DraftPhotos): ReactNode {
  const { t } = useTranslation();
  const row = useRef<ScrollView>(null);
  const [openId, setOpenId] = useState<string>();
  // A removal slides the next photo, or its remove button, under the finger.
  const tap = useSingleTap((act: () => void) => act());
  const remedy = problems.some(({ kind }) => kind === 'denied')
    ? { label: t('photos.openSettings'), onPress: () => void Linking.openSettings() }
    : { label: t('composer.dismiss'), onPress: dismissProblems };

  return (
    <>
      {(photos.length > 0 || preparing) && (
        <ScrollView
          ref={row}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => preparing && row.current?.scrollToEnd()}
          style={styles.row}
        >
          {photos.map((photo) => (
            <Thumbnail
              key={photo.id}
              photo={photo}
              onOpen={() => tap(() => setOpenId(photo.id))}
              onRemove={() => tap(() => remove(photo.id))}
            />
          ))}
          {preparing && <PreparingThumbnail />}
        </ScrollView>
      )}
      {undoRemoval && (
        <Notice
          tone="neutral"
          icon="trash-outline"
          text={t('photos.removed')}
          action={{ label: t('common.undo'), onPress: undoRemoval }}
        />
      )}
      {problems.length > 0 && (
        <Notice tone="danger" text={describeProblems(problems)} action={remedy} />
      )}
      <PhotoViewer photos={photos} openId={openId} onChange={setOpenId} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginTop: -REMOVE_OVERHANG / 2 },
});
