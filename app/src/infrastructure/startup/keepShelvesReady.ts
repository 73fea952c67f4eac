import { subWeeks } from 'date-fns/subWeeks';
import { catalogStore } from '../../data/catalog';
import { fabricPictures, ownArtwork } from '../../data/shelves';
import { shelfSyncEngine } from '../../data/sync';
import { reportError } from '../../domain/services';
import { whenBackInTouch } from './whenBackInTouch';

/** Puts the quilter's own fabrics and motifs in the catalog, fetches missing pictures and erases unused ones. */
export function keepShelvesReady(): void {
  const own = ownArtwork();
  catalogStore.setOwnArtwork(own.state.getState());
  own.state.subscribe(artwork => catalogStore.setOwnArtwork(artwork));
  whenBackInTouch(() => own.fetchPictures());
  shelfSyncEngine().status.subscribe(({ failure }) => failure ?? own.fetchPictures());
  fabricPictures().eraseUnused(subWeeks(Date.now(), 1).getTime()).catch(reportError);
}
