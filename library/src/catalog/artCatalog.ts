import fs from 'node:fs';
import path from 'node:path';
import {
  mergeFabrics,
  slugSchema,
  type Alphabet,
  type Catalog,
  type Fabric,
  type Motif,
  type MotifSummary,
} from '@pressleaf/core';
import { userPath } from '../commandLine';
import { CATALOG_DIR } from '../folders';
import { readBuilt } from './files';

export interface ArtCatalog extends Catalog {
  tilePath(fabricId: string): string | undefined;
  /** The JPEGs of a design's own fabrics, by picture id. A fabric whose picture is not here is painted in flat color. */
  readonly pictures?: ReadonlyMap<string, Uint8Array>;
}

interface FabricCatalog extends ArtCatalog {
  readonly fabrics: readonly Fabric[];
}

export interface BundledCatalog extends FabricCatalog {
  readonly motifs: readonly MotifSummary[];
  readonly alphabets: readonly Alphabet[];
  thumbnailPath(motifId: string): string | undefined;
}

export function folderCatalog(dir: string): BundledCatalog {
  const list = <T>(name: string): T[] => (fs.existsSync(path.join(dir, name)) ? readBuilt(path.join(dir, name)) : []);
  const fileOf = (folder: string, id: string, extension: string): string | undefined => {
    const file = path.join(dir, folder, id + extension);
    return slugSchema.safeParse(id).success && fs.existsSync(file) ? file : undefined;
  };
  const fabrics = list<Fabric>('fabrics.json');
  const fabricsById = new Map(fabrics.map(fabric => [fabric.id, fabric]));
  const loaded = new Map<string, Motif>();
  return {
    motifs: list('motifs.json'),
    alphabets: list('alphabets.json'),
    fabrics,
    fabric: id => fabricsById.get(id),
    motif(id) {
      const file = loaded.has(id) ? undefined : fileOf('motifs', id, '.json');
      if (file) loaded.set(id, readBuilt(file));
      return loaded.get(id);
    },
    tilePath: id => fileOf('fabrics', id, '.jpg'),
    thumbnailPath: id => fileOf('thumbnails', id, '.webp'),
  };
}

let bundled: BundledCatalog | undefined;

/** What ships in the app. A motif's geometry is read when it is first asked for. */
export const bundledCatalog = (): BundledCatalog => (bundled ??= folderCatalog(CATALOG_DIR));

/** A folder laid out like library/catalog, over the bundled catalog. */
export function catalogWith(dir: string): FabricCatalog {
  const [over, under] = [folderCatalog(dir), bundledCatalog()];
  const fabrics = mergeFabrics(under.fabrics, over.fabrics);
  return {
    fabrics: [...fabrics.values()],
    motif: id => over.motif(id) ?? under.motif(id),
    fabric: id => fabrics.get(id),
    tilePath: id => over.tilePath(id) ?? under.tilePath(id),
  };
}

/** For commands: the bundled catalog, with what was published in a server's data folder if one is given. */
export function serverCatalog(dataDir: string | undefined): FabricCatalog {
  if (!dataDir) return bundledCatalog();
  if (!fs.existsSync(userPath(dataDir))) throw new Error(`DATA_DIR is ${userPath(dataDir)}, which does not exist`);
  return catalogWith(path.join(userPath(dataDir), 'catalog'));
}
