import 'react-native-gesture-handler/jestSetup';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import {
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  ScrollView,
  StyleSheet,
  Text,
  View,
  type ScaledSize,
} from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { act, create, type ReactTestRenderer } from 'react-test-renderer';
import { galleryComments, galleryItem } from '../../src/data/api/gallery';
import { shelvedPattern } from '../../src/data/patterns/shelf';
import type { Outcome, Services } from '../../src/domain/services';
import type { StackRoutes } from '../../src/infrastructure/navigation/routes';
import Button from '../../src/presentation/components/common/buttons/Button';
import Dialog from '../../src/presentation/components/common/overlays/Dialog';
import Notice from '../../src/presentation/components/common/status/Notice';
import OverlayHost from '../../src/presentation/components/common/overlays/OverlayHost';
import Screen from '../../src/presentation/components/common/layout/Screen';
import CropControl from '../../src/presentation/components/pictures/CropControl';
import GalleryDetailScreen from '../../src/presentation/screens/gallery/GalleryDetailScreen';
import PatternViewerScreen from '../../src/presentation/screens/patterns/PatternViewerScreen';
import { provideTestServices } from '../support/services';

// What a browser has not got: a keyboard on the screen, the system's sheets and its text size.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } } });
let screen: ReactTestRenderer;

async function show(content: ReactElement) {
  screen = await act(async () =>
    create(
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <GestureHandlerRootView>
            <OverlayHost>{content}</OverlayHost>
          </GestureHandlerRootView>
        </NavigationContainer>
      </QueryClientProvider>,
    ),
  );
}

const buttons = (name: string) => screen.root.findAll(({ props }) => props.onPress && props['aria-label'] === name);
const tap = (name: string) => act(async () => void buttons(name)[0]?.props.onPress());

