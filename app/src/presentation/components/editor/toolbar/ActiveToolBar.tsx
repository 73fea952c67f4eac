import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToolBar } from '../../../../domain/editor/tools/tool';
import type { EditorProps } from '../../../hooks/useEditor';
import { commonStrings } from '../../../strings/common';
import { colors, size, space } from '../../../theme';
import Text from '../../common/basics/Text';
import Button from '../../common/buttons/Button';
import Chip from '../../common/buttons/Chip';
import { TOOLBAR_ROW_HEIGHT } from './Toolbar';

/** Takes the toolbar's place while a tool such as Draw is in use: what to do, the tool's own controls, and Done. */
export default function ActiveToolBar({ editor, bar }: EditorProps & { readonly bar: ToolBar }): ReactElement {
  const waitsForPress = bar.controls?.some(control => control.main);
  return (
    <View role="toolbar" style={styles.bar}>
      <View style={styles.column}>
        <View style={styles.top}>
          <Text testID="prompt" aria-live="polite" variant="label" style={styles.prompt}>
            {bar.prompt}
          </Text>
          <Button
            compact
            variant={waitsForPress ? 'secondary' : 'primary'}
            label={waitsForPress ? commonStrings.cancel : commonStrings.done}
            onPress={() => editor.tool.finish()}
          />
        </View>
        <View style={styles.controls}>
          {bar.controls?.map(control => {
            const { label, on, disabled } = control;
            const props = { label, disabled, onPress: () => editor.tool.press(control) };
            return on === undefined ? (
              <Button key={label} compact variant={control.main ? 'primary' : 'secondary'} {...props} />
            ) : (
              <Chip key={label} selected={on} {...props} />
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', backgroundColor: colors.sheet },
  column: {
    width: '100%',
    maxWidth: size.column,
    minHeight: 2 * TOOLBAR_ROW_HEIGHT,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  prompt: { flex: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
});
