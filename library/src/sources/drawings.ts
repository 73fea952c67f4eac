import path from 'node:path';
import {
  boxCenter,
  cuttabilityProblems,
  type Dropped,
  finishArtwork,
  type Motif,
  MOTIF_CATEGORIES,
  motifSchema,
  regionBounds,
  slugOf,
} from '@pressleaf/core';
import { z } from 'zod';
import { PALETTE_FABRIC_IDS } from '../batik/palette';
import { filesIn, loadSource } from '../catalog/files';
import { hashOf } from '../catalog/fingerprint';
import { svgUrlOf } from '../catalog/motifSvg';
import { layersOf, type MotifDrawing } from '../kit/defineMotif';
import { PACK_TITLES, releaseDateOf, STUDIO_CREDIT, STUDIO_LICENSE } from './packs';
import { hashOfFiles, type Made, type Recipe } from './recipe';

function noteOn({ layer, region, reason }: Dropped): string {
  if (reason === 'empty') return `"${layer.name}" is empty`;
  if (reason === 'hidden') return `dropped "${layer.name}": hidden by later pieces`;
  const { x, y } = boxCenter(regionBounds(region));
  return `dropped "${layer.name}" at ${Math.round(x)},${Math.round(y)}: too small to cut`;
}

function finishDrawing(id: string, categorySlug: string, drawing: MotifDrawing): Made {
  const category = MOTIF_CATEGORIES.find(name => slugOf(name) === categorySlug);
  if (!category) throw new Error(`Its folder must be one of ${MOTIF_CATEGORIES.map(slugOf).join(', ')}`);
  if (drawing.pack && !(drawing.pack in PACK_TITLES)) throw new Error(`There is no pack "${drawing.pack}"`);
  const layers = layersOf(drawing);
  const stray = layers.find(layer => !PALETTE_FABRIC_IDS.some(known => known === layer.fabricId));
  if (stray) throw new Error(`"${stray.name}" uses "${stray.fabricId}", which is not in the palette`);
  const { scenery = [] } = drawing;
  const undrawn = scenery.find(name => !layers.some(layer => layer.name === name));
  if (undrawn) throw new Error(`Its scenery lists "${undrawn}", but no piece has that name`);

  const { geometry, dropped, layerIndexes } = finishArtwork(layers, { sizeIn: drawing.sizeIn });
  const isScenery = layerIndexes.map(index => scenery.includes(layers[index]?.name ?? ''));
  if (isScenery.every(Boolean)) throw new Error('All of its pieces are listed as scenery');
  const motif: Motif = {
    id,
    title: drawing.title,
    category,
    artistCredit: STUDIO_CREDIT,
    license: STUDIO_LICENSE,
    svgUrl: svgUrlOf(id),
    tags: [...drawing.tags],
    retired: drawing.retired ?? false,
    addedAt: releaseDateOf(drawing.pack),
    ...geometry,
    pieces: geometry.pieces.map((piece, index) => (isScenery[index] ? { ...piece, scenery: true } : piece)),
  };
  const { error } = motifSchema.safeParse(motif);
  if (error) throw new Error(z.prettifyError(error));
  return { motif, pack: drawing.pack, problems: cuttabilityProblems(motif), notes: dropped.map(noteOn) };
}

/** One for each <category>/<name>.ts in a folder. No source is loaded until it is made. */
export function drawingRecipes(sourcesDir: string, idOf = (name: string): string => name): Recipe[] {
  return filesIn(sourcesDir)
    .flatMap(folder => filesIn(folder, '.ts'))
    .map(file => {
      const [id, group] = [idOf(path.basename(file, '.ts')), path.basename(path.dirname(file))];
      return {
        id,
        group,
        hash: () => hashOf(group, hashOfFiles([file])),
        make: () => finishDrawing(id, group, loadSource<MotifDrawing>(file)),
      };
    });
}
