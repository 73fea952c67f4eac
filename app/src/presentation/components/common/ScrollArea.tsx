import { createContext, useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../../theme';

interface FocusedField {
  /** A Field calls this when it takes the keyboard, and what comes back when it lets go. */
  readonly follow: (field: View | null) => () => void;
  /** Scrolls until the whole of it is above the keyboard. */
  readonly reveal: () => void;
}

export const FocusedFieldContext = createContext<FocusedField>({
  follow: () => () => undefined,
  reveal: () => undefined,
});

/** A scrolling column. When the keyboard shortens it, the field being typed in stays in view. */
export default function ScrollArea({ children, ...rest }: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const frame = useRef<View>(null);
  const offset = useRef(0);

  const focusedField = useMemo((): FocusedField => {
    const reveal = (): void =>
      frame.current?.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
        scroller.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
          const hidden = fieldTop + fieldHeight + space.md - (top + height);
          if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + hidden });
        });
      });
    const follow = (field: View | null): (() => void) => {
      frame.current = field;
      return () => {
        if (frame.current === field) frame.current = null;
      };
    };
    return { follow, reveal };
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
      onLayout={focusedField.reveal}
      {...rest}
    >
      <FocusedFieldContext value={focusedField}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
