import {
  addMotif,
  newDesign,
  plainMotif,
  selectedIds,
  transformObjects,
  type Alphabet,
  type Catalog,
  type Design,
  type Fabric,
  type Motif,
  type NewId,
  type Placement,
  type Point,
} from '../../src';

/** Ids that are valid, and the same on every run. */
function idMaker() {
  let made = 0;
  return () => `00000000-0000-4000-8000-${String((made += 1)).padStart(12, '0')}`;
}
export const nextId = idMaker();

const rectangle = (left: number, top: number, right: number, bottom: number) =>
  `M${left} ${top}L${right} ${top}L${right} ${bottom}L${left} ${bottom}Z`;

const motif = (id: string, widthIn: number, heightIn: number, pieces: [string, string, string][]): Motif =>
  plainMotif({
    id,
    title: id,
    category: 'Basic shapes',
    widthIn,
    heightIn,
    minScale: 0.5,
    addedAt: '2026-12-01',
    pieces: pieces.map(([name, defaultFabricId, pathData]) => ({ pieceId: name, name, defaultFabricId, pathData })),
  });

export const MOTIFS = {
  square: motif('square', 4, 4, [['square', 'red', rectangle(-2, -2, 2, 2)]]),
  frame: motif('frame', 6, 6, [['frame', 'blue', rectangle(-3, -3, 3, 3) + rectangle(2, -2, -2, 2)]]),
  /** Lopsided, with a curve and a tiny piece. */
  flag: motif('flag', 6, 8, [
    ['pole', 'brown', rectangle(-3, -4, -2.5, 4)],
    ['cloth', 'red', 'M-2.75 -4C0 -3.875 1.125 -3 3 -2.5L-2.75 -0.625Z'],
    ['dot', 'red', rectangle(-2, -3, -1.875, -2.875)],
  ]),
  hill: { ...motif('hill', 24, 6, [['hill', 'green', rectangle(-12, -3, 12, 3)]]), tags: ['backdrop'] },
};

export const ALPHABET: Alphabet = {
  id: 'blocks',
  title: 'Blocks',
  capHeightIn: 4,
  spaceIn: 2,
  glyphs: {
    I: { motifId: 'square', advanceIn: 5, centerXIn: 2.5, centerYIn: -2 },
    É: { motifId: 'frame', advanceIn: 7, centerXIn: 3.5, centerYIn: -3 },
    "'": { motifId: 'flag', advanceIn: 1, centerXIn: 0.5, centerYIn: -4 },
  },
  kerningIn: { IÉ: -1 },
};

const COLORS: Record<string, string> = {
  white: '#f2efe8',
  gold: '#dea23a',
  red: '#cc2a28',
  brick: '#b9382e',
  green: '#4f8f45',
  blue: '#2f6db3',
  brown: '#4a2a20',
};

const newFabric = (id: string): Fabric => ({
  id,
  sku: id,
  name: id,
  manufacturer: 'Test',
  colorFamily: 'Reds',
  color: COLORS[id] ?? '#808080',
  swatchUrl: '',
  repeatIn: 8,
  pricePerYardCents: 1200,
  discontinued: id === 'sold-out',
});

const fabricsById: Record<string, Fabric> = {};
const fabric = (id: string) => (fabricsById[id] ??= newFabric(id));
export const FABRICS = Object.keys(COLORS).map(fabric);

const motifsById = new Map<string, Motif>(Object.entries(MOTIFS));
export const catalog: Catalog = { motif: id => motifsById.get(id), fabric };

export const emptyDesign = (fields: Partial<Design> = {}): Design => ({
  ...newDesign({ id: nextId(), name: 'Test', blockWidthIn: 20, blockHeightIn: 20, backgroundFabricId: 'white' }),
  ...fields,
});

/** Adds a motif centered on a point, even off the quilt, and never enlarged to suit it. Hills still span the block. */
export function addMotifAt(design: Design, added: Motif, at: Point, factor = 1, newId: NewId = nextId) {
  const draft = addMotif(design, added, at, newId);
  const { x, y, scale, underBorders } = draft.design.placements.at(-1) as Placement;
  const toOwnSize = underBorders ? 1 : Math.min(1, 1 / scale);
  const motion = {
    pivot: { x, y },
    factor: factor * toOwnSize,
    shift: { x: underBorders ? 0 : at.x - x, y: at.y - y },
  };
  return { ...draft, design: transformObjects(draft.design, selectedIds(draft.selection), motion) };
}

/** A design with these motifs at these centres, back to front, and each one's object ids. */
export function designWith<const Placed extends readonly (readonly [keyof typeof MOTIFS, number, number])[]>(
  ...placed: Placed
) {
  let design = emptyDesign();
  const ids = placed.map(([name, x, y]) => {
    const added = addMotifAt(design, MOTIFS[name], { x, y });
    design = added.design;
    return selectedIds(added.selection);
  });
  return { design, ids: ids as { [Index in keyof Placed]: readonly string[] } };
}
export * from './photos';
