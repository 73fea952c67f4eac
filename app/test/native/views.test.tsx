import '@shopify/flash-list/jestSetup';
import { createRef, type ReactElement } from 'react';
import { PixelRatio, Platform, ScrollView, TextInput, View } from 'react-native';
import Svg from 'react-native-svg';
import Video from 'react-native-video';
import { act, create } from 'react-test-renderer';
import { captureSvg } from '../../src/infrastructure/adapters/captureSvg';
import PdfView from '../../src/infrastructure/adapters/PdfView';
import VideoView from '../../src/infrastructure/adapters/VideoView';
import Field from '../../src/presentation/components/common/forms/Field';
import SliderRow from '../../src/presentation/components/common/forms/SliderRow';
import TileList, { type TileListProps } from '../../src/presentation/components/picker/TileList';
import { nativeSvg } from './support/nativeModules';

// The test renderer has no native views to send a command to.
const mockCommand = jest.fn();
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: (_view: unknown, ...command: unknown[]) => mockCommand(...command),
  findNodeHandle: () => 1,
}));

async function render(element: ReactElement) {
  const screen = await act(async () => create(element));
  /** Sends an event as the native view would. */
  const send = (handler: string, nativeEvent: object) =>
    act(async () =>
      screen.root.find(node => typeof node.type === 'string' && node.props[handler]).props[handler]({ nativeEvent }),
    );
  return { screen, send };
}

describe('the PDF view', () => {
  const props = { uri: 'file:///my%20documents/1.pdf', onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() };

  it('reports the page count, and a file that will not open', async () => {
    const { send } = await render(<PdfView {...props} page={1} />);
    await send('onChange', { message: 'loadComplete|14|612|792' });
    await send('onChange', { message: 'error|Load pdf failed' });
    expect(props.onLoad).toHaveBeenCalledWith(14);
    expect(props.onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
  });

  const nativePage = (screen: ReturnType<typeof create>) =>
    screen.root.find(node => typeof node.type === 'string' && node.props.onChange).props.page;

  it('on iOS gives the native view the page that was swiped to, which it returns to after a resize', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { screen, send } = await render(<PdfView {...props} page={1} />);
    await send('onChange', { message: 'pageChanged|9|14' });
    await act(async () => screen.update(<PdfView {...props} page={9} />));
    expect(nativePage(screen)).toBe(9);
  });

  it('on Android turns to a page that is asked for with no reload, and does not fight a swipe', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Object.assign(globalThis, { nativeFabricUIManager: {} });
    const { screen, send } = await render(<PdfView {...props} page={1} />);
    await send('onChange', { message: 'pageChanged|2|14' });
    expect(props.onPageChange).toHaveBeenCalledWith(2);
    await act(async () => screen.update(<PdfView {...props} page={2} />));
    expect(nativePage(screen)).toBe(1);
    await act(async () => screen.update(<PdfView {...props} page={1} />));
    expect(mockCommand.mock.calls).toEqual([['setNativePage', [1]]]);
  });
});

it('a field for inches has Android’s number pad, with keys for fractions', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChangeText = jest.fn();
  const { screen, send } = await render(<Field label="Width" takes="inches" value="20¼" onChangeText={onChangeText} />);
  expect(screen.root.findByType(TextInput).props.keyboardType).toBe('numeric');
  await send('onFocus', {});
  await act(async () => screen.root.findByProps({ label: '½' }).props.onPress());
  expect(onChangeText).toHaveBeenCalledWith('20½');
});

describe('a slider', () => {
  const onChange = jest.fn();
  const slider = (
    <SliderRow label="Opacity" range={{ min: 10, max: 100 }} step={5} unit="%" value={100} onChange={onChange} />
  );

  it('gives the native one its range, and hears it move', async () => {
    const { screen, send } = await render(slider);
    const native = screen.root.find(node => node.type === 'RNCSlider');
    expect(native.props).toMatchObject({ minimumValue: 10, maximumValue: 100, step: 5, value: 100 });
    await send('onRNCSliderValueChange', { value: 55, fromUser: true });
    expect(onChange.mock.calls).toEqual([[55]]);
  });

  it('is moved a step at a time by VoiceOver, within its range', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { send } = await render(slider);
    for (const actionName of ['decrement', 'increment']) await send('onAccessibilityAction', { actionName });
    expect(onChange.mock.calls).toEqual([[95], [100]]);
  });
});

describe('the video view', () => {
  it.each([{ errorString: 'No network' }, { localizedDescription: 'No network' }])('reports %j', async error => {
    const onError = jest.fn();
    const { screen, send } = await render(
      <VideoView url="https://api.invalid/1.mp4" title="Fusing" onError={onError} />,
    );
    expect(screen.root.findByType(Video).props.controls).toBe(true);
    await send('onVideoError', { error });
    expect(onError).toHaveBeenCalledWith(new Error('No network'));
  });
});

