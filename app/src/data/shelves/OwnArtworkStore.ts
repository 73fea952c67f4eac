import { asOwnFabric, type OwnFabric, type ShelfFabric } from '@pressleaf/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { reportIfUnexpected } from '../api/errors';
import { isVisible } from '../sync/SyncedStore';
import type { FabricPictures } from './FabricPictures';
import type { MotifListing } from './ShelfRecords';
import type { ShelfStore } from './ShelfStore';

/** The quilter's own part of the catalog. */
export interface OwnArtwork {
  /** The shelves of whoever is using the app, newest first. */
  readonly myFabrics: readonly OwnFabric[];
  readonly myMotifs: readonly MotifListing[];
  /** Every photographed fabric that has been met since the app started, on a shelf or in a design. */
  readonly ownFabrics: ReadonlyMap<string, OwnFabric>;
  /** The pictures that are on the device, by picture id. */
  readonly ownPictures: ReadonlyMap<string, { readonly uri: string }>;
}

export const NO_OWN_ARTWORK: OwnArtwork = {
  myFabrics: [],
  myMotifs: [],
  ownFabrics: new Map(),
  ownPictures: new Map(),
};

/** Follows the shelves, and fetches the pictures that they and the designs need. `state` changes only when its content does. */
export class OwnArtworkStore {
  readonly state = createStore(() => NO_OWN_ARTWORK);
  private listings: readonly (ShelfFabric | MotifListing)[] = [];

  constructor(
    private readonly shelves: ShelfStore,
    private readonly pictures: FabricPictures,
  ) {
    shelves.state.subscribe(() => this.followShelves());
    pictures.held.subscribe(() => this.followPictures());
    this.followPictures();
    this.followShelves();
  }

  /** Makes a design's own fabrics known by id. */
  learn(fabrics: readonly OwnFabric[]): void {
    const { ownFabrics } = this.state.getState();
    const unknown = fabrics.filter(({ id }) => !ownFabrics.has(id));
    if (unknown.length > 0) this.state.setState({ ownFabrics: this.knownWith(unknown) });
  }

  /** Never rejects: a fabric is flat color until a later call gets its picture. */
  async fetchPictures(fabrics: Iterable<OwnFabric> = this.state.getState().ownFabrics.values()): Promise<void> {
    try {
      for (const { pictureId } of fabrics) await this.pictures.fetch(pictureId);
    } catch (error) {
      reportIfUnexpected(error);
    }
  }

  private knownWith(fabrics: readonly OwnFabric[]): Map<string, OwnFabric> {
    return new Map([...this.state.getState().ownFabrics, ...fabrics.map(fabric => [fabric.id, fabric] as const)]);
  }

  private followPictures(): void {
    const ids = [...this.pictures.held.getState()];
    this.state.setState({ ownPictures: new Map(ids.map(id => [id, { uri: this.pictures.uri(id) }])) });
  }

  private followShelves(): void {
    const { summaries, accountId } = this.shelves.state.getState();
    const listings = Object.values(summaries)
      .flatMap(summary => (isVisible(summary, accountId) && summary.listing) || [])
      .sort((a, b) => b.addedAt.localeCompare(a.addedAt) || a.id.localeCompare(b.id));
    if (shallow(listings, this.listings)) return;
    this.listings = listings;
    const myFabrics = listings.filter(listing => listing.kind === 'fabric').map(asOwnFabric);
    const myMotifs = listings.filter(listing => listing.kind === 'motif');
    const fabrics = [...myMotifs.flatMap(motif => motif.ownFabrics), ...myFabrics];
    this.state.setState({ myFabrics, myMotifs, ownFabrics: this.knownWith(fabrics) });
    void this.fetchPictures(fabrics);
  }
}
