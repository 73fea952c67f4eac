import type { NewId } from '@pressleaf/core';
import { hashOf } from '../catalog/fingerprint';

/** A design's file name without its number, which only sets its place in the gallery. */
export const slugOfDesign = (stem: string): string => stem.replace(/^\d+-/, '');

/** The same run of version 4 shaped ids for the same slug. The first is the design's own. */
export function idsOfDesign(slug: string): NewId {
  let count = 0;
  const half = (): string => hashOf(slug, String(count++));
  return () => (half() + half()).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
