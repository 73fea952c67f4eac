import { differenceInDays } from 'date-fns/differenceInDays';
import type { DesignsState, DesignStore } from './DesignStore';
import type { DesignSummary, RecentDeletion } from './summary';

export const DAYS_KEPT = 30;

export type DeletedSummary = DesignSummary & { readonly recentlyDeleted: RecentDeletion };

const isKept = (summary: DesignSummary): summary is DeletedSummary => summary.recentlyDeleted !== null;

export const daysLeft = ({ recentlyDeleted }: DeletedSummary): number =>
  DAYS_KEPT - differenceInDays(Date.now(), recentlyDeleted.since);

/** Those of whoever is using the app, the last deleted first. */
export const recentlyDeletedIn = ({ summaries, accountId }: DesignsState): DeletedSummary[] =>
  Object.values(summaries)
    .filter(isKept)
    .filter(summary => summary.ownerId === accountId)
    .sort((a, b) => Date.parse(b.recentlyDeleted.since) - Date.parse(a.recentlyDeleted.since));

/** Covers every account on the device, signed in or not. */
export function eraseExpired(designs: DesignStore): void {
  for (const summary of Object.values(designs.state.getState().summaries).filter(isKept)) {
    if (daysLeft(summary) <= 0) designs.deleteForever(summary.id);
  }
}
