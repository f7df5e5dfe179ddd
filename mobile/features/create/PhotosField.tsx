import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { PHOTO_LIMITS } from '@/features/photos/describeProblems';
import { DraftPhotoTray } from '@/features/photos/DraftPhotoTray';
import { PHOTO_SOURCES } from '@/features/photos/photoSources';
import type { DraftPhotos } from '@/features/photos/useDraftPhotos';
import { grid } from './grid';

export function PhotosField({ attachments }: { attachments: DraftPhotos }): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('photos.label')} hint={t('photos.limits', PHOTO_LIMITS)}>
      <DraftPhotoTray {...attachments} />
      <View style={grid.rows}>
        {PHOTO_SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            compact
            variant="tinted"
            icon={icon}
            label={t(`create.${source}`)}
            aria-label={t(`photos.${source}`)}
            onPress={() => attachments.pick(source)}
            style={styles.source}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1, minWidth: '45%' } });
