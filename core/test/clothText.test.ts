import { clothText, type Design, type Placement } from '../src';
import { designWith, MOTIFS, nextId } from './support';

const drawn = { ...MOTIFS.square, id: 'own-square' };
const { design: plain } = designWith(['square', 5, 5], ['frame', 6, 6]);
const design: Design = {
  ...plain,
  borders: [{ id: nextId(), order: 0, widthIn: 2, fabricId: 'green' }],
  ownMotifs: [drawn],
  placements: plain.placements.map(each => (each.motifId === 'square' ? { ...each, motifId: drawn.id } : each)),
};
const everyPiece = (change: (placement: Placement) => Partial<Placement>) => ({
  placements: design.placements.map(placement => ({ ...placement, ...change(placement) })),
});

test('the text never changes, since servers keep its hash as the proof of payment', () => {
  expect(clothText(design)).toBe(
    '[[20,20],["white","white","green"],[[2,"green"]],["M-2 -2L2 -2L2 2L-2 2Z","frame/frame"],' +
      '[[0,"red",5,5,1,1,0,false,false,false],[1,"blue",6,6,1,1,0,false,false,false]]]',
  );
});

test.each<[string, Partial<Design>]>([
  ['a copy under another name', { id: nextId(), name: 'Other', sourceGalleryId: 'quilt' }],
  ['locks and groups', everyPiece(() => ({ locked: true, groupId: nextId() }))],
  ['new ids, and gaps in the stack', everyPiece(({ z }) => ({ id: nextId(), objectId: nextId(), z: z * 5 + 1 }))],
  ['pins and object names', { pinnedFabricIds: ['red'], names: [{ id: nextId(), name: 'Sun' }] }],
  ['choosing the binding that it had', { bindingFabricId: 'green' }],
])('the cloth is the same after %s', (_, change) => {
  expect(clothText({ ...design, ...change })).toBe(clothText(design));
});

test('whatever changes the quilt changes the text', () => {
  const pieceChanges = [{ x: 1 }, { y: 1 }, { scale: 2 }, { stretch: 2 }, { rotationDeg: 9 }, { fabricId: 'gold' }];
  const changes: Partial<Design>[] = [
    {},
    ...[...pieceChanges, { flipH: true }, { flipV: true }, { underBorders: true }].map(each => everyPiece(() => each)),
    everyPiece(({ z }) => ({ z: -z })),
    ...[{ blockWidthIn: 21 }, { blockHeightIn: 21 }, { borders: [] }],
    ...[{ backgroundFabricId: 'gold' }, { backingFabricId: 'gold' }, { bindingFabricId: 'gold' }],
    { ownMotifs: [{ ...drawn, pieces: [{ ...drawn.pieces[0], pathData: 'M0 0L1 0L0 1Z' }] }] },
  ];
  expect(new Set(changes.map(change => clothText({ ...design, ...change }))).size).toBe(changes.length);
});

test('a new outline cannot pass as paid for behind a piece with the same id', () => {
  const pieces = [{ ...drawn.pieces[0], pathData: 'M0 0L1 0L0 1Z' }, drawn.pieces[0]];
  expect(clothText({ ...design, ownMotifs: [{ ...drawn, pieces }] })).toContain('M0 0L1 0L0 1Z');
});
