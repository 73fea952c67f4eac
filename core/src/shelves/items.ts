import { clamp, LIMITS, roundStored } from '../limits';
import { fabricIdsOf } from '../quilt/counts';
import { plainMotif } from '../quilt/plainMotif';
import type { Design } from '../schema/design';
import type { OwnFabric } from '../schema/fabric';
import { OWN_PREFIX } from '../schema/ids';
import type { Motif } from '../schema/motif';
import type { ShelfFabric, ShelfItem, ShelfMotif } from '../schema/shelfItem';

export const MY_MOTIFS_CATEGORY = 'My motifs';

/** The id that an item's fabric or motif has in a design. */
const ownIdOf = (item: Pick<ShelfItem, 'id'>): string => OWN_PREFIX + item.id;

export const itemIdOf = (ownId: string): string => ownId.slice(OWN_PREFIX.length);

export function asOwnFabric(item: ShelfFabric): OwnFabric {
  const { kind: _kind, addedAt: _addedAt, photoWidthIn: _photoWidthIn, ...fabric } = item;
  return { ...fabric, id: ownIdOf(item) };
}

export function asOwnMotif(item: ShelfMotif): Motif {
  const { name: title, addedAt, widthIn, heightIn, minScale, pieces, tags } = item;
  const category = MY_MOTIFS_CATEGORY;
  return { ...plainMotif({ id: ownIdOf(item), title, category, addedAt, widthIn, heightIn, minScale, pieces }), tags };
}

const ownFabricsIn = (document: Design | ShelfItem): readonly OwnFabric[] =>
  'ownFabrics' in document ? document.ownFabrics : [asOwnFabric(document)];

/** Of a design, only those that the quilt uses, since those are all that a moderator is shown. */
export function pictureIdsIn(document: Design | ShelfItem): string[] {
  const fabrics = ownFabricsIn(document);
  const usedIds = fabrics.length > 0 && 'placements' in document ? fabricIdsOf(document) : undefined;
  return [...new Set(fabrics.flatMap(({ id, pictureId }) => (usedIds?.includes(id) === false ? [] : pictureId)))];
}

/** A corrected width scales the print. */
export const withPhotoWidth = (fabric: ShelfFabric, photoWidthIn: number): ShelfFabric => ({
  ...fabric,
  photoWidthIn,
  repeatIn: roundStored(clamp((fabric.repeatIn * photoWidthIn) / fabric.photoWidthIn, LIMITS.repeatIn)),
});
