import { randomUUID } from 'node:crypto';
import * as core from '@pressleaf/core';
import { applyLettering, previewLettering, selectedLettering } from '../../src/domain/editor/lettering';
import { placeMotif } from '../../src/domain/editor/placeMotif';
import { catalog, scene } from '../support/scenes';
import { near, TestEditor } from './TestEditor';

const [serif, , script] = catalog.alphabets as [core.Alphabet, core.Alphabet, core.Alphabet];

function lettered(text: string, alphabet = serif, arcDeg = 0, design = scene(30)) {
  const editor = new TestEditor(design);
  expect(core.runWhole(applyLettering(editor, { text, alphabet, arcDeg }))).toBeUndefined();
  return editor;
}

const selectedWords = (editor: TestEditor) =>
  selectedLettering(editor.state, catalog.alphabets) as core.PlacedLettering;
const placementsIn = (editor: TestEditor) => editor.state.selected.map(piece => piece.placement);
const isInBlock = ({ state }: TestEditor) =>
  core.boxContainsBox(core.blockBox(state.design), core.boundsOf(state.selected));

function retype(editor: TestEditor, change: Partial<core.Words>) {
  const old = selectedWords(editor);
  return core.runWhole(applyLettering(editor, { ...old, ...change }, old));
}

describe.each(catalog.alphabets)('$title', alphabet => {
  test('takes the quotation marks, dashes and ellipsis that phones type', () => {
    const editor = lettered('„a“ ‚a‘ «a» ‹a›\r\n“a” 「a」 ‟a″ a´s\na… ‐‑‒–—―−\u200b', alphabet, 0, scene(90));
    expect(selectedWords(editor).text).toBe('„a“ ‚a‘ «a» ‹a›\n“a” "a" "a" a\'s\na... ---–—--');
  });

  test.each([
    [60, 12, 0],
    [12, 60, 180],
    [20, 20, -360],
  ])('fits a %d by %d in block with an arc of %d°', (blockWidthIn, blockHeightIn, arcDeg) => {
    const editor = lettered('Happy\nBirthday\nZoë', alphabet, arcDeg, { ...scene(30), blockWidthIn, blockHeightIn });
    expect(isInBlock(editor)).toBe(true);
    expect(editor.steps).toEqual(['Add “Happy Birthday Zoë”']);
  });

  test.each([0, 90])('retyping with an arc of %d° keeps place, size, angle and flip', arcDeg => {
    const editor = lettered('Home', alphabet, arcDeg);
    const motion = { pivot: { x: 12, y: 10 }, factor: 0.45, degrees: 25 };
    editor.edit('Move', ({ design, ids }) =>
      core.flipObjects(core.transformObjects(design, ids, motion), catalog, ids, 'x'),
    );
    const before = placementsIn(editor);
    retype(editor, { text: 'Joyful' });
    retype(editor, { text: 'Home' });
    expect(editor.steps.slice(2)).toEqual(['Change lettering to “Joyful”', 'Change lettering to “Home”']);
    expect(placementsIn(editor)).toMatchObject(
      before.map(({ scale, rotationDeg, flipH, ...at }) => ({
        ...near(at),
        scale: expect.closeTo(alphabet.joined ? 0.5 : scale),
        rotationDeg,
        flipH,
      })),
    );
    expect(core.readDesign(editor.saved)).toEqual(editor.saved);
  });
});

test('lines are centered and clear of each other, and an arch turns its letters with it', () => {
  const [g, e, accent] = lettered('g\nÉ').state.selected.map(piece => piece.bounds) as [core.Box, core.Box, core.Box];
  expect(g.bottom).toBeLessThan(accent.top);
  expect(core.boxCenter(g).x).toBeCloseTo(core.boxCenter(e).x, 0);

  const [left, middle, right] = placementsIn(lettered('HHH', serif, 120));
  expect([left?.rotationDeg, middle?.rotationDeg, right?.rotationDeg]).toEqual([325, 0, 35]);
  expect(left?.y).toBeGreaterThan(middle?.y ?? NaN);
});

