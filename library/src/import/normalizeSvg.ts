import { Resvg } from '@resvg/resvg-js';
import { messageOf } from '../messageOf';
import { brokenFile, tooIntricate } from './ImportError';
import { givenName } from './layerNames';
import { pagesOf, type Page } from './pages';
import { withPlainStyles } from './plainStyles';
import { markerFor } from './uncuttable';
import { descendantsOf, elementsById, isLink, originalOf, parseXml, xmlText, type XmlElement } from './xml';

const MOST_SHAPES = 2000;
const SHAPES = ['path', 'rect', 'circle', 'ellipse', 'line', 'polyline', 'polygon'];

/** Only groups and paths, with every style spelled out as attributes. */
export interface NormalSvg {
  readonly root: XmlElement;
  readonly pages: readonly Page[];
  /** Illustrator puts the name of a file's only layer on the drawing itself. */
  readonly onlyLayerName: string | undefined;
  /** What a value such as `url(#id)` points at. */
  target(reference: string | undefined): XmlElement | undefined;
  nameOf(element: XmlElement): string | undefined;
  /** The masks that go by shape alone, whatever their color. */
  readonly alphaMaskIds: readonly (string | undefined)[];
}

/** Counts each clone too, and stops at the limit, so that clones of clones cannot run away. */
function refuseTooManyShapes(root: XmlElement): void {
  const byId = elementsById(root);
  let shapes = 0;
  const visit = (element: XmlElement): void => {
    if ((SHAPES.includes(element.name) || element.name === 'use') && ++shapes > MOST_SHAPES) {
      throw tooIntricate(`It has over ${MOST_SHAPES.toLocaleString('en-US')} shapes`);
    }
    const original = originalOf(element, byId);
    (original ? [original] : element.children).forEach(visit);
  };
  visit(root);
}

function withoutOutsideLinks(element: XmlElement, note: (text: string) => void): XmlElement {
  const entries = Object.entries(element.attributes);
  const kept = entries.filter(([name, value]) => !isLink(name) || value?.startsWith('#'));
  if (element.name === 'use' && kept.length < entries.length) note('left out a shape that is in another file');
  return { ...element, attributes: Object.fromEntries(kept) };
}

const isAlphaMask = ({ attributes }: XmlElement): boolean =>
  attributes['mask-type'] === 'alpha' || /mask-type\s*:\s*alpha/.test(attributes.style ?? '');

export function normalizeSvg(text: string, note: (text: string) => void): NormalSvg {
  const names = new Map<string | undefined, string>();
  const prepare = (written: XmlElement): XmlElement => {
    const element = withoutOutsideLinks(written, note);
    const marker = markerFor(element);
    if (marker) return marker;
    const { attributes } = element;
    const name = givenName(element, note);
    // Figma uses layer names as ids, and resvg writes ids back unescaped.
    if (/[&<"]/.test(attributes.id ?? '')) delete attributes.id;
    if (name) names.set((attributes.id ||= `pressleaf-${names.size}`), name);
    return { ...element, children: element.children.map(prepare) };
  };

  const source = parseXml(text);
  refuseTooManyShapes(source);
  source.attributes.xmlns ??= 'http://www.w3.org/2000/svg';
  const root = parseXml(resolveStyles(xmlText(prepare(withPlainStyles(source, note)))));
  const byId = elementsById(root);
  return {
    root,
    pages: pagesOf(source, root.attributes.viewBox),
    onlyLayerName: givenName({ ...source, children: [] }, note),
    target: reference => byId.get(reference?.match(/^url\(#(.*)\)$/)?.[1]),
    nameOf: element => names.get(element.attributes.id),
    alphaMaskIds: descendantsOf(source)
      .filter(isAlphaMask)
      .map(mask => mask.attributes.id),
  };
}

function resolveStyles(svg: string): string {
  try {
    return new Resvg(svg, { font: { loadSystemFonts: false }, logLevel: 'off' }).toString();
  } catch (error) {
    throw brokenFile(messageOf(error));
  }
}
