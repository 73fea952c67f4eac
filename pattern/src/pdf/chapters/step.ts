import type { Booklet, Frame } from '../Booklet';

export interface Diagram {
  /** In points. */
  readonly width: number;
  readonly height: number;
  draw(booklet: Booklet, frame: Frame): void;
}

/** Plain words, words beside a diagram, or advice that is set off in a box. */
export type StepPart =
  string | { readonly text: string; readonly diagram: Diagram } | { readonly tip: string; readonly text: string };

export interface Step {
  readonly title: string;
  /** A paragraph that does not apply to this design is false. */
  readonly paragraphs: readonly (StepPart | false)[];
}

/** The numbers of the pages that follow the text. */
export interface GuidePages {
  readonly tracing: readonly number[];
  readonly placement: readonly number[];
  readonly fusing: readonly number[];
}
