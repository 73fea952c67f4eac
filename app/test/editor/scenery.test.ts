import { cutAlong, inStackOrder, readDesign, type Design } from '@pressleaf/core';
import * as objects from '../../src/domain/editor/commands/objectCommands';
import { drop, restore } from '../../src/domain/editor/commands/sceneryCommands';
import { placeMotif } from '../../src/domain/editor/placeMotif';
import { objectsIn, scene } from '../support/scenes';
import { TestEditor } from './TestEditor';

const lookOf = ({ placements }: Design) => inStackOrder(placements).map(each => ({ ...each, id: '', z: 0 }));
const piecesOfCanoe = ({ placements }: Design) =>
  placements.filter(({ motifId }) => motifId === 'canoe').map(({ pieceId }) => pieceId);
const offered = (editor: TestEditor) => [drop, restore].filter(command => command.shown?.(editor));

function editing(design: Design, pieceId: string) {
  const editor = new TestEditor(design);
  const objectIds = design.placements.filter(each => each.pieceId === pieceId).map(({ objectId }) => objectId);
  editor.select({ kind: 'objects', objectIds });
  return editor;
}

const lakeScene = () => scene(40, ['still-lake', 20, 25], ['canoe', 20, 25], ['red-fox', 22, 20]);

it('scenery is dropped in one undo step, and comes back in its place however the subject was turned', () => {
  const editor = editing(lakeScene(), 'hull');
  editor.press(objects.flip('x'), objects.quarterTurn);
  const whole = editor.saved;
  expect(offered(editor)).toEqual([drop]);
  editor.press(drop);
  expect(editor.steps).toEqual(['Flip Canoe', 'Rotate Canoe', 'Drop scenery of Canoe']);
  expect(piecesOfCanoe(editor.saved)).toEqual(expect.arrayContaining(['hull', 'paddle']));
  expect(piecesOfCanoe(editor.saved).filter(id => /lake|ripple|reeds/.test(id))).toEqual([]);

  expect(offered(editor)).toEqual([restore]);
  editor.press(restore);
  expect(lookOf(readDesign(editor.saved))).toEqual(lookOf(whole));
});

it('restored scenery follows the subject, not a piece that was moved by itself', () => {
  const editor = editing(lakeScene(), 'hull');
  editor.press(drop);
  const placements = editor.saved.placements.map(each => (each.pieceId === 'inside' ? { ...each, x: 3 } : each));
  const moved = editing({ ...editor.saved, placements }, 'hull');
  moved.press(restore);
  expect(moved.saved.placements.filter(({ x }) => x === 3)).toHaveLength(1);
  expect(
    moved.saved.placements.filter(({ motifId, pieceId }) => motifId === 'canoe' && pieceId === 'lake'),
  ).toMatchObject([{ x: 20 }]);
});

it('scenery that was cut in two is dropped too, and comes back once', () => {
  const editor = editing(scene(40, ['canoe', 20, 25]), 'hull');
  const before = piecesOfCanoe(editor.saved);
  const lake = editor.state.selected.filter(({ piece }) => piece.pieceId === 'lake');
  const points = [0, 40].map(y => ({ x: 20, y }));
  editor.edit('Cut', ({ design, newId }) => cutAlong(design, lake, { points, tremorIn: 0.05 }, newId).design);
  expect(editor.saved.ownMotifs).toHaveLength(2);

  editor.press(drop, restore);
  expect(editor.saved.placements.map(({ pieceId }) => pieceId).sort()).toEqual(before.sort());
});

it('neither is offered for a motif with no scenery, or for a piece that was broken off', () => {
  expect(offered(editing(scene(20, ['circle', 10, 10]), 'circle'))).toEqual([]);
  const editor = editing(scene(20, ['canoe', 10, 10]), 'hull');
  editor.press(objects.split);
  expect([...offered(editing(editor.saved, 'hull')), ...offered(editing(editor.saved, 'lake'))]).toEqual([]);
});

it.each(['grassy-point', 'grassy-bank'])('the %s tucks under the borders as other land does', id => {
  const editor = new TestEditor(scene(20));
  const motif = editor.state.catalog.motif(id);
  if (motif) placeMotif(editor, motif);
  expect(objectsIn(editor.saved)).toMatchObject([{ motifId: id, underBorders: true }]);
});
