import { createContext, useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../../../theme';

/** A view, and the part of it whose top must show if it cannot all fit. */
type Views = [view: View | null, mainPart?: View | null];

interface Revealing {
  /** Scrolls until the whole of a view is above the keyboard and the footer. */
  readonly reveal: (...views: Views) => void;
  /** Reveals a view each time that the area changes height, until the function that comes back is called. */
  readonly follow: (...views: Views) => () => void;
}

export const RevealContext = createContext<Revealing | null>(null);

/** A scrolling column. When the keyboard shortens it, the field being typed in stays in view. */
export default function ScrollArea({ children, ...rest }: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const followed = useRef<Views>([null]);
  const offset = useRef(0);

  const revealing = useMemo(
    (): Revealing => ({
      reveal: (view, mainPart = view) =>
        view?.measureInWindow((_viewLeft, viewTop, _viewWidth, viewHeight) =>
          mainPart?.measureInWindow((_mainLeft, mainTop) =>
            scroller.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
              const hiddenBelow = Math.max(0, viewTop + viewHeight + space.md - (top + height));
              const distance = Math.min(hiddenBelow, mainTop - top);
              if (distance !== 0) scroller.current?.scrollTo({ y: offset.current + distance });
            }),
          ),
        ),
      follow: (...views) => {
        followed.current = views;
        return () => {
          if (followed.current === views) followed.current = [null];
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
      onLayout={() => revealing.reveal(...followed.current)}
      {...rest}
    >
      <RevealContext value={revealing}>{children}</RevealContext>
    </ScrollView>
  );
}
