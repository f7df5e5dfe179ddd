interface ColorPair {
  fill: string;
  text: string;
}

const pair = (fill: string, text: string): ColorPair => ({ fill, text });

export const lightColors = {
  band: '#014F8F',
  onBand: '#FFFFFF',
  onBandMuted: '#E3F2FD',
  bandButton: '#FFFFFF29',
  brand: '#014F8F',
  brandTint: '#E3F2FD',
  primary: '#01589F',
  onPrimary: '#FFFFFF',
  page: '#FAFAFA',
  card: '#FFFFFF',
  muted: '#F5F5F5',
  raised: '#FFFFFF',
  text: '#212121',
  textSecondary: '#424242',
  textMuted: '#616161',
  divider: '#E0E0E0',
  border: '#919191',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  dangerTint: '#FFEBEE',
  success: '#2E7D32',
  warning: '#AC5700',
  knob: '#FFFFFF',
  scrim: '#00000080',
  /** Behind and over photos, alike in both themes. */
  photoGround: '#000000',
  photoScrim: '#000000A6',
  onPhoto: '#FFFFFF',
};
export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  ...lightColors,
  band: '#00332D',
  onBand: '#26D3C2',
  onBandMuted: '#E0E0E0',
  bandButton: '#26D3C224',
  brand: '#26D3C2',
  brandTint: '#00332D',
  primary: '#00BFA5',
  onPrimary: '#00251F',
  page: '#121212',
  card: '#1E1E1E',
  muted: '#2A2A2A',
  raised: '#2A2A2A',
  text: '#FFFFFF',
  textSecondary: '#E0E0E0',
  textMuted: '#BDBDBD',
  divider: '#2C2C2C',
  border: '#696969',
  danger: '#E57373',
  onDanger: '#3B0003',
  dangerTint: '#370A0C',
  success: '#81C784',
  warning: '#FFD54F',
  scrim: '#000000B3',
};

export const lightPairs = {
  new: pair('#E3F2FD', '#01589F'),
  open: pair('#E8F5E9', '#2E7D32'),
  pending: pair('#FFF3E0', '#AC5700'),
  resolved: pair('#2E7D32', '#FFFFFF'),
  closed: pair('#E0E0E0', '#424242'),
  low: pair('#F5F5F5', '#616161'),
  normal: pair('#E3F2FD', '#01589F'),
  high: pair('#FFF3E0', '#AC5700'),
  urgent: pair('#C62828', '#FFFFFF'),
  note: pair('#FFF8E1', '#212121'),
  offline: pair('#424242', '#FFFFFF'),
  neutral: pair(lightColors.muted, lightColors.textMuted),
  info: pair(lightColors.brandTint, lightColors.brand),
  warning: pair('#FFF3E0', lightColors.warning),
  danger: pair(lightColors.dangerTint, lightColors.danger),
};
export type PairName = keyof typeof lightPairs;

export const darkPairs: Record<PairName, ColorPair> = {
  new: pair('#0D47A1', '#BBDEFB'),
  open: pair('#1B3520', '#81C784'),
  pending: pair('#3A2E00', '#FFD54F'),
  resolved: pair('#4CAF50', '#121212'),
  closed: pair('#333333', '#BDBDBD'),
  low: pair('#2A2A2A', '#BDBDBD'),
  normal: pair('#00332D', '#26D3C2'),
  high: pair('#3A2E00', '#FFC947'),
  urgent: pair('#FF8A80', '#3B0003'),
  note: pair('#3A2E00', '#FFFFFF'),
  offline: pair('#E0E0E0', '#121212'),
  neutral: pair(darkColors.muted, darkColors.textMuted),
  info: pair(darkColors.brandTint, darkColors.brand),
  warning: pair('#3A2E00', darkColors.warning),
  danger: pair(darkColors.dangerTint, darkColors.danger),
};
