import { addLettering, letteringProblem, placedPieces, type Alphabet, type Design, type Draft } from '@pressleaf/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { newId } from '../../../../data/newId';
import { contrastingFabricId } from '../../../../domain/editor/contrast';
import { stepLabel } from '../../../../domain/editor/stepNames';
import { useCatalog } from '../../../hooks/useCatalog';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import type { EditorSheetProps } from '../../../hooks/useEditor';
import { panelStrings } from '../../../strings/editorPanels';
import { radius, space } from '../../../theme';
import Button from '../../common/buttons/Button';
import ChipRow from '../../common/buttons/ChipRow';
import Field from '../../common/forms/Field';
import Sheet from '../../common/overlays/Sheet';
import { usePaints } from '../../quilt/paint';
import PiecesPicture from '../../quilt/PiecesPicture';

const strings = panelStrings.lettering;
const PREVIEW_HEIGHT = 56;

function LetteringForm({
  editor,
  onClose,
  firstAlphabet,
}: EditorSheetProps & { readonly firstAlphabet: Alphabet }): ReactElement {
  const catalog = useCatalog();
  const paintOf = usePaints();
  const [text, setText] = useState('');
  const [alphabet, setAlphabet] = useState(firstAlphabet);
  const [refusal, setRefusal] = useState<string>();
  const { design } = editor.state;
  const fabricId = contrastingFabricId(catalog, design.backgroundFabricId);
  const letter = (onto: Design, words: string): Draft =>
    addLettering(onto, catalog, { text: words, alphabet, fabricId, at: editor.view.center }, newId);

  const problem = letteringProblem(text, alphabet);
  const preview = letter({ ...design, placements: [] }, problem ? strings.sample : text).design;
  const add = (): void => {
    const refused = editor.attempt(stepLabel('add', `“${text.trim()}”`), current => letter(current.design, text));
    if (refused) setRefusal(refused);
    else onClose();
  };
  const leave = async (): Promise<void> => {
    if (text.trim() === '' || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet title={strings.title} onClose={leave} footer={<Button label={strings.add} onPress={add} />}>
      <View style={[styles.preview, { backgroundColor: paintOf(design.backgroundFabricId).color }]}>
        <PiecesPicture pieces={placedPieces(preview, catalog)} width="100%" height={PREVIEW_HEIGHT} />
      </View>
      <Field
        label={strings.text}
        placeholder={strings.sample}
        value={text}
        error={(text.trim() && problem) || refusal}
        returnKeyType="done"
        onSubmitEditing={add}
        onChangeText={typed => {
          setText(typed);
          setRefusal(undefined);
        }}
      />
      <ChipRow
        wrap
        label={strings.alphabet}
        options={catalog.alphabets.map(value => ({ value, label: value.title }))}
        value={alphabet}
        onChange={setAlphabet}
      />
    </Sheet>
  );
}

export default function LetteringSheet(props: EditorSheetProps): ReactElement | undefined {
  const [firstAlphabet] = useCatalog().alphabets;
  return firstAlphabet && <LetteringForm {...props} firstAlphabet={firstAlphabet} />;
}

const styles = StyleSheet.create({ preview: { padding: space.lg, borderRadius: radius.card } });
