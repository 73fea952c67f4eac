import { mergeFabrics, missingArtwork, OWN_PREFIX, type Design, type Motif } from '@pressleaf/core';
import { Mutex } from 'async-mutex';
import memoizeOne from 'memoize-one';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { services } from '../../domain/services';
import { isRefusal, reportIfUnexpected } from '../api/errors';
import { NO_OWN_ARTWORK, type OwnArtwork } from '../shelves/OwnArtworkStore';
import { FabricAdditions } from './FabricAdditions';
import { listMotifs } from './listing';
import { MotifAdditions } from './MotifAdditions';
import { tileDownload } from './pictures';
import type { AppCatalog, Bundle, Picture } from './types';

const storedPicture = (name: string): Picture => ({ uri: services().files.uri(name) });

/** The bundled artwork and the server's additions, as one catalog whose identity changes only with its content. */
export class CatalogStore {
  readonly state: StoreApi<AppCatalog>;
  private readonly motifs: MotifAdditions;
  private readonly fabrics: FabricAdditions;
  /** Artwork that a design needs and that could not be fetched yet. Each check tries it again. */
  private readonly wantedMotifs = new Set<string>();
  private readonly wantedFabrics = new Set<string>();
  private own = NO_OWN_ARTWORK;
  private readonly checking = new Mutex();
  private waitingCheck: Promise<void> | undefined;
  private readonly listedMotifs = memoizeOne(listMotifs);
  private readonly catalogFor = memoizeOne((..._contents: unknown[]) => this.buildCatalog());

  constructor(private readonly bundle: Bundle) {
    this.motifs = new MotifAdditions(bundle);
    this.fabrics = new FabricAdditions(bundle);
    this.state = createStore(() => this.latest());
  }

  /** Reads the device only. */
  async hydrate(): Promise<void> {
    await Promise.all([this.motifs.read(), this.fabrics.list.read()]);
    this.publish();
  }

  setOwnArtwork(own: OwnArtwork): void {
    this.own = own;
    this.publish();
  }

  /** Never rejects. Calls made during a check share one more, since the running one may be too early or cut off. */
  checkForAdditions(): Promise<void> {
    this.waitingCheck ??= this.checking.runExclusive(async () => {
      this.waitingCheck = undefined;
      await this.attempt(async () => {
        const { fabricsChangedAt } = await this.motifs.update();
        this.publish();
        await this.fabrics.update(fabricsChangedAt);
      });
      await this.obtain([...this.wantedMotifs], [...this.wantedFabrics]);
    });
    return this.waitingCheck;
  }

  /** Never rejects: what can't be had stays missing, and arrives with a later check. */
  ensureArtwork(design: Design): Promise<void> {
    const { motifIds, fabricIds } = missingArtwork(design, this.latest());
    const libraryIds = motifIds.filter(id => !id.startsWith(OWN_PREFIX));
    return this.obtain(libraryIds, fabricIds);
  }

  /** A listed motif with its geometry. Undefined only if the stored copy is lost and the server is out of reach. */
  async loadMotif(id: string): Promise<Motif | undefined> {
    await this.obtain([id], []);
    const motif = this.latest().motif(id);
    // It may come in a supplier's fabric that is still on its way.
    if (motif) void this.obtain([], [...new Set(motif.pieces.map(piece => piece.defaultFabricId))]);
    return motif;
  }

  private async obtain(motifIds: readonly string[], fabricIds: readonly string[]): Promise<void> {
    const lacksMotif = (id: string): boolean => !this.latest().motif(id);
    const lacksFabric = (id: string): boolean => !this.latest().fabric(id);
    // What is stored shows at once, without waiting on the network for the rest.
    await this.attempt(() => Promise.all(motifIds.filter(lacksMotif).map(id => this.motifs.loadStored(id))));
    await Promise.all([
      ...motifIds.filter(lacksMotif).map(id => this.fetch(this.motifs, id, this.wantedMotifs)),
      ...fabricIds.filter(lacksFabric).map(id => this.fetch(this.fabrics, id, this.wantedFabrics)),
    ]);
    this.publish();
  }

  private async fetch(source: MotifAdditions | FabricAdditions, id: string, wanted: Set<string>): Promise<void> {
    wanted.add(id);
    await source.fetch(id).catch((error: unknown) => {
      if (isRefusal(error, 'not_found')) wanted.delete(id);
      reportIfUnexpected(error);
    });
  }

  private async attempt(work: () => Promise<unknown>): Promise<void> {
    await work().catch(reportIfUnexpected);
    this.publish();
  }

  private publish(): void {
    this.state.setState(this.latest(), true);
  }

  private latest(): AppCatalog {
    return this.catalogFor(this.motifs.list.items, this.motifs.loaded, this.fabrics.list.items, this.own);
  }

  private buildCatalog(): AppCatalog {
    const { bundle, motifs, own } = this;
    const { loaded } = motifs;
    const fabrics = mergeFabrics(bundle.fabrics, this.fabrics.list.items.values());
    return {
      ...own,
      motifs: this.listedMotifs(bundle, motifs.list.items),
      fabrics: [...fabrics.values()],
      alphabets: bundle.alphabets,
      motif: id => loaded.get(id) ?? bundle.motifGeometry.get(id)?.(),
      fabric: id => fabrics.get(id),
      motifThumbnail(id) {
        const name = motifs.thumbnailName(id);
        return name ? storedPicture(name) : bundle.motifThumbnails.get(id)?.();
      },
      fabricTile(id) {
        const pictureId = own.ownFabrics.get(id)?.pictureId;
        if (pictureId) return own.ownPictures.get(pictureId);
        const fabric = fabrics.get(id);
        const download = fabric && tileDownload(bundle, fabric);
        return download ? storedPicture(download.name) : bundle.fabricTiles.get(id)?.();
      },
    };
  }
}
