import { create } from 'zustand';
import { reportIfUnexpected } from '../../data/api/errors';
import { failureMessage } from '../strings/failure';

type ToastKind = 'info' | 'success' | 'error';

export interface ToastMessage {
  readonly text: string;
  readonly kind: ToastKind;
}

export const useToastStore = create<{ readonly toast: ToastMessage | null }>(() => ({ toast: null }));

export const showToast = (text: string, kind: ToastKind = 'info'): void =>
  useToastStore.setState({ toast: { text, kind } });

export const hideToast = (): void => useToastStore.setState({ toast: null });

export const showFailure = (error: unknown): void => showToast(failureMessage(error), 'error');

/** For work outside the query client, which reports its own errors. */
export function reportAndShowFailure(error: unknown): void {
  reportIfUnexpected(error);
  showFailure(error);
}

/** Shows why an edit was refused, if it was. */
export function showRefusal(refusal: string | undefined): void {
  if (refusal) showToast(refusal, 'error');
}
