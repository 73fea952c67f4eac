import type { Box } from '@pressleaf/core';
import { ImportError } from './ImportError';
import { numbersIn } from './svgGeometry';
import { descendantsOf, type XmlElement } from './xml';

export interface Page {
  /** In the drawing's own units. */
  readonly box: Box;
  /** The artist's name for it, or else its number. Undefined for a file's only page. */
  readonly name?: string;
}

/** The whole drawing is read once for each page. */
const MOST_PAGES = 24;

/** The pages of an Inkscape file, or else the view box as the only one. */
export function pagesOf(source: XmlElement, viewBox: string | undefined): Page[] {
  const [left = 0, top = 0, width = 1, height = 1] = numbersIn(viewBox);
  const pages = descendantsOf(source).filter(({ name }) => name === 'inkscape:page');
  if (pages.length < 2) return [{ box: { left, top, right: left + width, bottom: top + height } }];
  if (pages.length > MOST_PAGES) throw new ImportError(`It has over ${MOST_PAGES} pages`, 'Save them as several files');

  const labels = pages.map(({ attributes }) => attributes['inkscape:label']?.trim());
  return pages.map(({ attributes }, index) => {
    const [x, y] = [left + Number(attributes.x ?? 0), top + Number(attributes.y ?? 0)];
    const label = labels.filter(other => other === labels[index]).length === 1 && labels[index];
    return {
      box: {
        left: x,
        top: y,
        right: x + Number(attributes.width ?? width),
        bottom: y + Number(attributes.height ?? height),
      },
      name: label || String(index + 1),
    };
  });
}
