import { createContext, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../../theme';

/** A Field puts itself here while it has the keyboard. */
export const FocusedFieldContext = createContext<RefObject<View | null>>({ current: null });

/** A scrolling column. When the keyboard shortens it, the field being typed in stays in view. */
export default function ScrollArea({ children, ...rest }: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const focusedField = useRef<View>(null);
  const offset = useRef(0);

  function revealFocusedField(): void {
    focusedField.current?.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
      scroller.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
        const hidden = fieldTop + fieldHeight + space.md - (top + height);
        if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + hidden });
      });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
      onLayout={revealFocusedField}
      {...rest}
    >
      <FocusedFieldContext value={focusedField}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
