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

const COPY_SUFFIX = / \(copy( \d+)?\)$/;

/** Shortens the name where the suffix would not fit. */
const withSuffix = (name: string, suffix: string): string =>
  [...name]
    .slice(0, LIMITS.nameLength.max - suffix.length)
    .join('')
    .trimEnd() + suffix;

export const copyName = (name: string): string => withSuffix(name, ' (copy)');

/** "Fox (copy)", or "Fox (copy 2)" and so on when that is taken. */
export function unusedCopyName(name: string, taken: ReadonlySet<string>): string {
  const stem = name.replace(COPY_SUFFIX, '');
  let copy = copyName(stem);
  for (let number = 2; taken.has(copy); number++) copy = withSuffix(stem, ` (copy ${number})`);
  return copy;
}
