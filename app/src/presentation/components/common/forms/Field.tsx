import { useContext, useEffect, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors, radius, size, space, TEXT_SCALE, typography } from '../../../theme';
import Button, { type ButtonProps } from '../buttons/Button';
import Icon, { type IconGlyph } from '../basics/Icon';
import { RevealContext } from '../layout/ScrollArea';
import Text from '../basics/Text';
import FractionKeys from './FractionKeys';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  /** For a search box, whose icon and placeholder say what it is. A screen reader still hears the label. */
  readonly hideLabel?: boolean;
  readonly error?: string;
  readonly hint?: string;
  readonly icon?: IconGlyph;
  /** A unit, such as "in". */
  readonly suffix?: string;
  /** Gives it a keyboard for numbers. Inches may be typed as fractions. */
  readonly takes?: 'number' | 'inches';
  /** A button inside each end of the box, with the text centred between them. */
  readonly ends?: readonly [ReactNode, ReactNode];
  /** A button inside the box, where the keyboard cannot cover it. */
  readonly action?: ButtonProps;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<TextInput>;
}

// iOS thins the colour itself for a highlight. Android paints it as given, which would hide the selected text.
const SELECTION_COLORS = Platform.select<TextInputProps>({
  android: { selectionColor: colors.highlight, cursorColor: colors.accent, selectionHandleColor: colors.accent },
  default: { selectionColor: colors.accent },
});

// Quilters type "20 1/2". Only iOS has a number keyboard with a space and a slash, so Android gets fraction keys.
const numberKeyboard = (): TextInputProps => ({
  keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation',
  autoCorrect: false,
  selectTextOnFocus: true,
});

export default function Field(props: FieldProps): ReactElement {
  const { label, hideLabel, error, hint, icon, suffix, takes, ends, action, style, onFocus, onBlur, ...input } = props;
  const [focused, setFocused] = useState(false);
  const frame = useRef<View>(null);
  const box = useRef<View>(null);
  const area = useContext(RevealContext);
  useEffect(() => (focused ? area?.follow(frame.current, box.current) : undefined), [focused, area]);
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View
      ref={frame}
      collapsable={false}
      onLayout={() => focused && area?.reveal(frame.current, box.current)}
      style={[styles.field, style]}
    >
      {!hideLabel && (
        <Text aria-hidden variant="label" tone="muted">
          {label}
        </Text>
      )}
      <View
        ref={box}
        collapsable={false}
        style={[styles.box, ends && styles.tight, focused && styles.focused, error !== undefined && styles.invalid]}
      >
        {ends?.[0]}
        {icon && <Icon icon={icon} tone="muted" size={size.iconSmall} />}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={note}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={TEXT_SCALE}
          placeholderTextColor={colors.muted}
          {...SELECTION_COLORS}
          {...(takes && numberKeyboard())}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, ends && styles.centered, input.multiline && styles.multiline]}
          {...input}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
        {ends?.[1]}
        {action && <Button variant="quiet" compact {...action} style={styles.action} />}
      </View>
      {focused && takes === 'inches' && Platform.OS === 'android' && input.onChangeText && (
        <FractionKeys value={input.value ?? ''} onChangeText={input.onChangeText} />
      )}
      {note ? (
        <Text role={error ? 'alert' : undefined} variant="small" tone={error ? 'danger' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  tight: { gap: 0, paddingHorizontal: 0 },
  action: { alignSelf: 'flex-end', marginRight: -space.sm, marginBottom: space.xxs },
  centered: { textAlign: 'center' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // No line height: on iOS it pushes a single line off centre. The box shows focus, so the input needs no ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
});
