import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { keepTraceFile } from '../../../../data/designs/tracePhotos';
import { startTool } from '../../../../domain/editor/commands/navigationCommands';
import { drawTool } from '../../../../domain/editor/tools/drawTool';
import { newTracePhoto, type TracePhoto } from '../../../../domain/editor/tracePhoto';
import type { Picture } from '../../../../domain/services';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { traceStrings as strings } from '../../../strings/photo';
import { space } from '../../../theme';
import Text from '../../common/basics/Text';
import Button from '../../common/buttons/Button';
import ChipRow from '../../common/buttons/ChipRow';
import IconButton from '../../common/buttons/IconButton';
import SliderRow from '../../common/forms/SliderRow';
import PictureSources from '../../pictures/PictureSources';
import Panel from './Panel';

const PLACES = (['under', 'over', 'hidden'] as const).map(value => ({ value, label: strings.lies[value] }));
const OPACITY_PERCENT = { min: 10, max: 100 };

export default function TracePanel({ editor }: EditorProps): ReactElement {
  const photo = useEditor(editor.trace, state => state.photo);

  async function lay(picture: Picture): Promise<void> {
    const file = await keepTraceFile(editor.state.design.id, picture);
    editor.trace.set({ photo: newTracePhoto(file, picture, editor.state.design) });
  }

  if (!photo) {
    return (
      <Panel editor={editor} title={strings.title}>
        <Text tone="muted">{strings.empty}</Text>
        <PictureSources onPicked={lay} />
      </Panel>
    );
  }

  const change = (part: Partial<TracePhoto>): void => editor.trace.set({ photo: { ...photo, ...part } });
  const remove = (
    <IconButton
      once
      icon={Trash}
      label={strings.removeSpoken}
      caption={strings.remove}
      onPress={() => editor.trace.set({ photo: undefined })}
    />
  );
  return (
    <Panel editor={editor} title={strings.title} subtitle={strings.hint} action={remove}>
      <SliderRow
        label={strings.opacity}
        range={OPACITY_PERCENT}
        step={5}
        unit="%"
        value={Math.round(100 * photo.opacity)}
        onChange={percent => change({ opacity: percent / 100 })}
      />
      <View style={styles.row}>
        <ChipRow
          wrap
          label={strings.lies.label}
          options={PLACES}
          value={photo.lies}
          onChange={lies => change({ lies })}
        />
        <Button compact label={strings.draw} onPress={() => startTool(drawTool).run(editor)} style={styles.draw} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  draw: { flexGrow: 1 },
});
