import type { Catalog, Motif } from '@pressleaf/core';

const UNKNOWN_FABRIC_COLOR = '#808080';

export const svgUrlOf = (motifId: string): string => `/motifs/${motifId}/svg`;

/** The motif at its default size, each piece in the mean color of its fabric. */
export function motifSvg({ widthIn, heightIn, pieces }: Motif, catalog: Catalog): string {
  const paths = pieces.map(({ pieceId, pathData, defaultFabricId }) => {
    const fill = catalog.fabric(defaultFabricId)?.color ?? UNKNOWN_FABRIC_COLOR;
    return `<path id="${pieceId}" fill="${fill}" d="${pathData}"/>`;
  });
  const viewBox = [-widthIn / 2, -heightIn / 2, widthIn, heightIn].join(' ');
  const size = `width="${widthIn}in" height="${heightIn}in" viewBox="${viewBox}"`;
  return [`<svg xmlns="http://www.w3.org/2000/svg" ${size}>`, ...paths, '</svg>\n'].join('\n');
}