test.each([
  ['Welcome', 0],
  ['Baby Nora', 0],
  ['Peace Love Joy', 120],
  ['Our Happy\nSweet Home', -90],
])('in script, %j is one cuttable piece a word', (text, arcDeg) => {
  const { selected } = lettered(text, script, arcDeg, scene(20)).state;
  expect(selected.map(({ piece }) => piece.name)).toEqual(text.split(/\s/).map(word => `word “${word}”`));
  expect(selected.flatMap(({ piece }) => core.outlineProblem(piece) ?? [])).toEqual([]);
  expect(core.countTooSmall(selected)).toBe(0);
});

test('retyping keeps fabrics, name and place in the stack, and a longer text shrinks to fit', () => {
  const editor = lettered('AB C');
  const { selection } = editor.state;
  editor.edit('Recolor', ({ design }) => ({
    ...core.setName(design, design.groups[0]?.id ?? '', 'Motto'),
    placements: design.placements.map((each, index) => ({ ...each, fabricId: ['red', 'green'][index] ?? 'gold' })),
  }));
  placeMotif(editor, catalog.motif('heart') as core.Motif);
  editor.select(selection);
  retype(editor, { text: 'HAPPY BIRTHDAY' });
  expect(placementsIn(editor).map(each => each.fabricId)).toEqual([
    'red',
    'green',
    'red',
    'green',
    'red',
    ...Array(8).fill('gold'),
  ]);
  expect([editor.selectionName, editor.state.pieces.at(-1)?.motif.id, isInBlock(editor)]).toEqual([
    'Motto',
    'heart',
    true,
  ]);
});

test('an outlined script word keeps its own fabric when it is retyped', () => {
  const editor = lettered('Joy', script);
  const outline = { widthIn: 0.25, fabricId: 'red' };
  editor.edit('Outline', ({ design, newId }) => core.addOutline(design, editor.state.selected, outline, newId));
  retype(editor, { text: 'Love' });
  expect(placementsIn(editor).map(each => each.fabricId)).toEqual(['indigo']);
});

test('a word stays in its group when it is retyped', () => {
  const editor = lettered('Fox', serif, 0, scene(30, ['heart', 5, 5]));
  editor.select(core.selectionOf(editor.saved.placements));
  editor.edit('Group', ({ design, ids }) => core.groupObjects(design, ids, core.plainGroup(randomUUID())));
  retype(editor, { text: 'Wolf', alphabet: script });
  expect(editor.state.selected.map(({ motif }) => motif.title)).toEqual(['Heart', '“Wolf”']);
  expect(core.unitsOf(editor.saved, editor.state.pieces)).toHaveLength(1);
});

test('a word from release 1.0.0 is read back from its letters, even turned and flipped', () => {
  const editor = lettered('To Zoë, AVA & I');
  editor.edit('Turn', ({ design, ids }) => ({
    ...core.flipObjects(
      core.transformObjects(design, ids, { pivot: { x: 15, y: 15 }, degrees: 130 }),
      catalog,
      ids,
      'y',
    ),
    groups: [],
  }));
  const [first, last] = [0, -1].map(end => placementsIn(editor).at(end)) as [core.Placement, core.Placement];
  expect(selectedWords(editor)).toMatchObject({ text: 'To Zoë, AVA & I', alphabet: serif });
  retype(editor, { text: 'Z' });
  expect(placementsIn(editor)).toMatchObject([
    { ...near(core.midpoint(first, last), 0), scale: first.scale, rotationDeg: 230, flipV: true },
  ]);
});

test('a refused or unchanged text makes no step, and the preview shows letters that are too small to cut', () => {
  const editor = lettered('Home', serif, 0, scene(12));
  expect(retype(editor, { text: 'I ♥ you' })).toBe('This alphabet has no ♥');
  expect(retype(editor, { text: 'a\n'.repeat(9) })).toBe('Use at most 8 lines');
  expect(retype(editor, { text: 'W'.repeat(40) })).toMatch('do not fit');
  expect(retype(editor, {})).toBeUndefined();
  expect(editor.steps).toHaveLength(1);
  const { pieces } = previewLettering(editor, { text: 'There is no place like home', alphabet: serif });
  expect(core.countTooSmall(pieces)).toBeGreaterThan(0);
});
