import { Linking } from 'react-native';
import { showToast } from '@/components/ui/Toast';
import { t } from '@/i18n';

/** Hands an address to the system, which may have no app for it: a tablet has no dialler. */
export function openAddress(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ kind: 'error', text: t('ticketDetail.cannotOpen') }),
  );
}

export const mailAddress = (email: string): string =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/** Dials the first number in what was typed, without an extension or the 0 of "+44 (0)20". */
export function callAddress(phone: string): string {
  const [number = ''] = /[+\d][\d\s()./\u2010-\u2015-]*/.exec(phone.normalize('NFKC')) ?? [];
  return `tel:${number.replace('(0)', '').replace(/[^+\d]/g, '')}`;
}
