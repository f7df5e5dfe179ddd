import sharp from 'sharp';

/** Draws a pressure gauge on a wall, its needle turned by `degrees`. */
export async function drawGauge(path: string, degrees: number): Promise<void> {
  const ticks = Array.from(
    { length: 13 },
    (_, n) => `<path d="M0-205v${n % 3 ? 22 : 42}" transform="rotate(${n * 20 - 120})" />`,
  );
  const drawing = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="-600 -420 1200 900">
      <rect x="-600" y="-420" width="1200" height="900" fill="lightslategray" />
      <path d="M-600 390H600M0 390V200" stroke="peru" stroke-width="70" />
      <circle r="250" fill="ivory" stroke="dimgray" stroke-width="34" />
      <g stroke="black" stroke-width="8">${ticks.join('')}</g>
      <path d="M-14 40 0-190 14 40z" fill="firebrick" transform="rotate(${degrees})" />
      <circle r="24" />
    </svg>`;
  await sharp(Buffer.from(drawing)).toFile(path);
}