const usualWindow = Dimensions.get('window');
const setWindow = (window: Partial<ScaledSize>) =>
  act(async () => Dimensions.set({ window: { ...usualWindow, ...window } }));

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await act(async () => screen.unmount());
  await setWindow({});
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('a tap outside a dialog puts the keyboard away, and only the next one closes it', async () => {
  const onClose = jest.fn();
  await show(<Dialog title="Rename" onClose={onClose} action={{ label: 'Save', onPress: jest.fn() }} />);
  const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => void isVisible.mockReturnValue(false));
  const scrim = screen.root.findByProps({ accessible: false, tabIndex: -1 });
  scrim.props.onPress();
  expect(onClose).not.toHaveBeenCalled();
  scrim.props.onPress();
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('large text doubles where it can scroll, and grows less in a footer', async () => {
  const footer = <Button label="Pay" onPress={jest.fn()} />;
  await show(
    <Screen scroll footer={footer}>
      <Notice message="Swap a fabric" />
    </Screen>,
  );
  const scales = screen.root.findAllByType(Text).map(({ props }) => [props.children, props.maxFontSizeMultiplier]);
  expect(Object.fromEntries(scales)).toEqual({ 'Swap a fabric': 2, Pay: 1.3 });
});

it.each([
  [{ width: 390, height: 844 }, 1],
  [{ width: 844, height: 390 }, 0],
])('at %j, the keyboard leaves %i footer showing', async (window, count) => {
  await setWindow(window);
  await show(<Screen footer={<Button label="Pay" onPress={jest.fn()} />}>{null}</Screen>);
  const hidden = () =>
    screen.root.findAllByType(View).filter(({ props }) => StyleSheet.flatten(props.style)?.display === 'none');
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(hidden()).toHaveLength(1 - count);
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(hidden()).toHaveLength(0);
});

it('with large text, a dialog’s buttons do not scroll away with its words', async () => {
  await setWindow({ fontScale: 2 });
  await show(<Dialog title="Delete?" onClose={jest.fn()} action={{ label: 'Delete', onPress: jest.fn() }} />);
  expect(screen.root.findAllByType(Button)).toHaveLength(2);
  expect(screen.root.findByType(ScrollView).findAllByType(Button)).toEqual([]);
});

it('Customize makes way while a comment is typed', async () => {
  const facts = { widthIn: 20, heightIn: 20, pieceCount: 1, fabricCount: 1 };
  queryClient.setQueryData(galleryItem('fox').queryKey, { id: 'fox', title: 'Fox', pictureUrl: 'fox.jpg', ...facts });
  queryClient.setQueryData(galleryComments('fox').queryKey, { pages: [{ items: [] }], pageParams: [undefined] });
  const Stack = createNativeStackNavigator<StackRoutes>();
  await show(
    <Stack.Navigator>
      <Stack.Screen name="GalleryDetail" component={GalleryDetailScreen} initialParams={{ galleryId: 'fox' }} />
    </Stack.Navigator>,
  );
  const shown = () => ['Post', 'Customize'].filter(name => buttons(name).length > 0);
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(shown()).toEqual(['Post']);
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(shown()).toEqual(['Post', 'Customize']);
});

it('a crop shows its photo with no copy in the disk cache, and follows the touches that the phone sends', async () => {
  const picture = { uri: 'file:///cache/photo.jpg', width: 400, height: 400 };
  const onChange = jest.fn();
  screen = await act(async () =>
    create(
      <GestureHandlerRootView>
        <CropControl picture={picture} crop={{ left: 0, top: 0, right: 200, bottom: 200 }} onChange={onChange} />
      </GestureHandlerRootView>,
    ),
  );
  const native = (prop: string) => screen.root.find(node => typeof node.type === 'string' && node.props[prop]).props;
  const send = (handler: string, nativeEvent: object) => act(async () => native(handler)[handler]({ nativeEvent }));
  await send('onLayout', { layout: { width: 432, height: 432 } });
  expect(native('cachePolicy')).toMatchObject({ source: [{ uri: picture.uri }], cachePolicy: 'memory' });

  const [handlerTag] = native('handlerTags').handlerTags;
  const touch = (eventType: number, x: number) =>
    send('onGestureHandlerTouchEvent', {
      handlerTag,
      state: State.BEGAN,
      eventType,
      changedTouches: [{ id: 0, x, y: 116 }],
      allTouches: [{ id: 0, x, y: 116 }],
    });
  const [DOWN, MOVE] = [1, 2];
  await touch(DOWN, 116);
  await touch(MOVE, 166);
  expect(onChange.mock.calls).toEqual([[{ left: 50, top: 0, right: 250, bottom: 200 }]]);
});

describe('the Pattern Viewer', () => {
  const PdfView = () => null;
  const openSheets: ((outcome: Outcome) => void)[] = [];
  const openSheet = () => new Promise<Outcome>(close => openSheets.push(close));

  beforeEach(async () => {
    const files = { uri: (name: string) => name, saveToFiles: openSheet } as Partial<Services['files']>;
    provideTestServices({
      PdfView,
      files: files as Services['files'],
      share: { shareFile: openSheet, shareLink: openSheet },
    });
    const pattern = { id: 'fox', name: 'Fox', paper: 'letter', localPath: 'fox.pdf', cutFilesPath: 'fox.zip' };
    queryClient.setQueryData(shelvedPattern(pattern.id).queryKey, pattern);
    const props = { route: { params: { patternId: pattern.id } } } as ComponentProps<typeof PatternViewerScreen>;
    await show(<PatternViewerScreen {...props} />);
  });

  it('opens one system sheet at a time', async () => {
    for (const name of ['Save to Files', 'Save to Files', 'Export SVG cut files']) await tap(name);
    expect(openSheets).toHaveLength(1);
    await act(async () => openSheets[0]?.('cancelled'));
    await tap('Export SVG cut files');
    expect(openSheets).toHaveLength(2);
  });

  it('keeps More open when the phone is turned', async () => {
    await tap('More');
    await setWindow({ width: 844, height: 390 });
    expect(screen.root.findAllByProps({ 'aria-label': 'More ways to make it' })).not.toHaveLength(0);
  });

  it('does not offer to send a copy that will not open', async () => {
    expect(buttons('E-mail')).not.toHaveLength(0);
    await act(async () => screen.root.findByType(PdfView).props.onError(new Error('Not a PDF')));
    expect(buttons('E-mail')).toHaveLength(0);
    expect(buttons('Retry')).not.toHaveLength(0);
  });
});
