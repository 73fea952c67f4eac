import { Resvg } from '@resvg/resvg-js';
import { messageOf } from '../messageOf';
import { brokenFile, ImportError, tooIntricate } from './ImportError';
import { givenName } from './layerNames';
import { descendantsOf, elementsById, parseXml, xmlText, type XmlElement } from './xml';

const MOST_SHAPES = 2000;
const SHAPES = ['path', 'rect', 'circle', 'ellipse', 'line', 'polyline', 'polygon'];

/**
 * Text and pictures are swapped for marker triangles before resvg sees them. So it opens no linked file, and a marker
 * that survives its styling shows that the original was not on a hidden layer.
 */
const UNCUTTABLE = [
  {
    marker: 'M 0 0 L 70001 0 L 0 70001 Z',
    matches: (element: XmlElement): boolean =>
      ['text', 'flowRoot'].includes(element.name) && descendantsOf(element).some(({ text }) => text.trim()),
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

export function refuseUncuttable({ attributes }: XmlElement): void {
  const kind = UNCUTTABLE.find(({ marker }) => marker === attributes.d);
  if (kind) throw new ImportError(kind.cause, kind.cure);
}

/** Only groups and paths, with every style spelled out as attributes. */
export interface NormalSvg {
  readonly root: XmlElement;
  /** Illustrator puts the name of a file's only layer on the drawing itself. */
  readonly onlyLayerName: string | undefined;
  /** What a value such as `url(#id)` points at. */
  target(reference: string | undefined): XmlElement | undefined;
  nameOf(element: XmlElement): string | undefined;
}

const isLink = (attribute: string): boolean => /(^|:)href$/.test(attribute);

/** Counts each clone too, and stops at the limit, so that clones of clones cannot run away. */
function refuseTooManyShapes(root: XmlElement): void {
  const byId = elementsById(root);
  let shapes = 0;
  const visit = (element: XmlElement): void => {
    if ((SHAPES.includes(element.name) || element.name === 'use') && ++shapes > MOST_SHAPES) {
      throw tooIntricate(`It has over ${MOST_SHAPES.toLocaleString('en-US')} shapes`);
    }
    const link = Object.keys(element.attributes).find(isLink);
    const original = element.name === 'use' && link && byId.get(element.attributes[link]?.slice(1));
    (original ? [original] : element.children).forEach(visit);
  };
  visit(root);
}

export function normalizeSvg(text: string, note: (text: string) => void): NormalSvg {
  const names = new Map<string | undefined, string>();
  const prepare = (element: XmlElement): XmlElement => {
    const entries = Object.entries(element.attributes);
    const kept = entries.filter(([name, value]) => !isLink(name) || value?.startsWith('#'));
    const attributes = Object.fromEntries(kept);
    const uncuttable = UNCUTTABLE.find(kind => kind.matches(element));
    if (uncuttable) {
      const style = `${attributes.style ?? ''};fill:#000`.replace(/^;|;\s*(?=;)/g, '');
      return { name: 'path', attributes: { ...attributes, style, d: uncuttable.marker }, children: [], text: '' };
    }
    if (element.name === 'use' && kept.length < entries.length) note('left out a shape that is in another file');
    const name = givenName(element);
    // Figma uses layer names as ids, and resvg writes ids back unescaped.
    if (/[&<"]/.test(attributes.id ?? '')) delete attributes.id;
    if (name) names.set((attributes.id ||= `pressleaf-${names.size}`), name);
    return { ...element, attributes, children: element.children.map(prepare) };
  };

  const source = parseXml(text);
  refuseTooManyShapes(source);
  source.attributes.xmlns ??= 'http://www.w3.org/2000/svg';
  const root = parseXml(resolveStyles(xmlText(prepare(source))));
  const byId = elementsById(root);
  return {
    root,
    onlyLayerName: givenName({ ...source, children: [] }),
    target: reference => byId.get(reference?.match(/^url\(#(.*)\)$/)?.[1]),
    nameOf: element => names.get(element.attributes.id),
  };
}

function resolveStyles(svg: string): string {
  try {
    return new Resvg(svg, { font: { loadSystemFonts: false }, logLevel: 'off' }).toString();
  } catch (error) {
    throw brokenFile(messageOf(error));
  }
}
