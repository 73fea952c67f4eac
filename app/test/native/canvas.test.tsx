import 'react-native-gesture-handler/jestSetup';
import { EMPTY_HISTORY, fabricIdsOf, selectPiece, transformObjects, type Design } from '@pressleaf/core';
import { nextId } from '@pressleaf/core/test';
import { starters } from '@pressleaf/library/catalog/starters';
import type { ReactElement } from 'react';
import { Image, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { act, create, type ReactTestInstance, type ReactTestRenderer } from 'react-test-renderer';
import { catalogStore, currentCatalog } from '../../src/data/catalog';
import { Editor } from '../../src/domain/editor/Editor';
import EditorCanvas from '../../src/presentation/components/editor/canvas/EditorCanvas';
import { MOST_PRINTS } from '../../src/presentation/components/quilt/prints';
import QuiltCapture from '../../src/presentation/components/quilt/QuiltCapture';
import QuiltPicture from '../../src/presentation/components/quilt/QuiltPicture';
import { provideTestServices } from '../support/services';

// Counts what react-native-svg's own JavaScript hands to its native half.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

const captureSvg = jest.fn(async () => 'png');
provideTestServices({ captureSvg });
const bundled = currentCatalog();
const starter = (name: string) => starters.find(each => each.name === name)?.design() as Design;
let screen: ReactTestRenderer;

const render = async (element: ReactElement) => void (screen = await act(async () => create(element)));
const nodes = (type = '', within: ReactTestInstance = screen.root) =>
  within.findAll(node => typeof node.type === 'string' && node.type.startsWith(`RNSVG${type}`));
const downloadEveryFabric = () => catalogStore.state.setState({ fabricTile: id => ({ uri: `file:///${id}.jpg` }) });

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation(source => source as never);
});

