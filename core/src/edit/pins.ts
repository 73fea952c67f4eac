import type { Design } from '../schema/design';
import type { ObjectIds } from './selection';

const withPins = (pins: readonly string[], ids: readonly string[], pinned: boolean): string[] =>
  pinned ? [...new Set([...pins, ...ids])] : pins.filter(id => !ids.includes(id));

/** Colorways and Fewer fabrics leave everything that is cut from a pinned fabric as it is. */
export const setFabricPinned = (design: Design, fabricId: string, pinned: boolean): Design => ({
  ...design,
  pinnedFabricIds: withPins(design.pinnedFabricIds, [fabricId], pinned),
});

/** Colorways and Fewer fabrics leave every piece of a pinned object as it is. */
export const setObjectsPinned = (design: Design, objectIds: ObjectIds, pinned: boolean): Design => ({
  ...design,
  pinnedObjectIds: withPins(design.pinnedObjectIds, objectIds, pinned),
});

export const arePinned = (design: Design, objectIds: ObjectIds): boolean =>
  objectIds.length > 0 && objectIds.every(id => design.pinnedObjectIds.includes(id));
