import { countTooSmall, letteringProblem, runInSlices, type Alphabet, type Words } from '@pressleaf/core';
import { useEffect, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyLettering,
  isSameWords,
  LETTERS_TOO_SMALL,
  previewLettering,
  selectedLettering,
} from '../../../../domain/editor/lettering';
import { useCatalog } from '../../../hooks/useCatalog';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import type { EditorSheetProps } from '../../../hooks/useEditor';
import { panelStrings } from '../../../strings/editorPanels';
import { radius, space } from '../../../theme';
import Text from '../../common/basics/Text';
import Button from '../../common/buttons/Button';
import ChipRow from '../../common/buttons/ChipRow';
import Field from '../../common/forms/Field';
import Sheet from '../../common/overlays/Sheet';
import SideBySide from '../../common/layout/SideBySide';
import { usePaints } from '../../quilt/paint';
import PiecesPicture from '../../quilt/PiecesPicture';
import FieldGrid from '../panels/FieldGrid';
import { CURVE } from '../panels/measures';
import NudgeField from '../panels/NudgeField';

interface Props extends EditorSheetProps {
  /** Changes the selected lettering, and adds none. */
  readonly retype?: boolean;
}

const strings = panelStrings.lettering;
const PREVIEW_HEIGHT = 88;
const FIRST_ARC_DEG = 90;
/** By the sign of the arc. */
const LINE_SHAPES = [
  { value: 0, label: strings.straight },
  { value: 1, label: strings.arch },
  { value: -1, label: strings.smile },
];

function Choice<Value>(props: ComponentProps<typeof ChipRow<Value>>): ReactElement {
  return (
    <View style={styles.choice}>
      <Text aria-hidden variant="label" tone="muted">
        {props.label}
      </Text>
      <ChipRow wrap {...props} />
    </View>
  );
}

function LetteringForm({
  editor,
  onClose,
  retype,
  firstAlphabet,
}: Props & { readonly firstAlphabet: Alphabet }): ReactElement {
  const { alphabets } = useCatalog();
  const paintOf = usePaints();
  const [old] = useState(() => (retype ? selectedLettering(editor.state, alphabets) : undefined));
  const [words, setWords] = useState<Words>(old ?? { text: '', alphabet: firstAlphabet, arcDeg: 0 });
  const [refusal, setRefusal] = useState<string>();
  // Closing the sheet, or changing the words, stops a script that is still being joined.
  const [applying, setApplying] = useState<AbortController>();
  useEffect(() => () => applying?.abort(), [applying]);
  const { text, alphabet, arcDeg = 0 } = words;
  const problem = letteringProblem(text, alphabet);
  const preview = useMemo(
    () => previewLettering(editor, problem ? { ...words, text: old?.text ?? strings.sample } : words, old),
    [editor, words, old, problem],
  );

  const change = (part: Partial<Words>): undefined => {
    setWords(current => ({ ...current, ...part }));
    setRefusal(undefined);
    setApplying(undefined);
  };
  const apply = async (): Promise<void> => {
    const attempt = new AbortController();
    setApplying(attempt);
    const refused = await runInSlices(applyLettering(editor, words, old), { signal: attempt.signal });
    if (attempt.signal.aborted) return;
    setApplying(undefined);
    if (refused) setRefusal(refused);
    else onClose();
  };
  const leave = async (): Promise<void> => {
    if ((old ? isSameWords(old, words) : text.trim() === '') || (await confirmDiscard())) onClose();
  };
  const wordsField = (
    <Field
      multiline
      label={strings.text}
      placeholder={strings.sample}
      hint={strings.hint}
      value={text}
      error={(text.trim() && (problem ?? preview.refusal)) || refusal}
      onChangeText={typed => change({ text: typed })}
    />
  );
  return (
    <Sheet
      title={old ? strings.retypeTitle : strings.title}
      onClose={leave}
      footer={<Button label={old ? strings.retype : strings.add} busy={applying !== undefined} onPress={apply} />}
    >
      <SideBySide first={wordsField}>
        {/* Between the words and the choices, it stays in view beside either on a small screen. */}
        <View style={[styles.preview, { backgroundColor: paintOf(preview.groundId).color }]}>
          {preview.pieces.length > 0 && <PiecesPicture pieces={preview.pieces} width="100%" height={PREVIEW_HEIGHT} />}
        </View>
        {!problem && countTooSmall(preview.pieces) > 0 && (
          <Text role="alert" variant="small" tone="danger">
            {LETTERS_TOO_SMALL}
          </Text>
        )}
      </SideBySide>
      <View style={styles.choices}>
        <Choice
          label={strings.alphabet}
          options={alphabets.map(value => ({ value, label: value.title }))}
          value={alphabet}
          onChange={chosen => change({ alphabet: chosen })}
        />
        <Choice
          label={strings.shape}
          options={LINE_SHAPES}
          value={Math.sign(arcDeg)}
          onChange={way => change({ arcDeg: way * (Math.abs(arcDeg) || FIRST_ARC_DEG) })}
        />
      </View>
      {arcDeg !== 0 && (
        <FieldGrid>
          <NudgeField
            label={strings.curve}
            measure={CURVE}
            live
            value={Math.abs(arcDeg)}
            onChange={degrees =>
              degrees === Math.abs(arcDeg) ? undefined : change({ arcDeg: Math.sign(arcDeg) * degrees })
            }
          />
        </FieldGrid>
      )}
    </Sheet>
  );
}

export default function LetteringSheet(props: Props): ReactElement | undefined {
  const [firstAlphabet] = useCatalog().alphabets;
  return firstAlphabet && <LetteringForm {...props} firstAlphabet={firstAlphabet} />;
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.md },
  choice: { maxWidth: '100%', gap: space.sm },
  preview: { height: PREVIEW_HEIGHT + 2 * space.md, padding: space.md, borderRadius: radius.card },
});
