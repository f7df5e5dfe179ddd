import { showToast } from '@/components/ui/Toast';
import { unsentPhotoName } from '@/features/copy/photoNames';
import type { LocalPhoto } from '@/features/queue/pendingAction';
import { useSingleTap } from '@/hooks/useSingleTap';
import { t } from '@/i18n';
import { useServices } from '@/services/ServicesContext';

/** The way out of the app for a photo that only this device has. */
export function useSavePhoto(): (photo: LocalPhoto) => void {
  const { photos, sharePhoto } = useServices();
  return useSingleTap(async ({ id, fileName }: LocalPhoto) => {
    try {
      const uri = await photos.uri(unsentPhotoName(id));
      if (uri) await sharePhoto(uri, fileName);
      else showToast({ kind: 'error', text: t('unsent.state.photoMissing') });
    } catch {
      showToast({ kind: 'error', text: t('common.saveFailed') });
    }
  });
}
