import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import type { Photo } from '@/features/tickets/data/timelineSelectors';
import { radius, space, themedStyles } from '@/theme';
import { useSavePhoto } from './useSavePhoto';
import { ZoomablePhoto } from './ZoomablePhoto';

const BUTTON_ZOOM = 3;
const STEP_OF_SWIPE = { left: 1, right: -1, up: 0, down: 0 };

interface Props {
  photos: readonly Photo[];
  /** The viewer is closed unless this is one of the photos. */
  openId: string | undefined;
  onChange: (openId: string | undefined) => void;
}

export function PhotoViewer({ photos, openId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const savePhoto = useSavePhoto();
  const zoom = useRef<ResumableZoomRefType>(null);
  const index = photos.findIndex(({ id }) => id === openId);
  const photo = photos[index];
  if (!photo) return null;

  const close = (): void => onChange(undefined);
  const step = (by: number): void => onChange(photos.at((index + by) % photos.length)?.id);
  const toggleZoom = (): void =>
    zoom.current?.zoom(zoom.current.getState().scale > 1 ? 1 : BUTTON_ZOOM);

  return (
    <Overlay label={t('photos.viewer.title')} onClose={close}>
      <StatusBar style="light" />
      <ZoomablePhoto
        key={photo.id}
        ref={zoom}
        photo={photo}
        onSwipe={(direction) => (direction === 'down' ? close() : step(STEP_OF_SWIPE[direction]))}
      />
      <View style={[styles.bar, { top: insets.top }]}>
        <IconButton
          variant="photo"
          icon="close"
          label={t('common.close')}
          onPress={close}
          style={styles.close}
        />
        {!('url' in photo) && (
          <IconButton
            variant="photo"
            icon="download-outline"
            label={t('photos.save')}
            onPress={() => savePhoto(photo)}
          />
        )}
        <IconButton
          variant="photo"
          icon="search-outline"
          label={t('photos.viewer.zoom')}
          onPress={toggleZoom}
        />
      </View>
      {photos.length > 1 && (
        <View style={[styles.bar, { bottom: insets.bottom }]}>
          <IconButton
            variant="photo"
            icon="chevron-back"
            label={t('photos.viewer.previous')}
            onPress={() => step(-1)}
          />
          <Text variant="small" strong color="onPhoto" aria-live="polite" style={styles.position}>
            {t('photos.viewer.position', { position: index + 1, total: photos.length })}
          </Text>
          <IconButton
            variant="photo"
            icon="chevron-forward"
            label={t('photos.viewer.next')}
            onPress={() => step(1)}
          />
        </View>
      )}
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    insetInline: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
    pointerEvents: 'box-none',
  },
  close: { marginEnd: 'auto' },
  position: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.photoScrim,
  },
}));
