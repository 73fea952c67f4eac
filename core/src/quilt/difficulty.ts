export const DIFFICULTIES = ['Easy', 'Intermediate', 'Advanced'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

interface Counts {
  readonly pieceCount: number;
  readonly fabricCount: number;
}

const isWithin = (counts: Counts, most: Counts): boolean =>
  counts.pieceCount <= most.pieceCount && counts.fabricCount <= most.fabricCount;

/** Takes the most that an easy and an intermediate one may have. */
const ratedBy =
  (easy: Counts, intermediate: Counts) =>
  (counts: Counts): Difficulty => {
    if (isWithin(counts, easy)) return 'Easy';
    return isWithin(counts, intermediate) ? 'Intermediate' : 'Advanced';
  };

export const motifDifficulty = ratedBy({ pieceCount: 10, fabricCount: 5 }, { pieceCount: 25, fabricCount: 9 });

/** A whole quilt also counts its background and borders, and even an easy one holds a few motifs. */
export const quiltDifficulty = ratedBy({ pieceCount: 40, fabricCount: 12 }, { pieceCount: 150, fabricCount: 20 });
