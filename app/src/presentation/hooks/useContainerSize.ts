import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface ContainerSize {
  readonly width: number;
  readonly height: number;
}

/** Null until the view that takes the handler is laid out. A hidden screen keeps its last size. */
export function useContainerSize(): [ContainerSize | null, (event: LayoutChangeEvent) => void] {
  const [measured, setMeasured] = useState<ContainerSize | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0) setMeasured(last => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [measured, onLayout];
}
