import { applyMatrix, pivotMatrix } from '@pressleaf/core';

/** Inches from the block's top-left corner. */
type Position = readonly [x: number, y: number];

/** Fabrics to use in place of others. Unlike piece ids, these outlast a redraw of the motif. */
type Swaps = Readonly<Record<string, string>>;

export interface Figure {
  readonly motif: string;
  /** Its center. */
  readonly at: Position;
  /** Inches, before it is turned. */
  readonly width: number;
  /** Degrees clockwise. */
  readonly turn?: number;
  readonly flip?: boolean;
  /** One fabric for every piece. */
  readonly fabric?: string;
  readonly swaps?: Swaps;
  /** Leaves off the motif's own patch of lawn, water or branch. */
  readonly dropScenery?: boolean;
  /** Leaves off the pieces that the motif has in these fabrics. */
  readonly without?: readonly string[];
}

export interface Words {
  readonly text: string;
  readonly alphabet: string;
  readonly at: Position;
  readonly width: number;
  readonly fabric: string;
}

export interface QuiltSource {
  readonly name: string;
  readonly block: readonly [widthIn: number, heightIn: number];
  readonly background: string;
  /** From the block outward. */
  readonly borders: readonly (readonly [widthIn: number, fabric: string])[];
  /** Made after each figure's own, to merge near twins and so keep the kit small. */
  readonly swaps?: Swaps;
  /** Back to front, like the list below. */
  readonly underBorders?: readonly Figure[];
  readonly overBorders: readonly (Figure | Words)[];
}

export const defineQuilt = (source: QuiltSource): QuiltSource => source;

/** A figure repeated evenly round a hub, beginning `startDeg` clockwise from where it is given. */
export const around = ([x, y]: Position, count: number, figure: Figure, startDeg = 0): Figure[] =>
  Array.from({ length: count }, (_, index) => {
    const degrees = startDeg + (360 * index) / count;
    const center = applyMatrix(pivotMatrix({ x, y }, degrees, 1), { x: figure.at[0], y: figure.at[1] });
    return { ...figure, at: [center.x, center.y], turn: (figure.turn ?? 0) + degrees };
  });
