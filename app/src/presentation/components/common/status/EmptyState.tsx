import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { commonStrings } from '../../../strings/common';
import { size, space } from '../../../theme';
import Button, { type ButtonProps } from '../buttons/Button';
import Icon, { type IconGlyph } from '../basics/Icon';
import Mark from '../basics/Mark';
import Patch from '../basics/Patch';
import Text from '../basics/Text';

interface Props {
  /** The mark, when left out. */
  readonly icon?: IconGlyph;
  readonly title: string;
  readonly message?: string;
  readonly action?: ButtonProps;
  readonly children?: ReactNode;
}

/** The icon, title and button of a state that is empty because something failed. */
export const withRetry = (onRetry: () => void): Props => ({
  icon: TriangleAlert,
  title: commonStrings.failure.title,
  action: { label: commonStrings.retry, variant: 'secondary', onPress: onRetry },
});

/** A stitched patch, a sentence and the next thing to do, centred in whatever space there is. */
export default function EmptyState({ icon, title, message, action, children }: Props): ReactElement {
  const short = useIsShortScreen();
  // Where room is scarce, the patch goes and the lines run longer, so that the button stays in view.
  const tight = useIsLargeText() || short;
  const wordsStyle = [styles.words, tight && styles.longLines];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.state, short && styles.slim]}
    >
      {!tight && (
        <View style={styles.patch}>
          <Patch size={96}>{icon ? <Icon icon={icon} tone="accent" size={36} /> : <Mark size={46} />}</Patch>
        </View>
      )}
      <Text role="heading" aria-level={2} variant="title" centered style={wordsStyle}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" centered style={wordsStyle}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  slim: { paddingVertical: space.sm },
  patch: { marginBottom: space.sm },
  words: { width: '100%', maxWidth: 320 },
  longLines: { maxWidth: size.column },
  action: { minWidth: 180, marginTop: space.md },
});
