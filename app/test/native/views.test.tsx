import { createRef, type ReactElement } from 'react';
import { Platform, TextInput } from 'react-native';
import Svg from 'react-native-svg';
import Video from 'react-native-video';
import { act, create } from 'react-test-renderer';
import { captureSvg } from '../../src/infrastructure/adapters/captureSvg';
import PdfView from '../../src/infrastructure/adapters/PdfView';
import VideoView from '../../src/infrastructure/adapters/VideoView';
import Field from '../../src/presentation/components/common/forms/Field';
import SliderRow from '../../src/presentation/components/common/forms/SliderRow';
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

  it('on iOS asks for no size', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    toDataURL.mockImplementationOnce((_view, _size, reply) => reply('iVBOR'));
    expect(await capture()).toBe('iVBOR');
    expect(toDataURL.mock.lastCall[1]).toBeUndefined();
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
