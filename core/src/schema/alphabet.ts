/** Where one letter's motif sits in a line of type, in inches at scale 1. */
export interface Glyph {
  readonly motifId: string;
  readonly advanceIn: number;
  /** The motif's center, right of the pen. */
  readonly centerXIn: number;
  /** The motif's center, below the baseline: negative for most letters. */
  readonly centerYIn: number;
}

export interface Alphabet {
  readonly id: string;
  readonly title: string;
  readonly capHeightIn: number;
  /** Its letters run into each other, so a word is cut as one piece. */
  readonly joined?: boolean;
  readonly spaceIn: number;
  /** By character, in Unicode's composed form. */
  readonly glyphs: Readonly<Record<string, Glyph>>;
  /** Added to the advance between a pair such as "AV". */
  readonly kerningIn: Readonly<Record<string, number>>;
}
