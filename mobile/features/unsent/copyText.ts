import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/components/ui/Toast';
import { t } from '@/i18n';
import { ignoreFailure } from '@/store/Failure';

/** Puts text on the clipboard, and says how that went. */
export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(ignoreFailure);
  if (copied) showToast({ kind: 'success', text: t('unsent.copied') });
  else showToast({ kind: 'error', text: t('unsent.copyFailed') });
}
