import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsInTabs } from '../../../hooks/useIsInTabs';
import { useIsSideways } from '../../../hooks/useIsSideways';
import { colors, size, space } from '../../../theme';
import Footer from './Footer';
import Header, { type HeaderProps } from './Header';
import ScrollArea from './ScrollArea';

interface Props extends Partial<HeaderProps> {
  /** Lays the children out as a scrolling column with gutters and gaps. Otherwise they get the bare space. */
  readonly scroll?: boolean;
  /** A row of chips under the header, or in it on a phone's side. */
  readonly choices?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** The frame of every screen: safe areas, the keyboard, and a header when it has a title. */
export default function Screen({ title, subtitle, actions, scroll, choices, footer, children }: Props): ReactElement {
  const sideways = useIsSideways();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const paddingBottom = useIsInTabs() ? 0 : bottom;
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && <Header title={title} subtitle={subtitle} actions={(sideways && choices) || actions} />}
        {choices && !sideways ? <View style={styles.choices}>{choices}</View> : null}
        {scroll ? (
          <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  choices: { paddingBottom: space.sm },
  content: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    flexGrow: 1,
    gap: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
});
