import { Platform, type TextStyle } from 'react-native';

// A browser paints with its own face while ours is on its way.
const family = (name: string): string =>
  Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fonts = {
  heading: family('Poppins_600SemiBold'),
  regular: family('NotoSans_400Regular'),
  strong: family('NotoSans_600SemiBold'),
};

export const typeScale = {
  display: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
