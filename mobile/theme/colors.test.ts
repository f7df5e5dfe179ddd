import { THEMES } from './themes';

// As WCAG 2 defines them.
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast({ fill, text }) {
  const ratio = (luminance(fill) + 0.05) / (luminance(text) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.values(THEMES))(
  'all text keeps a contrast of 4.5 in the $scheme theme',
  ({ colors, pairs }) => {
    const on = (fills, texts) =>
      fills.flatMap((fill) => texts.map((text) => ({ fill: colors[fill], text: colors[text] })));
    const all = [
      ...Object.values(pairs),
      ...on(
        ['page', 'card', 'muted', 'raised'],
        ['text', 'textSecondary', 'textMuted', 'brand', 'danger', 'success', 'warning'],
      ),
      ...on(['brandTint'], ['text', 'textMuted', 'brand', 'danger']),
      ...on(['band'], ['onBand', 'onBandMuted']),
      ...on(['primary'], ['onPrimary']),
      ...on(['danger'], ['onDanger']),
    ];
    expect(all.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);
