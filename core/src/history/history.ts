import type { Draft, Selection } from '../edit/selection';
import { withoutUnused } from '../edit/unused';
import { clamp } from '../limits';
import { applyPatch, diffDesigns, isEmptyPatch, type DesignPatch } from './patch';

const UNDO_STEPS = 50;

interface Move {
  readonly patch: DesignPatch;
  readonly selection: Selection;
}

export interface Step {
  readonly id: string;
  readonly label: string;
  readonly undo: Move;
  readonly redo: Move;
}

export interface History {
  /** Oldest first. */
  readonly steps: readonly Step[];
  /** How many of the steps the design holds. The rest can be redone. */
  readonly position: number;
}

export const EMPTY_HISTORY: History = { steps: [], position: 0 };

export interface Timeline extends Draft {
  readonly history: History;
}

/** An edit that changes nothing takes no step and keeps what can be redone. */
export function recordStep(from: Timeline, to: Draft, name: Pick<Step, 'id' | 'label'>): Timeline {
  const design = withoutUnused(to.design);
  const { forward, back } = diffDesigns(from.design, design);
  if (isEmptyPatch(forward)) return { design: from.design, selection: to.selection, history: from.history };
  const step: Step = {
    ...name,
    undo: { patch: back, selection: from.selection },
    redo: { patch: forward, selection: to.selection },
  };
  const steps = [...from.history.steps.slice(0, from.history.position), step].slice(-UNDO_STEPS);
  return { design, selection: to.selection, history: { steps, position: steps.length } };
}

/** Undoes or redoes until the design holds that many steps, or as near as the history reaches. */
export function travelTo({ design, selection, history }: Timeline, wanted: number): Timeline {
  const position = clamp(wanted, { min: 0, max: history.steps.length });
  const undone = history.steps.slice(position, history.position).reverse();
  const redone = history.steps.slice(history.position, position);
  const draft = [...undone.map(step => step.undo), ...redone.map(step => step.redo)].reduce<Draft>(
    (current, move) => ({ design: applyPatch(current.design, move.patch), selection: move.selection }),
    { design, selection },
  );
  return { ...draft, history: position === history.position ? history : { steps: history.steps, position } };
}
