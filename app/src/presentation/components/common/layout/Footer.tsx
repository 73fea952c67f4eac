import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsKeyboardOpen } from '../../../hooks/useIsKeyboardOpen';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { colors, size, space } from '../../../theme';
import Pinned from './Pinned';

/** The bottom of a screen or sheet. On a phone's side it gives way to the keyboard, or no room would be left to type in. */
export default function Footer({ children }: { readonly children: ReactNode }): ReactElement {
  const short = useIsShortScreen();
  const typing = useIsKeyboardOpen();
  return (
    <View style={[styles.bar, short && typing && styles.hidden]}>
      <View style={[styles.column, (short || typing) && styles.slim]}>
        <Pinned>{children}</Pinned>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border },
  hidden: { display: 'none' },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  slim: { paddingVertical: space.sm },
});