describe('capturing an Svg', () => {
  const { toDataURL } = nativeSvg;
  const svg = createRef<Svg>();
  const capture = () => captureSvg(svg.current as Svg, { width: 1200, height: 799.6 });
  beforeEach(() => render(<Svg ref={svg} />));
  afterEach(() => jest.useRealTimers());

  it('on iOS asks for whole points inside the view, so that one not yet drawn has a picture too', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    toDataURL.mockImplementationOnce((_view, size, reply) => (size ? reply('iVBOR') : reply()));
    expect(await capture()).toBe('iVBOR');
    expect(toDataURL.mock.lastCall[1]).toEqual({ width: 400, height: 266 });
  });

  it('on Android asks for whole pixels', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    toDataURL.mockImplementationOnce((_view, _size, reply) => reply('iVBOR'));
    expect(await capture()).toBe('iVBOR');
    expect(toDataURL.mock.lastCall[1]).toEqual({ width: 1200, height: 800 });
  });

  it('fails on an empty answer', async () => {
    toDataURL.mockImplementationOnce((_view, _size, reply) => reply());
    await expect(capture()).rejects.toThrow('could not be captured');
  });

  it('fails when no answer comes', async () => {
    jest.useFakeTimers();
    const captured = capture();
    jest.runOnlyPendingTimers();
    await expect(captured).rejects.toThrow('could not be captured');
  });
});

// In FlashList's own setup for Jest, a list is 900 points tall and each row 100.
describe("a picker's tiles", () => {
  type Props = Partial<TileListProps<{ id: string }>>;
  const shelfOf = (length: number) => [{ items: Array.from({ length }, (_, index) => ({ id: `tile ${index}` })) }];
  const sections = shelfOf(400);
  const renderTile = ({ id }: { id: string }) => <View testID={id} />;
  const list = (props: Props) => (
    <TileList sections={sections} renderTile={renderTile} columns={4} side={92} gap={8} {...props} />
  );
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
  const wait = () => act(async () => jest.advanceTimersByTime(1000));

  async function open(first: Props = {}) {
    const { screen, send } = await render(list(first));
    return {
      isDrawn: (tile: number) => screen.root.findAllByProps({ testID: `tile ${tile}` }).length > 0,
      change: (props: Props) => act(async () => screen.update(list({ ...first, ...props }))),
      touch: () => send('onTouchStart', {}),
      scroll: (y: number) => send('onScroll', { contentOffset: { x: 0, y } }),
    };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('draws the rows in view first, and a few more a moment later', async () => {
    const { isDrawn } = await open();
    expect([35, 48].map(isDrawn)).toEqual([true, false]);
    await wait();
    await wait();
    expect([48, 200].map(isDrawn)).toEqual([true, false]);
  });

  it('reports where it was scrolled to, and opens there again', async () => {
    const onMove = jest.fn();
    await (await open({ onMove })).scroll(630);
    expect(onMove).toHaveBeenLastCalledWith({ anchor: 'tile 24', offset: 30 });
    const { isDrawn } = await open({ startAt: onMove.mock.lastCall[0] });
    expect([0, 24].map(isDrawn)).toEqual([false, true]);
    expect(scrollTo).toHaveBeenLastCalledWith({ x: 0, y: 630, animated: false });
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('returns to its start once it has settled, unless a finger moved it (%s)', async (byFinger, scrolls) => {
    const { touch, scroll } = await open({ startAt: { anchor: 'tile 300', offset: 0 } });
    await act(async () => jest.advanceTimersByTime(150));
    if (byFinger) await touch();
    await scroll(7676);
    scrollTo.mockClear();
    await wait();
    expect(scrollTo.mock.calls).toEqual(Array(scrolls).fill([{ x: 0, y: 7500, animated: false }]));
  });

  it('keeps its top tile in view when the phone is turned', async () => {
    const { isDrawn, change, scroll } = await open();
    await scroll(600);
    await change({ columns: 8 });
    expect([0, 24].map(isDrawn)).toEqual([false, true]);
    expect(scrollTo).toHaveBeenLastCalledWith({ x: 0, y: 300, animated: false });
  });

  it('shows the followed tile when the phone is turned, whatever scrolling the turn has set off', async () => {
    const { isDrawn, change, scroll } = await open({
      startAt: { anchor: 'tile 300', offset: 0 },
      followId: 'tile 300',
    });
    await scroll(600);
    await change({ columns: 8 });
    expect([24, 300].map(isDrawn)).toEqual([false, true]);
  });

  it('goes to a followed tile only if it is out of view', async () => {
    const { isDrawn, change } = await open();
    await change({ followId: 'tile 20' });
    expect(scrollTo).not.toHaveBeenCalled();
    await change({ followId: 'tile 300' });
    expect([20, 300].map(isDrawn)).toEqual([false, true]);
  });

  it('shows what is left when the row that it opened at is removed', async () => {
    const { isDrawn, change, scroll } = await open({ startAt: { anchor: 'tile 300', offset: 0 } });
    await wait();
    await change({ sections: shelfOf(8) });
    await wait();
    await scroll(0);
    expect([0, 7, 300].map(isDrawn)).toEqual([true, true, false]);
  });
});
