import { intersect, type Layer, type Region } from '@pressleaf/core';
import type { PaletteFabricId } from '../batik/palette';
import type { PackId } from '../sources/packs';

/** Lays a shape over those before it, trimmed to `clipTo` if given, and returns it untrimmed. */
type AddPiece = (name: string, fabricId: PaletteFabricId, shape: Region, clipTo?: Region) => Region;

export interface MotifDrawing {
  readonly title: string;
  readonly tags: readonly string[];
  /** The longer side, at the default size. */
  readonly sizeIn: number;
  /** The monthly pack that it comes out in. Without one it is bundled with the app. */
  readonly pack?: PackId;
  /** The names of the pieces that are only its setting, such as a patch of lawn. The subject stands whole without them. */
  readonly scenery?: readonly string[];
  /** Hidden from the picker, but still drawn in the quilts that use it. */
  readonly retired?: boolean;
  draw(piece: AddPiece): void;
}

export const defineMotif = (drawing: MotifDrawing): MotifDrawing => drawing;

export function layersOf(drawing: MotifDrawing): Layer[] {
  const layers: Layer[] = [];
  drawing.draw((name, fabricId, shape, clipTo) => {
    if (!shape.flat().every(({ x, y }) => Number.isFinite(x + y))) {
      throw new Error(`"${name}" is not one shape: unite(...shapes) a list, and check that no number is missing`);
    }
    layers.push({ name, fabricId, region: clipTo ? intersect(shape, clipTo) : shape });
    return shape;
  });
  return layers;
}
