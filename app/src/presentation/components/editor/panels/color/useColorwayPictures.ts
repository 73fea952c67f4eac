import {
  flatPictureOf,
  workOutColorway,
  type Catalog,
  type Colorway,
  type ColorwayOptions,
  type Design,
  type FlatPicture,
  type Work,
} from '@pressleaf/core';
import { useEffect, useState } from 'react';
import { runAfterDrawing } from '../../../../hooks/useWorkedOut';

type Pictures = ReadonlyMap<Colorway | null, FlatPicture>;

/**
 * A picture of the quilt in each colorway, where null stands for the quilt as it is. They are worked out in slices and
 * arrive one by one, and after a change each old picture stays until its new one is ready.
 */
export function useColorwayPictures(
  design: Design,
  catalog: Catalog,
  colorways: readonly (Colorway | null)[],
  options: ColorwayOptions,
): Pictures {
  const [pictures, setPictures] = useState<Pictures>(new Map());
  useEffect(() => {
    function* drawAll(): Work<void> {
      for (const colorway of colorways) {
        const fabrics = colorway ? yield* workOutColorway(design, catalog, colorway, options) : undefined;
        const picture = yield* flatPictureOf(design, catalog, fabrics);
        setPictures(earlier => new Map(earlier).set(colorway, picture));
      }
    }
    return runAfterDrawing(drawAll());
  }, [design, catalog, colorways, options]);
  return pictures;
}
