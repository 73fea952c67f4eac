import * as core from '@pressleaf/core';
import { startTool } from '../../src/domain/editor/commands/navigationCommands';
import { drawTool } from '../../src/domain/editor/tools/drawTool';
import { selectTool } from '../../src/domain/editor/tools/selectTool';
import { cutOutTool } from '../../src/domain/editor/tools/shaping/cutOutTool';
import { cutTool } from '../../src/domain/editor/tools/shaping/cutTool';
import { joinTool } from '../../src/domain/editor/tools/shaping/joinTool';
import { outlineTool } from '../../src/domain/editor/tools/shaping/outlineTool';
import { reshapeTool } from '../../src/domain/editor/tools/shaping/reshapeTool';
import { scene, spotOn } from '../support/scenes';
import { near, plus, TestEditor } from './TestEditor';

const at = (x: number, y: number) => ({ x, y });
const fox = scene(20, ['red-fox', 10, 10]);
const areas = ({ state }: TestEditor) => state.pieces.map(piece => Math.round(core.areaOf(piece)));
const pointKinds = ({ tool }: TestEditor) => tool.overlay.handles?.map(({ kind }) => kind).sort();

function tapBox(editor: TestEditor, left: number, top: number, right: number, bottom: number) {
  for (const corner of [...core.boxRing({ left, top, right, bottom }), at(left, top)]) editor.tapAt(corner);
}

function drawing(...controls: string[]) {
  const editor = new TestEditor(scene(20));
  editor.press(startTool(drawTool), ...controls);
  return editor;
}

function withWall() {
  const editor = drawing('Corners');
  tapBox(editor, 5, 5, 15, 15);
  return editor;
}

describe('Draw', () => {
  it('stays on, gives each shape a fabric that shows, and uses it again where it can', () => {
    const editor = withWall();
    tapBox(editor, 6, 7, 8, 9);
    tapBox(editor, 12, 7, 14, 9);
    expect(editor.steps).toEqual(Array(3).fill('Draw a shape'));
    expect(editor.saved.placements.map(({ fabricId }) => fabricId)).toEqual(['red', 'indigo', 'indigo']);
  });

  it('squares up corners, takes one back, and keeps an unfinished shape on Done', () => {
    const editor = drawing('Corners');
    for (const corner of [at(5, 5), at(15, 5.3), at(14.7, 15), at(2, 2)]) editor.tapAt(corner);
    editor.press('Undo corner');
    editor.drag(at(8, 12), at(5.2, 15.3));
    editor.tool.finish();
    expect(areas(editor)).toEqual([100]);
  });

  it('closes half a shape when it comes back to the mirror line, wherever that was slid', () => {
    const editor = drawing('Corners', 'Mirror');
    editor.fingers.drag(editor.handle('stretch'), editor.onScreen(at(7, 0)));
    for (const corner of [at(7.2, 4), at(3, 12), at(6.8, 12)]) editor.tapAt(corner);
    expect(areas(editor)).toEqual([32]);
  });

  it('makes land of strokes from edge to edge, and nothing of a pinch', () => {
    const editor = drawing();
    editor.drag(at(0.5, 10), at(9, 8), at(19.5, 11));
    editor.drag(at(19.5, 14), at(0.5, 15));
    editor.fingers
      .press(at(100, 200))
      .slide([at(114, 200)])
      .press(at(200, 200))
      .release();
    expect([editor.steps, editor.messages]).toEqual([['Draw land', 'Draw land'], []]);
    expect(editor.saved.placements.map(({ fabricId }) => fabricId)).toEqual(['moss', 'forest']);
  });
});

describe('Reshape', () => {
  it('adds, drags, sharpens and removes a point, and an undo brings the points back', () => {
    const editor = withWall();
    editor.press(startTool(reshapeTool));
    editor.tapAt(at(10, 5.3));
    expect([pointKinds(editor)?.length, editor.steps.length]).toEqual([5, 1]);
    editor.drag(at(10, 5), at(10, 2));
    expect(areas(editor)).toEqual([120]);
    editor.press('Make sharp');
    expect([areas(editor), pointKinds(editor)]).toEqual([[115], Array(5).fill('sharpPoint')]);
    editor.press('Remove');
    expect([areas(editor), pointKinds(editor)?.length]).toEqual([[100], 4]);
    editor.travel(-2);
    expect(editor.handle('smoothPoint')).toEqual(near(editor.onScreen(at(10, 2))));
    expect(editor.steps.at(-1)).toBe('Reshape Drawn Shape');
  });

  it('asks which piece of a motif is meant, and restores it on another device', () => {
    const editor = new TestEditor(fox);
    editor.tapAt(spotOn(fox));
    editor.press(startTool(reshapeTool));
    expect(editor.tool.state.bar?.prompt).toMatch(/^Tap the piece/);
    editor.tapAt(spotOn(fox));
    editor.fingers.drag(editor.handle('smoothPoint'), plus(editor.handle('smoothPoint'), 8, 8));
    expect(editor.saved.ownMotifs).toHaveLength(1);

    const other = new TestEditor(core.readDesign(JSON.parse(JSON.stringify(editor.saved))));
    other.select(editor.state.selection);
    expect(other.selectionName).toMatch(/^Red Fox: /);
    other.press(startTool(reshapeTool), 'Restore shape');
    expect(other.saved).toEqual(fox);
  });
});

