import { LIMITS, roundStored } from '../limits';
import { DESIGN_FORMAT, type Design } from '../schema/design';

type DesignStart = Pick<Design, 'id' | 'name' | 'blockWidthIn' | 'blockHeightIn' | 'backgroundFabricId'>;

export const newDesign = ({ id, name, blockWidthIn, blockHeightIn, backgroundFabricId }: DesignStart): Design => ({
  format: DESIGN_FORMAT,
  id,
  name,
  blockWidthIn: roundStored(blockWidthIn),
  blockHeightIn: roundStored(blockHeightIn),
  backgroundFabricId,
  backingFabricId: backgroundFabricId,
  sourceGalleryId: null,
  borders: [],
  placements: [],
  ownMotifs: [],
  groups: [],
  bindingFabricId: null,
  ownFabrics: [],
  names: [],
  pinnedFabricIds: [],
  pinnedObjectIds: [],
});

const COPY_SUFFIX = ' (copy)';

/** Shortens the name where the suffix would not fit. */
export const copyName = (name: string): string =>
  [...name]
    .slice(0, LIMITS.nameLength.max - COPY_SUFFIX.length)
    .join('')
    .trimEnd() + COPY_SUFFIX;
