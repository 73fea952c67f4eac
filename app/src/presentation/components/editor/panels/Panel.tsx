import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import type { EditorProps } from '../../../hooks/useEditor';
import { commonStrings } from '../../../strings/common';
import { space } from '../../../theme';
import Button from '../../common/buttons/Button';
import BarTitle from '../../common/layout/BarTitle';
import ScrollArea from '../../common/layout/ScrollArea';

export interface DockedProps extends EditorProps {
  /** The keyboard has left little room. */
  readonly cramped: boolean;
}

interface Props extends EditorProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly action?: ReactNode;
  /** The children bring their own list. Otherwise they are padded and scroll. */
  readonly bare?: boolean;
  /** Stays in view below the children. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export default function Panel({ editor, title, subtitle, action, bare, footer, children }: Props): ReactElement {
  const close = (): void => {
    Keyboard.dismiss();
    editor.panels.close();
  };
  useAndroidBack(close);
  return (
    <View role="region" aria-label={title} style={styles.panel}>
      <View style={styles.top}>
        <View style={styles.words}>
          <BarTitle title={title} subtitle={subtitle} level={2} />
        </View>
        {action}
        <Button compact variant="quiet" label={commonStrings.done} onPress={close} />
      </View>
      {bare ? (
        children
      ) : (
        <ScrollArea style={styles.form} contentContainerStyle={styles.content}>
          {children}
        </ScrollArea>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.xs,
  },
  words: { flex: 1, paddingVertical: space.xs },
  form: { flexGrow: 0 },
  content: { gap: space.md, paddingTop: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
