import { createContext, useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../../../theme';

/** A view, and the part of it whose top must show if it cannot all fit. */
type Views = [view: View | null, mainPart?: View | null];

/** ScrollView has this method, on phones and in a browser, but its types leave it out. */
interface WithContent {
  getInnerViewRef(): View;
}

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

  const revealing = useMemo((): Revealing => {
    const content = (): View => (scroller.current as ScrollView & WithContent)?.getInnerViewRef();
    return {
      // Places are measured within the content, since those in the window change while a scroll is under way.
      reveal: (view, mainPart = view) =>
        view?.measureLayout(content(), (_viewLeft, viewTop, _viewWidth, viewHeight) =>
          mainPart?.measureLayout(content(), (_mainLeft, mainTop) =>
            scroller.current?.getNativeScrollRef()?.measureInWindow((_left, _top, _width, height) => {
              const y = Math.min(Math.max(offset.current, viewTop + viewHeight + space.md - height), mainTop);
              if (y !== offset.current) scroller.current?.scrollTo({ y });
            }),
          ),
        ),
      follow: (...views) => {
        followed.current = views;
        return () => {
          if (followed.current === views) followed.current = [null];
        };
      },
    };
  }, []);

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