afterEach(async () => {
  await act(async () => screen.unmount());
  catalogStore.state.setState(bundled, true);
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('the canvas', () => {
  let editor: Editor;
  const layers = () => nodes('SvgView').filter(svg => nodes('Defs', svg).length > 0);
  const looksOf = (svg: ReactTestInstance) =>
    JSON.stringify(nodes('', svg).map(({ props: { children: _children, ref: _ref, ...props } }) => props));
  /** A phone paints a whole Svg again when any of its props change. */
  async function layersPaintedBy(action: () => void) {
    const before = layers().map(looksOf);
    await act(async () => action());
    return layers().filter(svg => !before.includes(looksOf(svg))).length;
  }
  const resize = (height: number) => () => editor.view.resize({ width: 390, height }, 0);
  const fingers = (gap: number, y = 300) => [-1, 1].map(side => ({ id: side, x: 195 + (side * gap) / 2, y }));

  beforeEach(async () => {
    const host = { newId: nextId, save: jest.fn(), notify: jest.fn() };
    editor = new Editor({ design: starter('Autumn Fox Wreath'), history: EMPTY_HISTORY }, bundled, host);
    await render(
      <GestureHandlerRootView>
        <EditorCanvas editor={editor} topInset={0} />
      </GestureHandlerRootView>,
    );
    await act(async () => resize(600)());
  });

  it('shares clips and tiles, where each piece would otherwise take four nodes', () => {
    const pieces = editor.state.pieces.length;
    expect(nodes('Image').length).toBeGreaterThan(pieces / 2);
    expect(nodes('ClipPath').length).toBeLessThan(0.6 * pieces);
    expect(nodes().length).toBeLessThan(2.6 * pieces);
  });

  it('paints nothing again for a panel, in mid-pinch or for a short pan', async () => {
    const { touches } = editor;
    expect(await layersPaintedBy(resize(200))).toBe(0);
    expect(await layersPaintedBy(resize(600))).toBe(0);
    const pinchAndPause = () => {
      touches.down(fingers(100));
      touches.move(fingers(200));
      jest.advanceTimersByTime(1000);
    };
    expect(await layersPaintedBy(pinchAndPause)).toBe(0);
    expect(await layersPaintedBy(() => touches.up(fingers(200)))).toBe(layers().length);
    const pan = () => {
      touches.down(fingers(100));
      touches.move(fingers(100, 350));
      touches.up(fingers(100, 350));
    };
    expect(await layersPaintedBy(pan)).toBe(0);
  });

  it('keeps the stack in order around any selection, and mounts only the smaller side of its layer afresh', async () => {
    const { design } = editor.state;
    const shownOutlines = () =>
      nodes('Group')
        .filter(group => group.props.display === 'inline')
        .flatMap(group => nodes('Path', group).map(path => path.props.d));
    const [inOrder, mounted] = [shownOutlines(), new Set(nodes('Path'))];
    const inSecondLayer = nodes('Path', layers()[1]).length;
    const select = (index: number) =>
      act(async () => editor.select(selectPiece(design, design.placements[index] as never)));
    await select(72);
    const fresh = layers().flatMap(svg => nodes('Path', svg).filter(path => !mounted.has(path)));
    expect(fresh.length).toBeLessThan(inSecondLayer / 2);
    expect(shownOutlines()).toEqual(inOrder);
    for (const index of [120, 0]) {
      await select(index);
      expect(shownOutlines()).toEqual(inOrder);
    }
  });

  it("paints only the selection's layer when it is moved", async () => {
    const { design } = editor.state;
    await act(async () => editor.select(selectPiece(design, design.placements[100] as never)));
    const move = () => editor.edit('Move', ({ ids }) => transformObjects(design, ids, { shift: { x: 1, y: 2 } }));
    expect(await layersPaintedBy(move)).toBe(1);
  });
});

describe('downloaded fabrics', () => {
  const picture = (design: Design) => render(<QuiltPicture design={design} maxWidth={4000} maxHeight={4000} />);
  beforeEach(downloadEveryFabric);

  it('have one image node each, which every tile refers to', async () => {
    const design = starter('Heron Lake');
    await picture(design);
    const images = nodes('Image').map(({ props }) => props);
    expect(images.map(image => image.src.uri).sort()).toEqual(
      fabricIdsOf(design)
        .map(id => `file:///${id}.jpg`)
        .sort(),
    );
    expect(new Set(nodes('Use').map(({ props }) => props.href))).toEqual(new Set(images.map(image => image.name)));
    expect(Math.min(...images.map(image => image.width))).toBeGreaterThan(100);
  });

  it("are no more in one Svg than Android's cache holds, and the background is among them", async () => {
    const design = starter('Heron Lake');
    const placements = design.placements.map((each, index) => ({
      ...each,
      fabricId: bundled.fabrics[index]?.id ?? '',
    }));
    await picture({ ...design, placements });
    const sources = nodes('Image').map(({ props }) => props.src.uri);
    expect(sources).toHaveLength(MOST_PRINTS);
    expect(sources).toContain(`file:///${design.backgroundFabricId}.jpg`);
  });
});

describe('a capture', () => {
  const onCapture = jest.fn();
  const start = () => render(<QuiltCapture design={starter('First Tulips')} longSidePx={480} onCapture={onCapture} />);
  const load = (images: ReactTestInstance[]) => act(async () => images.forEach(image => image.props.onLoad()));

  it.each([
    ['ios', 'bundled', () => nodes('Image')],
    ['ios', 'downloaded', () => nodes('Image')],
    ['android', 'bundled', () => screen.root.findAllByType(Image)],
  ] as const)('on %s is taken as soon as the last %s image has loaded', async (system, kind, images) => {
    jest.replaceProperty(Platform, 'OS', system);
    if (kind === 'downloaded') downloadEveryFabric();
    await start();
    await load([...images().slice(1), ...images().slice(1)]);
    await act(async () => jest.advanceTimersByTime(2000));
    expect(captureSvg).not.toHaveBeenCalled();
    await load(images());
    expect(onCapture.mock.calls).toEqual([[expect.anything(), true]]);
    await act(async () => jest.advanceTimersByTime(60_000));
    expect(captureSvg).toHaveBeenCalledTimes(1);
  });

  it('is taken once, and marked as incomplete, if an image does not load in time', async () => {
    await start();
    await act(async () => jest.advanceTimersByTime(60_000));
    await load(nodes('Image'));
    expect(onCapture.mock.calls).toEqual([[expect.anything(), false]]);
  });
});
