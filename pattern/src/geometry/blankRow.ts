import { sumOf } from '@pressleaf/core';

interface Span {
  left: number;
  right: number;
}

/** What is still blank of one thin row across a sheet. It is changed in place, since that happens millions of times. */
export class BlankRow {
  /** From left to right. */
  constructor(private readonly blanks: Span[] = []) {}

  static across({ left, right }: Span): BlankRow {
    return new BlankRow([{ left, right }]);
  }

  get length(): number {
    return sumOf(this.blanks, ({ left, right }) => right - left);
  }

  /** A copy of the part that lies between two sides. */
  within({ left, right }: Span): BlankRow {
    return new BlankRow(
      this.blanks
        .filter(blank => blank.left < right && left < blank.right)
        .map(blank => ({ left: Math.max(left, blank.left), right: Math.min(right, blank.right) })),
    );
  }

  /** The least shift, from `x` on, that puts a span on blank paper. */
  slideRight(left: number, right: number, x: number): number {
    for (const blank of this.blanks) {
      const shift = Math.max(x, blank.left - left);
      if (shift + right <= blank.right) return shift;
    }
    return Infinity;
  }

  /** Gives the length that was blank until now. */
  strikeOut(left: number, right: number): number {
    const { blanks } = this;
    let struck = 0;
    for (let index = blanks.length - 1; index >= 0; index--) {
      const blank = blanks[index];
      if (!blank || blank.right <= left) break;
      if (blank.left >= right) continue;
      struck += Math.min(right, blank.right) - Math.max(left, blank.left);
      if (blank.left < left) {
        if (blank.right > right) blanks.splice(index + 1, 0, { left: right, right: blank.right });
        blank.right = left;
      } else if (blank.right > right) {
        blank.left = right;
      } else {
        blanks.splice(index, 1);
      }
    }
    return struck;
  }
}
