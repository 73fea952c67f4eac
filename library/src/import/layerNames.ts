import type { XmlElement } from './xml';

const NAME_LENGTH = 60;
const UNDECODED = '\uFFFD';
/** A space, or half of an emoji. */
const CUT_END = /[ \p{Surrogate}]+$/u;

/** What drawing programs call the things that the artist did not name. */
const AUTOMATIC =
  /^(<.*>|(uuid )?[\da-f]{8}( [\da-f]{4,12}){4}|text\d[\d ]*|star \d+|(svg|svgid|xmlid|g|use|layer|ebene|calque|capa|livello|group|mask group|clip path group|clip ?path|frame|artboard|page|path|compound path|curves?|vector|vector \(stroke\)|(combined )?shape|union|subtract|intersect|exclude|asset|rect|rectangle|circle|ellipse|oval|line|polyline|polygon|fill|stroke)?[\d\s]*(copy[\d\s]*)?)$/;

/**
 * Illustrator and CorelDRAW spell a space in an id as _x20_ or _x0020_, and number repeats as _1_. Figma spells a
 * character beyond ASCII as one reference for each of its UTF-8 bytes.
 */
const wordsOfId = (id: string): string =>
  id
    .replace(/[\xc2-\xf4][\x80-\xbf]+/g, bytes => Buffer.from(bytes, 'latin1').toString())
    .replace(/_x([0-9a-f]{2,4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/_\d+_$/, '')
    .replace(/[_-]+/g, ' ');

/** The name that the artist gave a layer or shape, as Inkscape, Illustrator, Affinity, Figma or CorelDRAW saves it. */
export function givenName({ attributes, children }: XmlElement, note: (text: string) => void): string | undefined {
  const label =
    attributes['inkscape:label'] ??
    attributes['data-name'] ??
    attributes['serif:id'] ??
    children.find(child => child.name === 'title')?.text ??
    wordsOfId(attributes.id ?? '');
  const name = label.normalize().replace(/\s+/g, ' ').trim().toLowerCase();
  if (name.includes(UNDECODED)) {
    note(`could not read the name "${name}"; save the file as UTF-8`);
    return undefined;
  }
  return AUTOMATIC.test(name) || /^[a-z]{1,2}\d*$/.test(name)
    ? undefined
    : name.slice(0, NAME_LENGTH).replace(CUT_END, '');
}
