import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { describeProblems } from './describeProblems';
import { PhotoViewer } from './PhotoViewer';
import { PreparingThumbnail, REMOVE_OVERHANG, Thumbnail } from './Thumbnail';
import type { DraftPhotos } from './useDraftPhotos';

/** A draft's photos in one row, and the reason for any that were turned away. */
export function DraftPhotoTray({
  photos,
  preparing,
  problems,
  remove,
  dismissProblems,
}: DraftPhotos): ReactNode {
  const { t } = useTranslation();
  const row = useRef<ScrollView>(null);
  const [openId, setOpenId] = useState<string>();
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
              onOpen={() => setOpenId(photo.id)}
              onRemove={() => remove(photo.id)}
            />
          ))}
          {preparing && <PreparingThumbnail />}
        </ScrollView>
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
