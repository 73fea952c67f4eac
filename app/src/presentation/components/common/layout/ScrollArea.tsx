import { createContext, useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../../../theme';

interface Revealing {
  /** Scrolls until the whole of a view is above the keyboard and the footer. */
  readonly reveal: (view: View | null) => void;
  /** Reveals a view each time that the area changes height, until the function that comes back is called. */
  readonly follow: (view: View | null) => () => void;
}

export const RevealContext = createContext<Revealing | null>(null);

/** A scrolling column. When the keyboard shortens it, the field being typed in stays in view. */
export default function ScrollArea({ children, ...rest }: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const followed = useRef<View>(null);
  const offset = useRef(0);

  const revealing = useMemo(
    (): Revealing => ({
      reveal: view =>
        view?.measureInWindow((_viewLeft, viewTop, _viewWidth, viewHeight) => {
          scroller.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
            const hidden = viewTop + viewHeight + space.md - (top + height);
            if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + hidden });
          });
        }),
      follow: view => {
        followed.current = view;
        return () => {
          if (followed.current === view) followed.current = null;
        };
      },
    }),
    [],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
      onLayout={() => revealing.reveal(followed.current)}
      {...rest}
    >
      <RevealContext value={revealing}>{children}</RevealContext>
    </ScrollView>
  );
}
