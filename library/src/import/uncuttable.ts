import { ImportError } from './ImportError';
import { descendantsOf, type XmlElement } from './xml';

/**
 * Text and pictures are swapped for marker triangles before resvg sees them. So it opens no linked file, and a marker
 * that survives its styling shows that the original was not on a hidden layer.
 */
const UNCUTTABLE = [
  {
    marker: 'M 0 0 L 70001 0 L 0 70001 Z',
    matches: (element: XmlElement): boolean =>
      ['text', 'flowRoot', 'foreignObject'].includes(element.name) &&
      descendantsOf(element).some(({ text }) => text.trim()),
    cause: 'It has live text, which cannot be cut',
    cure: 'Turn the text into shapes (Object to Path, Create Outlines or Convert to Curves) or delete it',
  },
  {
    marker: 'M 0 0 L 70002 0 L 0 70002 Z',
    matches: (element: XmlElement): boolean => element.name === 'image',
    cause: 'It has an embedded or linked photo, which cannot be cut',
    cure: 'Trace the photo into shapes, then delete it or hide its layer',
  },
];

/** Undefined for an element that can be cut. */
export function markerFor(element: XmlElement): XmlElement | undefined {
  const kind = UNCUTTABLE.find(({ matches }) => matches(element));
  if (!kind) return undefined;
  const style = `${element.attributes.style ?? ''};fill:#000`.replace(/^;|;\s*(?=;)/g, '');
  return { name: 'path', attributes: { ...element.attributes, style, d: kind.marker }, children: [], text: '' };
}

export function refuseUncuttable({ attributes }: XmlElement): void {
  const kind = UNCUTTABLE.find(({ marker }) => marker === attributes.d);
  if (kind) throw new ImportError(kind.cause, kind.cure);
}
