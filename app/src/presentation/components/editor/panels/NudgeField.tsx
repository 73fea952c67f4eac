import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useContext, useEffect, useEffectEvent, useId, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { showRefusal } from '../../../store/toastStore';
import { designStrings } from '../../../strings/designs';
import { panelStrings } from '../../../strings/editorPanels';
import { BAR_TEXT_SCALE, space } from '../../../theme';
import Text from '../../common/basics/Text';
import IconButton from '../../common/buttons/IconButton';
import Field from '../../common/forms/Field';
import { RevealContext } from '../../common/layout/ScrollArea';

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
  /** Sends each valid number as it is typed, for a form whose button can be pressed while the field has the focus. */
  readonly live?: boolean;
  readonly value: number;
  readonly measure: Measure;
  /** Returns why the value was refused, if it was. A nudge comes with a `runKey`, to pass on to `editor.attempt`. */
  readonly onChange: (value: number, runKey?: string) => string | undefined;
}

/** A number that is typed, or nudged to the next whole step. */
export default function NudgeField({ label, hideLabel, live, value, measure, onChange }: Props): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const fieldId = useId();
  const frame = useRef<View>(null);
  const area = useContext(RevealContext);

  // Refused text must not hide a value that an undo or a drag has changed since.
  const [lastValue, setLastValue] = useState(value);
  if (!Object.is(value, lastValue)) {
    setLastValue(value);
    if (error) setTyped(null);
    setError(undefined);
  }

  const send = (text: string, runKey?: string): string | undefined => {
    const parsed = measure.schema.safeParse(text);
    const refusal = parsed.success ? onChange(parsed.data, runKey) : parsed.error.issues[0]?.message;
    setError(refusal);
    if (!refusal) setTyped(null);
    return refusal;
  };
  const nudge = (direction: 1 | -1): void => {
    const from = (typed === null ? undefined : measure.schema.safeParse(typed).data) ?? value;
    const steps = direction * (Math.floor((direction * from) / measure.step + 0.1) + 1);
    setTyped(null);
    send(String(steps * measure.step), fieldId);
  };
  const sendTyped = (): string | undefined => (typed === null || error ? undefined : send(typed));
  // A phone sends no blur to a field that is taken away while it has the focus.
  const onRemoved = useEffectEvent(() => showRefusal(sendTyped()));
  useEffect(() => () => onRemoved(), []);

  return (
    // A refusal comes once the focus has left, when the field itself no longer keeps in view.
    <View ref={frame} collapsable={false} onLayout={() => error && area?.reveal(frame.current)} style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="label" tone="muted" centered>
          {measure.unit ? `${label} (${measure.unit})` : label}
        </Text>
      )}
      <Field
        takes={measure.unit === designStrings.inches ? 'inches' : 'number'}
        hideLabel
        label={label}
        value={typed ?? measure.format(value)}
        error={error}
        ends={[
          <IconButton key="less" icon={Minus} label={panelStrings.less(label)} onPress={() => nudge(-1)} />,
          <IconButton key="more" icon={Plus} label={panelStrings.more(label)} onPress={() => nudge(1)} />,
        ]}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        returnKeyType="done"
        onChangeText={text => {
          setTyped(text);
          const number = live ? measure.schema.safeParse(text).data : undefined;
          setError(number === undefined ? undefined : onChange(number));
        }}
        onBlur={sendTyped}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, gap: space.xxs } });
