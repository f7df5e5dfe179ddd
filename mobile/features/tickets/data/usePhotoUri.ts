import { useEffect, useEffectEvent, useState } from 'react';
import { selectOnline } from '@/features/connection/connectionSlice';
import { unsentPhotoName, type PhotoSize } from '@/features/copy/photoNames';
import { attachmentUri } from '@/features/sync/pullPhotos';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Photo } from './timelineSelectors';

/** A local address for the photo: undefined while it loads, and null if it can't be had now. */
export function usePhotoUri(photo: Photo, size: PhotoSize): string | null | undefined {
  const dispatch = useAppDispatch();
  const { photos } = useServices();
  const online = useAppSelector(selectOnline);
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  const { id } = photo;
  const uploaded = 'url' in photo;

  const find = useEffectEvent(() =>
    'url' in photo ? dispatch(attachmentUri(photo, size)) : photos.uri(unsentPhotoName(id)),
  );

  useEffect(() => {
    let current = true;
    void find()
      .catch(() => null)
      .then((uri) => {
        // A photo that was just uploaded stays on screen even if its copy can't be fetched.
        if (current) setFound((was) => (uri === null && was?.id === id ? was : { id, uri }));
      });
    return () => {
      current = false;
    };
  }, [id, uploaded, size, online]);

  return found?.id === id ? found.uri : undefined;
}
