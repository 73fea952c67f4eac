import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../../hooks/useEntrance';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { commonStrings } from '../../../strings/common';
import { BAR_TEXT_SCALE, colors, radius, size, space } from '../../../theme';
import type { ButtonProps } from '../buttons/Button';
import ButtonPair from '../buttons/ButtonPair';
import Footer from '../layout/Footer';
import Overlay from './Overlay';
import ScrollArea from '../layout/ScrollArea';
import Text from '../basics/Text';

interface Props {
  readonly title: string;
  readonly message?: string;
  readonly action: ButtonProps;
  readonly cancelLabel?: string;
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

/** For a plain yes or no, `confirm()` is shorter. */
export default function Dialog(props: Props): ReactElement {
  const { title, message, action, cancelLabel = commonStrings.cancel, onClose, children } = props;
  const short = useIsShortScreen();
  // Large text can fill the screen, and the buttons must not be lost below it.
  const pinsButtons = useIsLargeText();
  const { bottom } = useSafeAreaInsets();
  const entrance = useEntrance(space.lg);
  const buttons = <ButtonPair secondary={{ label: cancelLabel, onPress: onClose }} primary={action} />;
  return (
    <Overlay onClose={onClose}>
      <Animated.View style={[styles.stage, short && styles.slimStage, { marginBottom: bottom }, entrance]}>
        <View role="dialog" aria-modal aria-label={title} style={[styles.panel, short && styles.wide]}>
          <ScrollArea alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {/* The title often quotes a name, whose long words would break if it grew further. */}
            <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
            {children}
            {!pinsButtons && <View style={styles.buttons}>{buttons}</View>}
          </ScrollArea>
          {pinsButtons && <Footer>{buttons}</Footer>}
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg, pointerEvents: 'box-none' },
  slimStage: { paddingVertical: space.sm },
  panel: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  wide: { maxWidth: size.column },
  content: { gap: space.md, padding: space.xl },
  buttons: { paddingTop: space.sm },
});
