import type { Services } from './Services';

export const sharePhoto: Services['sharePhoto'] = async (uri, fileName) =>
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
