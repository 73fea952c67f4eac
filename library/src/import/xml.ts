import { SaxesParser } from 'saxes';
import { brokenFile, tooIntricate } from './ImportError';

export interface XmlElement {
  readonly name: string;
  readonly attributes: Record<string, string | undefined>;
  readonly children: XmlElement[];
  text: string;
}

const MOST_LEVELS = 100;

/** Illustrator names its namespaces and styles in the DOCTYPE. They are read as plain text, and never fetched. */
const ENTITY = /<!ENTITY\s+(\S+)\s+(["'])([^]*?)\2\s*>/g;

export function parseXml(text: string): XmlElement {
  const parser = new SaxesParser();
  const document: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  const open = [document];
  // No honest file grows much when its entities are spelled out.
  let charactersLeft = 10 * text.length;
  const spend = (value: string): string => {
    if ((charactersLeft -= value.length) < 0) throw brokenFile('its DOCTYPE expands without end');
    return value;
  };
  const addText = (value: string): void => void ((open.at(-1) ?? document).text += spend(value));

  parser.on('doctype', doctype => {
    for (const [, name = '', , value = ''] of doctype.matchAll(ENTITY)) parser.ENTITIES[name] = value;
  });
  parser.on('opentag', ({ name: tag, attributes }) => {
    Object.values(attributes).forEach(spend);
    const element = { name: tag.replace(/^svg:/, ''), attributes, children: [], text: '' };
    open.at(-1)?.children.push(element);
    if (open.push(element) > MOST_LEVELS) throw tooIntricate(`Its groups are nested over ${MOST_LEVELS} deep`);
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('error', error => {
    throw brokenFile(`at line ${error.message}`);
  });
  parser.write(text.trim()).close();

  const [root] = document.children;
  if (root?.name !== 'svg') throw brokenFile('it does not start with <svg>');
  return root;
}

const escape = (text = ''): string => text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);

export function xmlText({ name: tag, attributes, children, text }: XmlElement): string {
  const pairs = Object.entries(attributes).map(([name, value]) => ` ${name}="${escape(value)}"`);
  return `<${tag}${pairs.join('')}>${escape(text)}${children.map(xmlText).join('')}</${tag}>`;
}

/** The element and all inside it, in document order. */
export const descendantsOf = (element: XmlElement): XmlElement[] => [
  element,
  ...element.children.flatMap(descendantsOf),
];

export const elementsById = (root: XmlElement): Map<string | undefined, XmlElement> =>
  new Map(descendantsOf(root).flatMap(element => (element.attributes.id ? [[element.attributes.id, element]] : [])));

export const isLink = (attribute: string): boolean => /(^|:)href$/.test(attribute);

/** What a `<use>` element is a clone of. */
export function originalOf(
  { name, attributes }: XmlElement,
  byId: ReadonlyMap<string | undefined, XmlElement>,
): XmlElement | undefined {
  const link = name === 'use' ? Object.keys(attributes).find(isLink) : undefined;
  return link ? byId.get(attributes[link]?.slice(1)) : undefined;
}
