import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Observable } from '../../../../domain/editor/Observable';

/** Passes a value that changes on every frame to the UI thread, with no React render. */
export function useLiveValue<Value>(live: Observable<Value>): SharedValue<Value> {
  const shared = useSharedValue(live.state);
  useLayoutEffect(() => {
    shared.set(live.state);
    return live.store.subscribe(value => shared.set(value));
  }, [live, shared]);
  return shared;
}
