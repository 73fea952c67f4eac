import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { readJson, writeJson } from '../../../../data/storedJson';
import { reportError } from '../../../../domain/services';
import type { EditorProps } from '../../../hooks/useEditor';
import { editorStrings } from '../../../strings/editor';
import { colors, space } from '../../../theme';
import Text from '../../common/basics/Text';
import Button from '../../common/buttons/Button';

const SEEN_KEY = 'editor/hintsSeen';
const { texts, next, last } = editorStrings.hints;

/** A few short hints, each shown until it is dismissed, and never again. Adding artwork answers the first. */
export default function FirstHints({ editor }: EditorProps): ReactElement | null {
  const [seen, setSeen] = useState<number>(texts.length);
  useEffect(() => {
    readJson(SEEN_KEY, z.int()).then(count => setSeen(count ?? 0), reportError);
  }, []);
  const dismiss = (): void => {
    setSeen(seen + 1);
    writeJson(SEEN_KEY, seen + 1).catch(reportError);
  };
  const onArtwork = useEffectEvent(() => seen === 0 && dismiss());
  useEffect(
    () => editor.store.subscribe((now, before) => now.pieces.length > before.pieces.length && onArtwork()),
    [editor],
  );
  const text = texts[seen];
  if (!text) return null;
  return (
    <View style={styles.hint}>
      <Text variant="small" style={styles.words}>
        {text}
      </Text>
      <Button compact variant="quiet" label={seen === texts.length - 1 ? last : next} onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.raised,
  },
  words: { flex: 1 },
});
