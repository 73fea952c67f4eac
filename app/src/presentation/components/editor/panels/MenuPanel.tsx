import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectionName } from '../../../../domain/editor/names';
import { ruleOf } from '../../../../domain/editor/panels/panelRules';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { editorStrings } from '../../../strings/editor';
import { helpStrings } from '../../../strings/help';
import { space } from '../../../theme';
import Text from '../../common/basics/Text';
import Button from '../../common/buttons/Button';
import HelpSheet from '../../help/HelpSheet';
import { MENUS } from '../toolbar/buttons';
import CommandButton from '../toolbar/CommandButton';
import Panel from './Panel';

/** The related buttons behind one word of the toolbar. A menu that works on the selection names it. */
export default function MenuPanel({ editor, menu }: EditorProps & { readonly menu: keyof typeof MENUS }): ReactElement {
  const state = useEditor(editor, all => all);
  const [title] = editorStrings.buttons[menu];
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const help = (
    <Button
      compact
      variant="quiet"
      label={helpStrings.title}
      spokenLabel={helpStrings.withMenu(title)}
      onPress={() => setIsHelpOpen(true)}
    />
  );
  return (
    <Panel editor={editor} title={title} subtitle={ruleOf(menu).needs && selectionName(state)} action={help}>
      {MENUS[menu].map(({ heading, buttons }, index) => (
        <Fragment key={index}>
          {heading && (
            <Text variant="label" tone="muted">
              {heading(state)}
            </Text>
          )}
          <View style={styles.grid}>
            {buttons.map(button => (
              <CommandButton key={button.name} editor={editor} button={button} style={styles.cell} />
            ))}
          </View>
        </Fragment>
      ))}
      {isHelpOpen && <HelpSheet section={menu} onClose={() => setIsHelpOpen(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -space.md },
  cell: { width: '25%', justifyContent: 'flex-start', paddingHorizontal: 0 },
});