it('Cut divides a shape, and Join mends it', () => {
  const editor = withWall();
  editor.press(startTool(cutTool));
  editor.drag(at(10, 2), at(10, 9));
  expect(editor.messages).toEqual([expect.stringContaining('right across')]);
  editor.drag(at(3, 8), at(17, 8));
  expect(editor.selectionName).toBe('Drawn Shape: upper shape');
  editor.press(startTool(joinTool));
  editor.tapAt(at(10, 12));
  editor.press('Join 2 pieces');
  expect([areas(editor), editor.selectionName]).toEqual([[100], 'Drawn Shape']);
  expect(editor.steps.slice(1)).toEqual(['Cut Drawn Shape', 'Join 2 pieces']);
});

it('Cut goes through all of a motif, or only one piece', () => {
  const added = (...controls: string[]) => {
    const editor = new TestEditor(fox);
    editor.tapAt(spotOn(fox));
    editor.press(startTool(cutTool), ...controls);
    editor.drag(at(1, 10), at(8, 10), at(12, 10), at(19, 10));
    return new Set(editor.saved.ownMotifs.map(({ original }) => original?.pieceId)).size;
  };
  expect(added()).toBeGreaterThan(1);
  expect(added('One piece')).toBe(1);
});

it('after a cut through all of a motif, Delete takes the whole side that is tapped, or with One piece only that', () => {
  const afterDeleting = (...controls: string[]) => {
    const editor = new TestEditor(fox);
    editor.tapAt(spotOn(fox));
    editor.press(startTool(cutTool));
    editor.drag(at(1, 10), at(8, 10), at(12, 10), at(19, 10));
    const before = editor.state.pieces;
    editor.tapAt(spotOn(fox, 0, 'tail'));
    editor.press(...controls, 'Delete');
    const { pieces } = editor.state;
    return { before, pieces, steps: editor.steps };
  };
  const { before, pieces, steps } = afterDeleting();
  const above = before.filter(({ bounds }) => core.boxCenter(bounds).y < 10);
  expect(pieces.map(piece => piece.placement.id)).toEqual(above.map(piece => piece.placement.id));
  expect(steps).toEqual(['Cut Red Fox', `Delete ${before.length - above.length} pieces`]);
  expect(afterDeleting('One piece').pieces).toHaveLength(before.length - 1);
});

describe('Delete in Cut takes only the tapped piece', () => {
  const foxes = scene(40, ['red-fox', 10, 10], ['red-fox', 30, 10]);
  const cutFirstFox = () => {
    const editor = new TestEditor(foxes);
    editor.tapAt(spotOn(foxes));
    editor.press(startTool(cutTool));
    editor.drag(at(1, 10), at(15, 10), at(25, 10), at(39, 10));
    return editor;
  };
  const deletedAt = (editor: TestEditor, spot: core.Point) => {
    const before = editor.state.pieces.length;
    editor.tapAt(spot);
    editor.press('Delete');
    return before - editor.state.pieces.length;
  };

  it('once the other side is gone', () => {
    const editor = cutFirstFox();
    expect(deletedAt(editor, spotOn(foxes, 0, 'tail'))).toBeGreaterThan(1);
    expect(deletedAt(editor, spotOn(foxes, 0, 'nose'))).toBe(1);
  });

  it('in an object that the line crossed but did not cut', () => {
    expect(deletedAt(cutFirstFox(), spotOn(foxes, 1, 'tail'))).toBe(1);
  });
});

it('Cut out makes a window in what lies behind, unless that is locked', () => {
  const editor = withWall();
  const wallIds = core.selectedIds(editor.state.selection);
  tapBox(editor, 7, 7, 10, 10);
  editor.edit('Lock', ({ design }) => core.setLocked(design, wallIds, true));
  editor.press(startTool(cutOutTool));
  expect(() => editor.press('Cut it out')).toThrow('cannot be pressed');
  editor.travel(-1);
  editor.press('Cut it out');
  expect([areas(editor), editor.tool.state.factory]).toEqual([[91], selectTool]);
});

it('Outline tries widths as one undo step, and Cancel leaves none', () => {
  const editor = new TestEditor(fox);
  editor.tapAt(spotOn(fox));
  editor.press(startTool(outlineTool), '½ in', 'Cancel');
  expect([editor.saved, editor.steps, editor.tool.state.factory]).toEqual([fox, [], selectTool]);
  const { left } = core.boundsOf(editor.state.pieces);
  editor.press(startTool(outlineTool), '½ in');
  editor.tool.finish();
  expect([editor.steps, editor.selectionName]).toEqual([['Outline Red Fox'], 'Red Fox: outline']);
  expect(core.boundsOf(editor.state.pieces).left).toBeCloseTo(left - 0.5, 1);
});
