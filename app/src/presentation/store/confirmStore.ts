import { create } from 'zustand';

export interface Question {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly destructive?: boolean;
}

interface OpenQuestion extends Question {
  readonly answer: (confirmed: boolean) => void;
}

export const useConfirmStore = create<{ readonly open: OpenQuestion | null }>(() => ({ open: null }));

/** Asks in a dialog. A newer question cancels one that is still open. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmStore.getState().open?.answer(false);
  return new Promise(resolve => {
    const answer = (confirmed: boolean): void => {
      useConfirmStore.setState({ open: null });
      resolve(confirmed);
    };
    useConfirmStore.setState({ open: { ...question, answer } });
  });
}
