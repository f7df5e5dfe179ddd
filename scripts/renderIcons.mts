import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { BRAND } from '../mobile/app.config';

interface Icon {
  pixels: number;
  /** The mark's width, as a percentage of the icon's. */
  markSize: number;
  ink: string;
  /** Given for an icon on a blue ground. */
  cornerRadius?: number;
}

const ICONS: Record<string, Icon> = {
  icon: { pixels: 1024, markSize: 72, ink: BRAND.white, cornerRadius: 0 },
  favicon: { pixels: 96, markSize: 86, ink: BRAND.white, cornerRadius: 22 },
  // Android shows only the middle two thirds of an adaptive icon.
  adaptive: { pixels: 1024, markSize: 50, ink: BRAND.white },
  notification: { pixels: 96, markSize: 96, ink: BRAND.white },
  splash: { pixels: 640, markSize: 92, ink: BRAND.white },
  'splash-dark': { pixels: 640, markSize: 92, ink: BRAND.teal },
};

const folder = join(import.meta.dirname, '../mobile/assets/icons');
const mark = await readFile(join(folder, 'mark.svg'), 'utf8');

for (const [name, { pixels, markSize, ink, cornerRadius }] of Object.entries(ICONS)) {
  const inset = (100 - markSize) / 2;
  const ground = cornerRadius === undefined ? 'none' : BRAND.blue;
  const drawing = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${cornerRadius ?? 0}" fill="${ground}" />
      <g color="${ink}" transform="translate(${inset} ${inset}) scale(${markSize / 100})">${mark}</g>
    </svg>`;
  await sharp(Buffer.from(drawing))
    // The App Store refuses an icon with an alpha channel.
    .flatten(cornerRadius === 0)
    .toFile(join(folder, `${name}.png`));
}
