import { z } from 'zod';
import { create } from 'zustand';
import { readJson, writeJson } from '../../data/storedJson';
import { reportError } from '../../domain/services';

const STORAGE_KEY = 'pickers/choices';
const MOST_RECENT = 24;

const ids = z.array(z.string()).readonly();
const choicesSchema = z.object({ recentMotifIds: ids, starredMotifIds: ids, recentFabricIds: ids });
type Choices = z.infer<typeof choicesSchema>;

/** What this device's quilter has picked and starred, the latest first. */
export const usePickerStore = create<Choices>(() => ({ recentMotifIds: [], starredMotifIds: [], recentFabricIds: [] }));

export async function hydratePickers(): Promise<void> {
  usePickerStore.setState((await readJson(STORAGE_KEY, choicesSchema)) ?? {});
}

function remember(change: (choices: Choices) => Partial<Choices>): void {
  usePickerStore.setState(change);
  writeJson(STORAGE_KEY, usePickerStore.getState()).catch(reportError);
}

const without = (id: string, list: readonly string[]): string[] => list.filter(other => other !== id);
const ledBy = (id: string, list: readonly string[]): string[] => [id, ...without(id, list)].slice(0, MOST_RECENT);

export const noteRecentMotif = (id: string): void =>
  remember(({ recentMotifIds }) => ({ recentMotifIds: ledBy(id, recentMotifIds) }));

/** `earlier` is the list from before the audition began, so that of ten fabrics tried only the last is kept. */
export const noteRecentFabric = (id: string, earlier: readonly string[]): void =>
  remember(() => ({ recentFabricIds: ledBy(id, earlier) }));

export const toggleStar = (id: string): void =>
  remember(({ starredMotifIds: starred }) => ({
    starredMotifIds: starred.includes(id) ? without(id, starred) : [id, ...starred],
  }));
