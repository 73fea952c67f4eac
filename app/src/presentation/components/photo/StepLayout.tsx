import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSideways } from '../../hooks/useIsSideways';
import { size, space } from '../../theme';
import type { HeaderProps } from '../common/layout/Header';
import Pinned from '../common/layout/Pinned';
import Screen from '../common/layout/Screen';
import ScrollArea from '../common/layout/ScrollArea';

interface Props extends HeaderProps {
  readonly picture: ReactNode;
  readonly action: ReactNode;
  readonly children: ReactNode;
}

/** One step of making a photo into a quilt. Its controls lie below the picture, or beside it on a phone on its side. */
export default function StepLayout({ picture, action, children, ...header }: Props): ReactElement {
  const beside = useIsSideways();
  return (
    <Screen {...header}>
      <Pinned>
        <View style={[styles.fill, beside && styles.row]}>
          <View style={styles.fill}>{picture}</View>
          <View style={beside ? styles.fill : styles.below}>
            <ScrollArea contentContainerStyle={styles.controls}>{children}</ScrollArea>
            <View style={styles.action}>{action}</View>
          </View>
        </View>
      </Pinned>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  below: { width: '100%', maxWidth: size.column, maxHeight: '55%', alignSelf: 'center' },
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  action: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
