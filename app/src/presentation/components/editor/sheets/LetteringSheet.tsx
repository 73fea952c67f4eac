import {
  addLettering,
  letteringProblem,
  placedPieces,
  type Alphabet,
  type Design,
  type Draft,
  type Point,
} from '@pressleaf/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { newId } from '../../../../data/newId';
import { useCatalog } from '../../../hooks/useCatalog';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import type { EditorProps } from '../../../store/editorStore';
import { stepLabel } from '../../../strings/editor';
import { panelStrings } from '../../../strings/editorPanels';
import { radius, space } from '../../../theme';
import Button from '../../common/buttons/Button';
import ChipRow from '../../common/buttons/ChipRow';
import Field from '../../common/forms/Field';
import Sheet from '../../common/overlays/Sheet';
import { usePaints } from '../../quilt/paint';
import PiecesPicture from '../../quilt/PiecesPicture';
import { contrastingFabricId } from '../contrast';

const strings = panelStrings.lettering;
const PREVIEW_HEIGHT = 56;

interface Props extends EditorProps {
  readonly at: Point;
  readonly onClose: () => void;
}

function LetteringForm({
  editor,
  at,
  onClose,
  firstAlphabet,
}: Props & { readonly firstAlphabet: Alphabet }): ReactElement {
  const catalog = useCatalog();
  const paintOf = usePaints();
  const [text, setText] = useState('');
  const [alphabet, setAlphabet] = useState(firstAlphabet);
  const [refusal, setRefusal] = useState<string>();
  const { design } = editor.state;
  const fabricId = contrastingFabricId(catalog, design.backgroundFabricId);
  const letter = (onto: Design, words: string): Draft =>
    addLettering(onto, catalog, { text: words, alphabet, fabricId, at }, newId);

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

export default function LetteringSheet(props: Props): ReactElement | undefined {
  const [firstAlphabet] = useCatalog().alphabets;
  return firstAlphabet && <LetteringForm {...props} firstAlphabet={firstAlphabet} />;
}

const styles = StyleSheet.create({ preview: { padding: space.lg, borderRadius: radius.card } });
