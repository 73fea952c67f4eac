import { itemIdOf, type ShelfItem } from '@pressleaf/core';
import { shelfStore } from '../../../data/shelves';
import { confirm } from '../../store/confirmStore';
import { showToast } from '../../store/toastStore';
import { shelfStrings } from '../../strings/shelves';

/** Puts items on their shelf, and says so, or says that the device is too full to store them yet. */
export async function shelve(items: readonly ShelfItem[], savedMessage?: string): Promise<void> {
  const stored = await Promise.all(items.map(item => shelfStore().save(item)));
  if (stored.includes(false)) showToast(shelfStrings.notStoredYet, 'error');
  else if (savedMessage) showToast(savedMessage, 'success');
}

/** Takes the id that the fabric or motif has in a design. */
export async function askToDelete(ownId: string, name: string, onDeleted: () => void): Promise<void> {
  if (!(await confirm(shelfStrings.deleteQuestion(name)))) return;
  shelfStore().remove(itemIdOf(ownId));
  onDeleted();
}
