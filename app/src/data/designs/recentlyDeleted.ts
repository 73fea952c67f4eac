import { differenceInDays } from 'date-fns/differenceInDays';
import type { SyncedDocument, Syncable } from '../sync/SyncedStore';
import type { RecentDeletion } from '../sync/syncSummary';
import type { DesignsState } from './DesignStore';
import type { DesignSummary } from './summary';

export const DAYS_KEPT = 30;

export type DeletedSummary = DesignSummary & { readonly recentlyDeleted: RecentDeletion };

const isKept = (summary: DesignSummary): summary is DeletedSummary => summary.recentlyDeleted !== null;

export const daysLeft = ({ recentlyDeleted }: Pick<DeletedSummary, 'recentlyDeleted'>): number =>
  DAYS_KEPT - differenceInDays(Date.now(), recentlyDeleted.since);

/** Those of whoever is using the app, the last deleted first. */
export const recentlyDeletedIn = ({ summaries, accountId }: DesignsState): DeletedSummary[] =>
  Object.values(summaries)
    .filter(isKept)
    .filter(summary => summary.ownerId === accountId)
    .sort((a, b) => Date.parse(b.recentlyDeleted.since) - Date.parse(a.recentlyDeleted.since));

/** Covers every account on the device, signed in or not. */
export function eraseExpired(store: Syncable<SyncedDocument>): void {
  for (const { id, recentlyDeleted } of Object.values(store.state.getState().summaries)) {
    if (recentlyDeleted && daysLeft({ recentlyDeleted }) <= 0) store.deleteForever(id);
  }
}
