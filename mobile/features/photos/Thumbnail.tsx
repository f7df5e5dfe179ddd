import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/features/tickets/data/timelineSelectors';
import { usePhotoUri } from '@/features/tickets/data/usePhotoUri';
import { useAppSelector } from '@/store/hooks';
import { radius, space, themedStyles, useTheme } from '@/theme';

const SIDE = 70;
/** How far the target of the remove button reaches past the photo's corner. */
export const REMOVE_OVERHANG = 14;

interface Props {
  photo: Photo;
  onOpen: () => void;
  onRemove?: () => void;
}

export function Thumbnail({ photo, onOpen, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = usePhotoUri(photo, 'thumbnail');
  const { action, fileName: name } = photo;
  const percent = useAppSelector(({ queue: { upload } }) =>
    upload && upload.actionId === action?.id ? Math.round(upload.fraction * 100) : null,
  );

  return (
    <View style={onRemove && styles.removable}>
      <Touchable
        role="button"
        aria-label={t('photos.open', { name })}
        accessibilityHint={action && t('photos.waiting')}
        onPress={onOpen}
        style={[styles.frame, action?.failure && styles.failed]}
      >
        {uri === null && <Icon name="image-outline" size={28} />}
        {uri && (
          <Image
            accessibilityLabel=""
            source={uri}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
        {action && percent === null && (
          <View style={[styles.disc, styles.mark]}>
            <Icon name={action.failure ? 'alert' : 'cloud-upload'} size={14} color="onPhoto" />
          </View>
        )}
      </Touchable>
      {percent !== null && (
        <View
          role="progressbar"
          aria-label={t('photos.uploading', { name })}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
      {onRemove && (
        <Touchable
          role="button"
          aria-label={t('photos.remove', { name })}
          onPress={onRemove}
          style={styles.remove}
        >
          <View style={styles.disc}>
            <Icon name="close" size={16} color="onPhoto" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

/** Holds the place of photos that are still being scaled down. */
export function PreparingThumbnail(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.removable}>
      <View style={styles.frame}>
        <ActivityIndicator aria-label={t('photos.preparing')} color={colors.primary} />
      </View>
    </View>
  );
}

const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles(({ colors }) => ({
  removable: { paddingTop: REMOVE_OVERHANG, paddingRight: REMOVE_OVERHANG },
  frame: {
    ...CENTRED,
    width: SIDE,
    height: SIDE,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.divider,
    backgroundColor: colors.muted,
  },
  failed: { borderWidth: 2, borderColor: colors.danger },
  disc: {
    ...CENTRED,
    width: 24,
    height: 24,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.onPhoto,
    backgroundColor: colors.photoScrim,
  },
  mark: { position: 'absolute', right: space.xs, bottom: space.xs },
  remove: { ...CENTRED, position: 'absolute', top: 0, right: 0, borderRadius: radius.pill },
  track: {
    position: 'absolute',
    insetInline: space.sm,
    bottom: space.sm,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
  bar: { height: 4, minWidth: 4, borderRadius: radius.pill, backgroundColor: colors.onPhoto },
}));
