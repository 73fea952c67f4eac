import { COLORWAYS, fabricCount, fabricIdsOf, type Colorway } from '@pressleaf/core';
import { pinSelection } from '../../src/domain/editor/commands/colorCommands';
import { openPanel } from '../../src/domain/editor/commands/navigationCommands';
import { catalog, fabricsOfMotif, scene, spotOn } from '../support/scenes';
import { TestEditor } from './TestEditor';

const design = scene(40, ['oak-tree', 10, 20], ['great-blue-heron', 30, 20]);
const [oak, heron] = [spotOn(design, 0), spotOn(design, 1)];
const named = (name: string) => COLORWAYS.find(colorway => colorway.name === name) as Colorway;

function start() {
  const editor = new TestEditor(design);
  editor.recoloring.changeSettings({ fabrics: catalog.fabrics });
  const changed = () => [
    ...(editor.saved.backgroundFabricId === design.backgroundFabricId ? [] : ['background']),
    ...['oak-tree', 'great-blue-heron'].filter(
      id => `${fabricsOfMotif(editor.saved, id)}` !== `${fabricsOfMotif(design, id)}`,
    ),
  ];
  return { editor, recoloring: editor.recoloring, changed };
}

it('colorways replace each other as one step, and spare animals until told otherwise', () => {
  const { editor, recoloring, changed } = start();
  editor.press(openPanel('colorways'));
  recoloring.tryColorway(named('Greens'));
  expect(changed()).toEqual(['background', 'oak-tree', 'great-blue-heron']);
  recoloring.tryColorway(named('Autumn'));
  expect(changed()).toEqual(['background', 'oak-tree']);
  recoloring.changeSettings({ keepCreatures: false });
  expect(changed()).toContain('great-blue-heron');
  expect(editor.steps).toEqual(['Colorway: Autumn']);
  editor.travel(-1);
  recoloring.changeSettings({ keepCreatures: true });
  expect(editor.saved).toEqual(design);
});

it('a colorway goes on the selection, even a lone animal, or on the whole quilt', () => {
  const { editor, recoloring, changed } = start();
  editor.tapAt(heron);
  editor.press(openPanel('colorways'));
  recoloring.tryColorway(named('Night'));
  expect(changed()).toEqual(['great-blue-heron']);
  recoloring.changeSettings({ wholeQuilt: true });
  expect(changed()).toEqual(['background', 'oak-tree']);
});

it('a tap pins an object and gives it its fabrics back, and a pinned fabric is spared too', () => {
  const { editor, recoloring, changed } = start();
  editor.press(openPanel('colorways'));
  recoloring.tryColorway(named('Winter'));
  editor.tapAt(oak);
  expect(changed()).toEqual(['background']);
  expect(editor.steps).toEqual(['Pin Oak Tree', 'Colorway: Winter']);
  editor.fingers.press(editor.handle('pin')).release();
  recoloring.toggleFabricPin(design.backgroundFabricId);
  expect(changed()).toEqual(['oak-tree']);
});

it('Fewer fabrics is one step, goes back up without loss, and stops at what is pinned', () => {
  const { editor, recoloring, changed } = start();
  editor.tapAt(heron);
  editor.press(pinSelection, openPanel('fewerFabrics'));
  recoloring.tryFabricCount(2);
  const heronFabrics = new Set(fabricsOfMotif(design, 'great-blue-heron'));
  expect(new Set(fabricIdsOf(editor.saved))).toEqual(heronFabrics);
  expect(changed()).not.toContain('great-blue-heron');
  expect(editor.steps).toEqual(['Pin Great Blue Heron', `Reduce to ${heronFabrics.size} fabrics`]);
  recoloring.toggleFabricPin(design.backgroundFabricId);
  expect(changed()).toEqual(['oak-tree']);
  recoloring.tryFabricCount(fabricCount(design));
  expect(changed()).toEqual([]);
});
