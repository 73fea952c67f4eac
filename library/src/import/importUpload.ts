// The importer as the server runs it, on a file that a quilter sent.
import { LimitError, LIMITS, type Fabric } from '@pressleaf/core';
import type { ImportedMotifs, MotifImport } from '@pressleaf/core/api';
import { convertSvg, UNNAMED_NOTE } from './convertSvg';
import { UNNAMED } from './fabricLayers';
import { namesOf } from './fileNames';
import { ImportError, tooIntricate } from './ImportError';
import { svgTextOf } from './readSvgText';

const asSentence = (note: string): string =>
  `${note.charAt(0).toUpperCase()}${note.slice(1).replace(`"${UNNAMED}"`, 'a shape')}.`;

/** A refusal says why the file cannot be used, and what to do about it. */
export function importUpload(
  { fileName, svg, sizeIn }: MotifImport,
  fabrics: readonly Fabric[],
): ImportedMotifs | { readonly refusal: string } {
  try {
    const pages = convertSvg(svgTextOf(Buffer.from(svg, 'base64'), fileName), sizeIn, fabrics);
    const items = pages.map(({ pageName, geometry, notes }) => {
      if (JSON.stringify(geometry).length > LIMITS.ownShapeBytes) {
        throw tooIntricate(`Its shapes take over ${LIMITS.ownShapeBytes / 1e6} MB`);
      }
      return {
        name: [...namesOf(fileName, pageName).title].slice(0, LIMITS.nameLength.max).join(''),
        geometry,
        notes: notes.filter(note => note !== UNNAMED_NOTE).map(asSentence),
      };
    });
    return { items };
  } catch (error) {
    if (error instanceof ImportError || error instanceof LimitError) return { refusal: error.message };
    throw error;
  }
}
