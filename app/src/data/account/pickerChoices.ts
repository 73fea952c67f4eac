import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { reportError, services } from '../../domain/services';
import { readJson, writeJson } from '../storedJson';
import { accountFolder } from './accountFolder';

const GUEST_KEY = 'pickers/choices';
const MOST_RECENT = 24;

const ids = z.array(z.string()).readonly();
const choicesSchema = z.object({ recentMotifIds: ids, starredMotifIds: ids, recentFabricIds: ids });
export type PickerChoices = z.infer<typeof choicesSchema>;

const NO_CHOICES: PickerChoices = { recentMotifIds: [], starredMotifIds: [], recentFabricIds: [] };

/** What the account that is signed in, or the guest, has picked and starred on this device, the latest first. */
export const pickerChoices = createStore<PickerChoices>(() => NO_CHOICES);

/** A change waits for any load before it, so that it is made to the right account's lists. */
const turn = new Mutex();
let storageKey = GUEST_KEY;

function joined(newer: PickerChoices, older: PickerChoices): PickerChoices {
  const both = (list: keyof PickerChoices): string[] => [...new Set([...newer[list], ...older[list]])];
  return {
    recentMotifIds: both('recentMotifIds').slice(0, MOST_RECENT),
    starredMotifIds: both('starredMotifIds'),
    recentFabricIds: both('recentFabricIds').slice(0, MOST_RECENT),
  };
}

/** Shows an account's choices, or with null the guest's. As with designs, a guest's join the account that signs in. */
export const loadPickerChoices = (userId: string | null): Promise<void> =>
  turn
    .runExclusive(async () => {
      pickerChoices.setState(NO_CHOICES);
      storageKey = userId ? `${accountFolder(userId)}/pickers` : GUEST_KEY;
      const own = (await readJson(storageKey, choicesSchema)) ?? NO_CHOICES;
      const guests = userId ? await readJson(GUEST_KEY, choicesSchema) : null;
      pickerChoices.setState(guests ? joined(guests, own) : own);
      if (!guests) return;
      await writeJson(storageKey, pickerChoices.getState());
      await services().storage.removeMany([GUEST_KEY]);
    })
    .catch(reportError);

function remember(change: (choices: PickerChoices) => Partial<PickerChoices>): void {
  void turn.runExclusive(() => {
    pickerChoices.setState(change);
    writeJson(storageKey, pickerChoices.getState()).catch(reportError);
  });
}

const without = (id: string, list: readonly string[]): string[] => list.filter(other => other !== id);
const ledBy = (id: string, list: readonly string[]): string[] => [id, ...without(id, list)].slice(0, MOST_RECENT);

export const noteRecentMotif = (id: string): void =>
  remember(({ recentMotifIds }) => ({ recentMotifIds: ledBy(id, recentMotifIds) }));

/** `earlier` is the list from before the first try, so that of ten fabrics tried only the last is kept. */
export const noteRecentFabric = (id: string, earlier: readonly string[]): void =>
  remember(() => ({ recentFabricIds: ledBy(id, earlier) }));

export const toggleStar = (id: string): void =>
  remember(({ starredMotifIds: starred }) => ({
    starredMotifIds: starred.includes(id) ? without(id, starred) : [id, ...starred],
  }));
