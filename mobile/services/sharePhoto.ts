import { shareAsync } from 'expo-sharing';
import type { Services } from './Services';

export const sharePhoto: Services['sharePhoto'] = (uri, fileName) =>
  shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg', dialogTitle: fileName });
