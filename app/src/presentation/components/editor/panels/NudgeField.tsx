import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { showToast } from '../../../store/toastStore';
import { panelStrings } from '../../../strings/editorPanels';
import { BAR_TEXT_SCALE, space } from '../../../theme';
import Field from '../../common/Field';
import IconButton from '../../common/IconButton';
import Text from '../../common/Text';
import { SIZE_KEYBOARD } from '../../quilt/BlockSizeFields';

export interface Measure {
  readonly unit: string;
  readonly step: number;
  readonly format: (value: number) => string;
  /** Reads what was typed, and holds it to the rules. */
  readonly schema: z.ZodType<number, string>;
}

interface Props {
  readonly label: string;
  readonly hideLabel?: boolean;
  readonly value: number;
  readonly measure: Measure;
  /** Returns why the value was refused, if it was. */
  readonly onChange: (value: number) => string | undefined;
}

/** A number that is typed, or nudged to the next whole step. */
export default function NudgeField({ label, hideLabel, value, measure, onChange }: Props): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const unsent = useRef<(() => string | undefined) | null>(null);
  useAnnouncement(error);

  // Refused text must not hide a value that an undo or a drag has changed since.
  const [lastValue, setLastValue] = useState(value);
  if (!Object.is(value, lastValue)) {
    setLastValue(value);
    if (error) setTyped(null);
    setError(undefined);
  }

  const send = (text: string): string | undefined => {
    unsent.current = null;
    const parsed = measure.schema.safeParse(text);
    const refusal = parsed.success ? onChange(parsed.data) : parsed.error.issues[0]?.message;
    setError(refusal);
    if (!refusal) setTyped(null);
    return refusal;
  };
  const nudge = (direction: 1 | -1): void => {
    const from = (typed === null ? undefined : measure.schema.safeParse(typed).data) ?? value;
    const steps = direction * (Math.floor((direction * from) / measure.step + 0.1) + 1);
    setTyped(null);
    send(String(steps * measure.step));
  };
  // A phone sends no blur to a field that is taken away while it has the focus.
  useEffect(
    () => () => {
      const refusal = unsent.current?.();
      if (refusal) showToast(refusal, 'error');
    },
    [],
  );

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="label" tone="muted" centered maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {measure.unit ? `${label} (${measure.unit})` : label}
        </Text>
      )}
      <Field
        {...SIZE_KEYBOARD}
        hideLabel
        label={label}
        value={typed ?? measure.format(value)}
        ends={[
          <IconButton key="less" icon={Minus} label={panelStrings.less(label)} onPress={() => nudge(-1)} />,
          <IconButton key="more" icon={Plus} label={panelStrings.more(label)} onPress={() => nudge(1)} />,
        ]}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        returnKeyType="done"
        onChangeText={text => {
          setTyped(text);
          unsent.current = () => send(text);
        }}
        onBlur={() => unsent.current?.()}
      />
      {error ? (
        <Text role="alert" variant="small" tone="danger" centered maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, gap: space.xxs } });
