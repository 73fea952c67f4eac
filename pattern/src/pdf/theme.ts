import type { Face } from '../fonts';

export const COLORS = {
  ink: '#1e2244',
  muted: '#5c6076',
  marigold: '#d9921a',
  /** Marigold, dark enough to read on white. */
  ochre: '#96600a',
  /** For the test square and the arrows, which must not be taken for lines to cut. */
  blue: '#2f66b0',
  rule: '#d8d5cc',
  tint: '#faf5ea',
  gray: '#8c8c8c',
  black: '#000000',
  paper: '#ffffff',
};

export interface TextStyle {
  readonly face: Face;
  readonly size: number;
  /** From one line to the next. */
  readonly leading: number;
  readonly color: string;
  readonly tracking?: number;
}

export const TYPE = {
  coverTitle: { face: 'title', size: 36, leading: 58, color: COLORS.ink },
  chapter: { face: 'title', size: 24, leading: 30, color: COLORS.ink },
  heading: { face: 'title', size: 14, leading: 19, color: COLORS.ink },
  numeral: { face: 'title', size: 20, leading: 19, color: COLORS.marigold },
  /** Not Fraunces, whose flat-topped 3 is easily taken for a 5. */
  tileName: { face: 'strong', size: 14, leading: 11, color: COLORS.ink },
  guideTitle: { face: 'title', size: 11.5, leading: 10, color: COLORS.ink },
  guideFacing: { face: 'strong', size: 7.5, leading: 12.8, color: COLORS.ochre, tracking: 0.5 },
  figure: { face: 'strong', size: 14, leading: 19, color: COLORS.ink },
  body: { face: 'text', size: 11, leading: 16, color: COLORS.ink },
  /** Large, since one eighth must not be misread for another. */
  amount: { face: 'text', size: 12.5, leading: 14, color: COLORS.muted },
  amountStrong: { face: 'strong', size: 12.5, leading: 14, color: COLORS.ink },
  measure: { face: 'text', size: 10.5, leading: 14, color: COLORS.ink },
  measureStrong: { face: 'strong', size: 10.5, leading: 15, color: COLORS.ink },
  cell: { face: 'text', size: 9.5, leading: 13, color: COLORS.ink },
  cellStrong: { face: 'strong', size: 9.5, leading: 13, color: COLORS.ink },
  note: { face: 'text', size: 8.5, leading: 12, color: COLORS.muted },
  diagram: { face: 'text', size: 8.5, leading: 11, color: COLORS.ink },
  tiny: { face: 'strong', size: 7, leading: 8, color: COLORS.ink },
  caps: { face: 'strong', size: 7.5, leading: 12, color: COLORS.muted, tracking: 0.6 },
  eyebrow: { face: 'strong', size: 8.5, leading: 13, color: COLORS.ochre, tracking: 0.8 },
} satisfies Record<string, TextStyle>;
