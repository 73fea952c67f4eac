import type { ReactElement } from 'react';
import { Platform, TextInput } from 'react-native';
import Pdf from 'react-native-pdf';
import type Svg from 'react-native-svg';
import Video from 'react-native-video';
import { act, create } from 'react-test-renderer';
import { captureSvg } from '../../src/infrastructure/adapters/captureSvg';
import PdfView from '../../src/infrastructure/adapters/PdfView';
import VideoView from '../../src/infrastructure/adapters/VideoView';
import Field from '../../src/presentation/components/common/forms/Field';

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
    const { screen, send } = await render(<PdfView {...props} page={1} />);
    const setPage = jest.spyOn(screen.root.findByType(Pdf).instance, 'setPage').mockReturnValue(undefined);
    await send('onChange', { message: 'pageChanged|2|14' });
    expect(props.onPageChange).toHaveBeenCalledWith(2);
    await act(async () => screen.update(<PdfView {...props} page={2} />));
    expect(nativePage(screen)).toBe(1);
    await act(async () => screen.update(<PdfView {...props} page={1} />));
    expect(setPage.mock.calls).toEqual([[1]]);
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
  const toDataURL = jest.fn();
  const capture = () => captureSvg({ toDataURL } as unknown as Svg, { width: 1200, height: 799.6 });
  afterEach(() => jest.useRealTimers());

  it('on iOS asks for no size', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    toDataURL.mockImplementationOnce(reply => reply('iVBOR'));
    expect(await capture()).toBe('iVBOR');
    expect(toDataURL.mock.lastCall[1]).toBeUndefined();
  });

  it('on Android asks for whole pixels', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    toDataURL.mockImplementationOnce(reply => reply('iVBOR'));
    expect(await capture()).toBe('iVBOR');
    expect(toDataURL.mock.lastCall[1]).toEqual({ width: 1200, height: 800 });
  });

  it('fails on an empty answer', async () => {
    toDataURL.mockImplementationOnce(reply => reply());
    await expect(capture()).rejects.toThrow('could not be captured');
  });

  it('fails when no answer comes', async () => {
    jest.useFakeTimers();
    const captured = capture();
    jest.runOnlyPendingTimers();
    await expect(captured).rejects.toThrow('could not be captured');
  });
});
