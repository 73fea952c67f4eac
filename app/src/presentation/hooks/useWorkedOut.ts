import { runInSlices, workOutChecks, type Catalog, type Checks, type Design, type Work } from '@pressleaf/core';
import { workOutMaterials, type Materials } from '@pressleaf/core/yardage';
import { useEffect, useState } from 'react';
import { useCatalog } from './useCatalog';

export interface WorkedOut<Result> {
  /** The latest result, which after an edit is still that of the design before it. Undefined until there is one. */
  readonly result: Result | undefined;
  /** Whether `result` is that of the design as it is now. */
  readonly isCurrent: boolean;
}

/** Starts long work once what has just changed is drawn. It gives a function that cancels it, for an effect to return. */
export function runAfterDrawing(work: Work<void>): () => void {
  const cancel = new AbortController();
  const timer = setTimeout(() => void runInSlices(work, { signal: cancel.signal }), 0);
  return () => {
    clearTimeout(timer);
    cancel.abort();
  };
}

/** Works something out about a design a slice at a time, so that the screen never pauses. */
function useWorkedOut<Result>(
  design: Design,
  workOut: (design: Design, catalog: Catalog) => Work<Result>,
): WorkedOut<Result> {
  const catalog = useCatalog();
  const [done, setDone] = useState<{ design: Design; catalog: Catalog; result: Result }>();
  useEffect(() => {
    function* work(): Work<void> {
      setDone({ design, catalog, result: yield* workOut(design, catalog) });
    }
    return runAfterDrawing(work());
  }, [design, catalog, workOut]);
  return { result: done?.result, isCurrent: done?.design === design && done.catalog === catalog };
}

/** Yardage, Buy and cost. Only pieces that moved, and those under them, are trimmed again; a new fabric trims none. */
export const useMaterials = (design: Design): WorkedOut<Materials> => useWorkedOut(design, workOutMaterials);

export const useChecks = (design: Design): WorkedOut<Checks> => useWorkedOut(design, workOutChecks);
