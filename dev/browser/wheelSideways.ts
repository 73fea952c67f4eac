import type { WheelEvent } from 'react';

const scrollsOnlySideways = (element: Element): boolean =>
  element.scrollWidth > element.clientWidth && getComputedStyle(element).overflow === 'auto hidden';

/** A mouse cannot swipe, so over a row of chips its wheel does. */
export function wheelSideways({ nativeEvent, deltaY }: WheelEvent): void {
  const under = nativeEvent.composedPath().filter(target => target instanceof Element);
  under.find(scrollsOnlySideways)?.scrollBy({ left: deltaY });
}
