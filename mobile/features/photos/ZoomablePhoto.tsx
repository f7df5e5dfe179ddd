import { Image } from 'expo-image';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ResumableZoomRefType, SwipeDirection } from 'react-native-zoom-toolkit';
import { useGestureViews } from '@/components/gestures/GestureRoot';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { Photo } from '@/features/tickets/data/timelineSelectors';
import { usePhotoUri } from '@/features/tickets/data/usePhotoUri';
import { space, themedStyles } from '@/theme';

interface Props {
  photo: Photo;
  onSwipe: (direction: SwipeDirection) => void;
  ref: Ref<ResumableZoomRefType>;
}

/** Fills the screen. The thumbnail serves until the whole photo arrives, and while offline. */
export function ZoomablePhoto({ photo, onSwipe, ref }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const uri = usePhotoUri(photo, 'full') ?? thumbnail;
  const views = useGestureViews();
  if (!views) return <Spinner fill />;
  const { ResumableZoom, fitContainer } = views;

  return (
    <View style={styles.ground}>
      {uri === undefined && <Spinner fill />}
      {uri === null && (
        <Text centered color="onPhoto" style={styles.unavailable}>
          {t('photos.viewer.unavailable')}
        </Text>
      )}
      {uri && (
        <ResumableZoom ref={ref} extendGestures onSwipe={onSwipe}>
          <Image
            accessible
            accessibilityLabel={photo.fileName}
            source={uri}
            cachePolicy="memory"
            contentFit="contain"
            // Decoded at the screen's size, it would blur when zoomed.
            allowDownscaling={false}
            draggable={false}
            style={fitContainer(photo.width / photo.height, window)}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.photoGround,
  },
  unavailable: { padding: space.xxl },
}));
