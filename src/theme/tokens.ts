/** Design tokens. tailwind.config.js turns them into classes; code imports them for props. */

export const palette = {
  canvas: '#0F0318',
  canvasDeep: '#05000A',
  surface: '#1A0B2E',
  surfaceRaised: '#2A1745',
  outline: '#3A144E',
  outlineStrong: '#7E4BA8',
  brand: '#7A29AF',
  brandBright: '#B366FF',
  brandPale: '#DDB8FF',
  magenta: '#A63A84',
  xp: '#FFB444',
  onXp: '#2B1400',
  ticket: '#FF8FD0',
  success: '#45E0A5',
  danger: '#FF7A7A',
  content: '#FFFFFF',
  contentMuted: '#B3A6C4',
  contentFaint: '#8B7D9E',
  silver: '#D5D9EE',
  bronze: '#EFA070',
} as const;

export type PaletteColor = keyof typeof palette;

export const gradients = {
  brandButton: ['#9340D5', palette.brand],
  xpButton: ['#FFC966', '#FFA826'],
  violet: ['#7727AB', '#35105C'],
  podium: ['#5E208A', '#5E208A00'],
  prize: ['#A8357E', palette.brand, '#3F1169'],
  pink: ['#C4378B', palette.brand],
  teal: ['#11825A', '#1D5A9E'],
  blue: ['#2377CC', '#4C1FA8'],
  orange: ['#B85A08', '#BB3660'],
  surfaceFade: [`${palette.surface}00`, palette.surface],
} as const;

export type GradientName = keyof typeof gradients;

/** PostScript names, which are also the file names in src/assets/fonts. */
export const fonts = {
  display: 'Sora-Bold',
  body: 'Inter-Regular',
  bodyStrong: 'Inter-SemiBold',
} as const;

export const radii = { input: 14, card: 20, feature: 24, sheet: 28 } as const;

export const SCREEN_GUTTER = 20;
