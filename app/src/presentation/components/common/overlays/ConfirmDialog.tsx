import type { ReactElement } from 'react';
import { useConfirmStore } from '../../../store/confirmStore';
import Dialog from './Dialog';

/** Shows whichever question `confirm()` is asking. */
export default function ConfirmDialog(): ReactElement | null {
  const open = useConfirmStore(state => state.open);
  if (!open) return null;
  return (
    <Dialog
      title={open.title}
      message={open.message}
      cancelLabel={open.cancelLabel}
      onClose={() => open.answer(false)}
      action={{
        label: open.confirmLabel,
        variant: open.destructive ? 'danger' : 'primary',
        onPress: () => open.answer(true),
      }}
    />
  );
}
