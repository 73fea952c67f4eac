import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

interface Spot {
  readonly x: number;
  readonly y: number;
}

export const useTapShieldStore = create<{ readonly spot: Spot | null }>(() => ({ spot: null }));

/** A press from a keyboard or a screen reader has no place on the screen, and needs no shield. */
export function raiseShield({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  if (pageX || pageY) useTapShieldStore.setState({ spot: { x: pageX, y: pageY } });
}

export const lowerShield = (): void => useTapShieldStore.setState({ spot: null });
