import { useRef } from 'react';
import { reportAndShowFailure } from '../store/toastStore';

/** Opens the phone's share sheet, mail composer or file picker, one at a time: iOS cannot present one over another. */
export function useSystemSheet(): (open: () => Promise<unknown>) => Promise<void> {
  const isOpen = useRef(false);
  return async open => {
    if (isOpen.current) return;
    isOpen.current = true;
    try {
      await open();
    } catch (error) {
      reportAndShowFailure(error);
    } finally {
      isOpen.current = false;
    }
  };
}
