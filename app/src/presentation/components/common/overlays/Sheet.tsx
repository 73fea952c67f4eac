import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDragToClose } from '../../../hooks/useDragToClose';
import { useEntrance } from '../../../hooks/useEntrance';
import { useIsKeyboardOpen } from '../../../hooks/useIsKeyboardOpen';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { commonStrings } from '../../../strings/common';
import { colors, radius, size, space } from '../../../theme';
import BarTitle from '../layout/BarTitle';
import IconButton from '../buttons/IconButton';
import Footer from '../layout/Footer';
import Overlay from './Overlay';
import ScrollArea from '../layout/ScrollArea';

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  readonly onClose: () => void;
  /** `fit` pads and scrolls its children. `tall` gives them bare space, for a list of their own. */
  readonly height?: 'fit' | 'tall';
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

function Panel({ title, subtitle, onClose, height = 'fit', footer, children }: Props): ReactElement {
  const typing = useIsKeyboardOpen();
  const short = useIsShortScreen();
  const { bottom } = useSafeAreaInsets();
  const entrance = useEntrance(80);
  const drag = useDragToClose(onClose);
  return (
    <Animated.View style={[styles.dock, entrance]}>
      <View style={short ? styles.slimHeadroom : styles.headroom} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, height === 'tall' && styles.tall, { paddingBottom: bottom }, drag.style]}
      >
        <View style={styles.top}>
          <View style={styles.grabber} />
          <GestureDetector gesture={drag.gesture}>
            <View collapsable={false} style={[styles.words, short && styles.slimWords]}>
              <BarTitle title={title} subtitle={typing ? undefined : subtitle} level={2} lines={2} />
            </View>
          </GestureDetector>
          <View style={styles.close}>
            <IconButton icon={X} tone="muted" label={commonStrings.close} onPress={onClose} />
          </View>
        </View>
        {height === 'fit' ? (
          <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
        ) : (
          <View style={styles.bare}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </Animated.View>
    </Animated.View>
  );
}

export default function Sheet(props: Props): ReactElement {
  return (
    <Overlay onClose={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  headroom: { height: '12%' },
  slimHeadroom: { height: space.sm },
  panel: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  tall: { flex: 1 },
  top: { flexDirection: 'row', paddingRight: space.xs },
  grabber: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    width: 40,
    height: 4,
    marginLeft: -20,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  words: { flex: 1, justifyContent: 'center', paddingLeft: space.lg, paddingTop: space.xl, paddingBottom: space.md },
  slimWords: { paddingTop: space.lg, paddingBottom: space.sm },
  close: { justifyContent: 'center', paddingTop: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  bare: { flex: 1 },
});
