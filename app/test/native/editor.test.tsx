import 'react-native-gesture-handler/jestSetup';
import { addMotif } from '@pressleaf/core';
import { emptyDesign, nextId } from '@pressleaf/core/test';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { act, create, type ReactTestInstance, type ReactTestRenderer } from 'react-test-renderer';
import { currentCatalog } from '../../src/data/catalog';
import { designStore } from '../../src/data/designs';
import { readContent } from '../../src/data/designs/records';
import { createApp } from '../../src/infrastructure/createApp';
import { boundedCameraAt } from '../../src/domain/editor/canvas/camera';
import { transformStyle, inverseTransformStyle } from '../../src/presentation/components/editor/canvas/transformStyles';
import { provideTestServices } from '../support/services';

// The whole app on React Native's own JavaScript, with libraries' own Jest mocks for their native halves.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const services = provideTestServices({ captureSvg: () => new Promise(() => undefined) });
const App = createApp(services);
const backHandlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
let screen: ReactTestRenderer;
let designId: string;

type PropsTest = (props: ReactTestInstance['props']) => unknown;
const views = (test: PropsTest) => screen.root.findAll(node => Boolean(test(node.props)));
const view = (test: PropsTest) => screen.root.find(node => Boolean(test(node.props)));
const shows = (text: string) => views(props => props.children === text).length > 0;
const tap = (name: string) =>
  act(async () => view(props => props.onPress && props['aria-label']?.split(',')[0] === name).props.onPress());
const pressBack = () => act(async () => [...backHandlers].reverse().some(handle => handle({} as never)));
const layOut = (testID: string, height: number) =>
  act(async () =>
    view(props => props.testID === testID).props.onLayout({ nativeEvent: { layout: { width: 390, height } } }),
  );
const stored = async () => (await readContent(services.storage, designId))?.design;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  const tulip = currentCatalog().motif('simple-tulip');
  if (!tulip) throw new Error('The catalog has no tulip');
  const { design } = addMotif(emptyDesign({ backgroundFabricId: 'dawn' }), tulip, { x: 10, y: 10 }, nextId);
  designId = design.id;
  designStore().create(design);
  screen = await act(async () => create(<App />));
  await act(async () => view(props => props.route?.name === 'Home').props.navigation.navigate('Editor', { designId }));
  await layOut('workbench', 700);
  await layOut('canvas', 500);
});

afterEach(async () => {
  await act(async () => screen.unmount());
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it("Android's back button closes a panel, then ends a tool, then leaves", async () => {
  await tap('Select several');
  await tap('Borders');
  const state = () => ['Add border', 'Tap objects to select them', 'Motifs'].map(shows);
  expect(state()).toEqual([true, true, true]);
  await pressBack();
  expect(state()).toEqual([false, true, true]);
  await pressBack();
  expect(state()).toEqual([false, false, true]);
  await pressBack();
  expect(state()).toEqual([false, false, false]);
});

it('trying a fabric puts the keyboard away, so that the quilt shows', async () => {
  await tap('Fabric');
  await tap('Closer look at First Light');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('Use this fabric');
  expect(dismiss).toHaveBeenCalled();
});

it('a number being typed is entered when its panel closes, and undoes no nudge made meanwhile', async () => {
  for (const name of ['Select several', 'Select all', 'Arrange', 'Wreath']) await tap(name);
  await act(async () => view(props => props['aria-label'] === 'Size of each').props.onChangeText('20'));
  // On a phone, tapping a button leaves the focus in the field.
  await tap('Increase repeats');
  await pressBack();
  await act(() => designStore().flush());
  const placements = (await stored())?.placements ?? [];
  expect(new Set(placements.map(({ objectId }) => objectId)).size).toBe(9);
  expect(new Set(placements.map(({ scale }) => scale))).toEqual(new Set([0.2]));
});

it('an error in a touch handler saves the open design and offers a way back', async () => {
  const fault = new Error('A fault');
  jest.spyOn(console, 'error').mockReturnValue();
  await tap('Borders');
  await tap('Add border');
  expect((await stored())?.borders).toHaveLength(0);

  await act(async () => ErrorUtils.getGlobalHandler()(fault, true));
  expect(shows('Your designs are saved on this device.')).toBe(true);
  expect((await stored())?.borders).toHaveLength(1);
  expect(services.crashReports.report).toHaveBeenCalledWith(fault);

  await tap('Back to My Designs');
  expect(shows('New Design')).toBe(true);
});

it('asks for tiles at a size that iOS decodes sharply, each clipped by a path that exists', () => {
  const nodes = (type: string) => screen.root.findAll(node => node.type === type).map(node => node.props);
  const clipNames = nodes('RNSVGClipPath').map(clip => clip.name);
  const clipped = [...nodes('RNSVGImage'), ...nodes('RNSVGGroup')].flatMap(node => node.clipPath ?? []);
  expect(clipNames.length).toBeGreaterThan(1);
  expect([...new Set(clipped)].sort()).toEqual(clipNames.sort());
  expect(Math.min(...nodes('RNSVGImage').map(image => image.width))).toBeGreaterThan(100);
});

it.each([0, Infinity])('at the zoom nearest %d, no view is shrunk to what Android takes for flat', scale => {
  const [corner, quilt] = [
    { x: 0, y: 0 },
    { left: 0, top: 0, right: 200, bottom: 200 },
  ];
  const camera = boundedCameraAt(corner, corner, scale, quilt, { width: 320, height: 64 });
  for (const transform of [transformStyle(camera), inverseTransformStyle(camera)]) {
    // The least determinant in React Native's MatrixMathHelper.
    expect(Object.assign({}, ...(transform as object[])).scale ** 2).toBeGreaterThan(1e-5);
  }
});
