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

/** Works something out about a design a slice at a time, so that the screen never pauses. */
function useWorkedOut<Result>(
  design: Design,
  workOut: (design: Design, catalog: Catalog) => Work<Result>,
): WorkedOut<Result> {
  const catalog = useCatalog();
  const [done, setDone] = useState<{ design: Design; catalog: Catalog; result: Result }>();
  useEffect(() => {
    const cancel = new AbortController();
    // Even the first slice waits, so that the edit is drawn first.
    const timer = setTimeout(() => {
      void runInSlices(workOut(design, catalog), { signal: cancel.signal }).then(
        result => result && setDone({ design, catalog, result }),
      );
    }, 0);
    return () => {
      clearTimeout(timer);
      cancel.abort();
    };
  }, [design, catalog, workOut]);
  return { result: done?.result, isCurrent: done?.design === design && done.catalog === catalog };
}

/** Yardage, Buy and cost. Only pieces that moved, and those under them, are trimmed again; a new fabric trims none. */
export const useMaterials = (design: Design): WorkedOut<Materials> => useWorkedOut(design, workOutMaterials);

export const useChecks = (design: Design): WorkedOut<Checks> => useWorkedOut(design, workOutChecks);
