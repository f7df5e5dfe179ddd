export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 10, card: 12, panel: 16, band: 20, pill: 999 } as const;

export const size = {
  /** The least width and height of anything that can be tapped. */
  target: 44,
  control: 48,
  tabBar: 60,
  dialog: 400,
  sheet: 560,
  /** The widest that a screen's body grows on a desktop. */
  content: 760,
} as const;
