import {
  addLettering,
  addPlacements,
  boundsOf,
  boxWidth,
  checkDesign,
  readDesign,
  motifPlacements,
  newDesign,
  piecesOf,
  selectedIds,
  transformObjects,
  withoutScenery,
  type Design,
  type NewId,
} from '@pressleaf/core';
import type { BundledCatalog } from '../catalog/artCatalog';
import { SHIPPED_SUFFIX } from '../catalog/packs';
import type { Figure, QuiltSource, Words } from './defineQuilt';
import { idsOfDesign } from './designIds';

interface Workbench {
  readonly source: QuiltSource;
  readonly catalog: BundledCatalog;
  readonly newId: NewId;
}

function addFigure(design: Design, figure: Figure, underBorders: boolean, bench: Workbench): Design {
  const motif = bench.catalog.motif(figure.motif) ?? bench.catalog.motif(figure.motif + SHIPPED_SUFFIX);
  if (!motif) throw new Error(`There is no bundled motif "${figure.motif}"`);
  const [x, y] = figure.at;
  const wanted = figure.dropScenery ? withoutScenery(motif) : motif;
  const placements = motifPlacements(wanted, { x, y, scale: figure.width / motif.widthIn, underBorders }, bench.newId)
    .filter(({ fabricId }) => !figure.without?.includes(fabricId))
    .map(placement => {
      const chosen = figure.swaps?.[placement.fabricId] ?? figure.fabric ?? placement.fabricId;
      const fabricId = bench.source.swaps?.[chosen] ?? chosen;
      return { ...placement, fabricId, rotationDeg: Math.round(figure.turn ?? 0), flipH: figure.flip ?? false };
    });
  return addPlacements(design, placements).design;
}

function addWords(design: Design, words: Words, { catalog, newId }: Workbench): Design {
  const alphabet = catalog.alphabets.find(({ id }) => id === words.alphabet);
  if (!alphabet) throw new Error(`There is no alphabet "${words.alphabet}"`);
  const at = { x: words.at[0], y: words.at[1] };
  const set = addLettering(design, catalog, { text: words.text, alphabet, fabricId: words.fabric, at }, newId);
  const letters = selectedIds(set.selection);
  const factor = words.width / boxWidth(boundsOf(piecesOf(set.design, catalog, letters)));
  return transformObjects(set.design, letters, { pivot: at, factor });
}

/** Nobody should pay for, trace and cut a piece that does not show. */
function withoutUnseenPieces(design: Design, catalog: BundledCatalog): Design {
  const { outside, hidden } = checkDesign(design, catalog).faults;
  const unseen = new Set([...outside, ...hidden].map(({ placement }) => placement));
  const seen = design.placements.filter(placement => !unseen.has(placement));
  return { ...design, placements: seen.map((placement, z) => ({ ...placement, z })) };
}

/** The design's id follows from the slug alone, so that a gallery knows it again after any edit. */
export function composeDesign(slug: string, source: QuiltSource, catalog: BundledCatalog): Design {
  const newId = idsOfDesign(slug);
  const bench = { source, catalog, newId };
  const [blockWidthIn, blockHeightIn] = source.block;
  let design: Design = {
    ...newDesign({
      id: newId(),
      name: source.name,
      blockWidthIn,
      blockHeightIn,
      backgroundFabricId: source.background,
    }),
    borders: source.borders.map(([widthIn, fabricId], order) => ({ id: newId(), order, widthIn, fabricId })),
  };
  for (const figure of source.underBorders ?? []) design = addFigure(design, figure, true, bench);
  for (const part of source.overBorders) {
    design = 'text' in part ? addWords(design, part, bench) : addFigure(design, part, false, bench);
  }
  return readDesign(withoutUnseenPieces(design, catalog));
}
