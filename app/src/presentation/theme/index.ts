import type { TextStyle } from 'react-native';

export const colors = {
  page: '#12142B',
  card: '#1B1E3A',
  sheet: '#212546',
  raised: '#2B3056',
  border: '#31365E',
  /** The edge of a control, at 3:1 or better on every surface. */
  outline: '#787EA9',
  accent: '#F6B53C',
  accentTint: 'rgba(246, 181, 60, 0.15)',
  /** Behind selected text. */
  highlight: 'rgba(246, 181, 60, 0.35)',
  onAccent: '#1D1604',
  text: '#F7F1E5',
  muted: '#B3B5CE',
  danger: '#FF968C',
  dangerTint: 'rgba(255, 150, 140, 0.13)',
  success: '#8FD9A8',
  successTint: 'rgba(143, 217, 168, 0.13)',
  scrim: 'rgba(6, 7, 18, 0.72)',
  /** The design wall: a neutral grey, so that fabrics are judged fairly. */
  wall: '#3E3E41',
  /** The editor's other wall, on which a dark border stands out. */
  lightWall: '#DEDEDB',
  /** Behind a motif: black and white pieces both read on it. */
  mat: '#CBCBC5',
  black: '#000000',
  clear: 'transparent',
} as const;

/** The colours that text and icons take. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'success';

export const tints = {
  muted: colors.raised,
  accent: colors.accentTint,
  danger: colors.dangerTint,
  success: colors.successTint,
} as const;
export type Tint = keyof typeof tints;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { chip: 8, control: 12, card: 14, sheet: 20, round: 999 } as const;

export const cardSurface = {
  borderRadius: radius.card,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.card,
} as const;

export const size = {
  target: 44,
  control: 50,
  icon: 24,
  iconSmall: 18,
  iconStroke: 1.8,
  /** Forms, lists and sheets grow no wider than this on a tablet. */
  column: 640,
} as const;

export const motion = { quickMs: 140, enterMs: 220 } as const;

export const fonts = {
  title: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.title, fontSize: 28, lineHeight: 35 },
  title: { fontFamily: fonts.title, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.title, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** How far the system's text size enlarges text. */
export const TEXT_SCALE = 2;

/** Titles start large, so they grow less, as the phones' own do. */
export const TITLE_SCALES: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.7 };

/** The same for bars and whatever else is pinned, which cannot scroll out of the way. */
export const BAR_TEXT_SCALE = 1.3;
