import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '@/features/tickets/data/timelineSelectors';
import { ActionState } from '@/features/unsent/ActionState';
import { space } from '@/theme';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

/** The photos of a description or comment, and what to do about any that failed to upload. */
export function PhotoStrip({ photos }: { photos: readonly Photo[] }): ReactNode {
  const [openId, setOpenId] = useState<string>();
  if (photos.length === 0) return null;
  return (
    <View style={styles.strip}>
      <View style={styles.thumbnails}>
        {photos.map((photo) => (
          <Thumbnail key={photo.id} photo={photo} onOpen={() => setOpenId(photo.id)} />
        ))}
      </View>
      {photos.map(({ id, action }) => action?.failure && <ActionState key={id} action={action} />)}
      <PhotoViewer photos={photos} openId={openId} onChange={setOpenId} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
