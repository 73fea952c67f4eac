import { asOwnMotif, savedMotif, type OwnFabric } from '@pressleaf/core';
import { nextId } from '@pressleaf/core/test';
import { tryFabric } from '../../src/domain/editor/panels/fabricChoice';
import { placeMotif } from '../../src/domain/editor/placeMotif';
import { catalog, scene, spotOn } from '../support/scenes';
import { TestEditor } from './TestEditor';

const GINGHAM = { id: 'own-gingham', name: 'Gingham', color: '#aa3344', repeatIn: 4, pictureId: 'a'.repeat(64) };

function withShelf(editor: TestEditor, fabric: OwnFabric = GINGHAM) {
  editor.setLibrary({ ...catalog, ownFabrics: new Map([[fabric.id, fabric]]) });
  return editor;
}

test("a design takes a copy of a shelf's fabric, which changes only when the fabric is picked again", () => {
  const editor = withShelf(new TestEditor(scene(20)));
  tryFabric(editor, GINGHAM.id);
  editor.keepTries();
  withShelf(editor, { ...GINGHAM, repeatIn: 8 }).edit('Rename', ({ design }) => ({ ...design, name: 'Picnic' }));
  expect(editor.saved.ownFabrics).toEqual([GINGHAM]);
  tryFabric(editor, GINGHAM.id);
  expect(editor.saved.ownFabrics).toEqual([{ ...GINGHAM, repeatIn: 8 }]);
  editor.travel(-3);
  expect(editor.saved.ownFabrics).toEqual([]);
});

test('a saved motif brings its outlines and its own fabrics into another design, once', () => {
  const first = withShelf(new TestEditor(scene(20, ['simple-tulip', 10, 10])));
  first.panels.openFabrics();
  first.tapAt(spotOn(first.saved, 0));
  tryFabric(first, GINGHAM.id);
  const details = { id: nextId(), name: 'My tulip', addedAt: '2028-01-01T00:00:00.000Z' };
  const motif = asOwnMotif(savedMotif(first.saved, first.state.selected, details));

  const second = withShelf(new TestEditor(scene(20)));
  placeMotif(second, motif);
  placeMotif(second, motif);
  expect(second.saved).toMatchObject({ ownMotifs: [motif], ownFabrics: [GINGHAM] });
  expect(second.state.pieces).toHaveLength(2 * motif.pieces.length);
});
