import { compile } from 'css-select';
import { parse as parseSelector, type Selector } from 'css-what';
import { Element } from 'domhandler';
import { AtRule, type Container, type Node } from 'postcss';
import parseCss from 'postcss-safe-parser';
import { sumOf } from '@pressleaf/core';
import { descendantsOf, type XmlElement } from './xml';

export interface Declaration {
  readonly prop: string;
  readonly value: string;
  readonly important?: boolean;
}

interface StyleRule {
  readonly matches: (node: Element) => boolean;
  readonly specificity: number;
  readonly declarations: readonly Declaration[];
}

const WEIGHT = { id: 1e6, class: 1e3, tag: 1 };
const ON_SCREEN = /^(layer|supports (?!not)|media (only )?(all|screen|\(prefers-color-scheme: ?light\))(,|$))/i;

function weightOf(part: Selector): number {
  if ('action' in part) return part.name === 'id' ? WEIGHT.id : WEIGHT.class;
  if (!('data' in part)) return 'name' in part ? WEIGHT.tag : 0;
  if (!Array.isArray(part.data)) return WEIGHT.class;
  return part.name === 'where' ? 0 : Math.max(...part.data.map(parts => sumOf(parts, weightOf)));
}

const declarationsIn = ({ nodes = [] }: Container): Declaration[] => nodes.filter(node => node.type === 'decl');

const showsOnScreen = ({ parent }: Node): boolean =>
  parent instanceof AtRule
    ? ON_SCREEN.test(`${parent.name} ${parent.params}`) && showsOnScreen(parent)
    : parent?.type === 'root';

function rulesIn(sheet: string, note: (text: string) => void): StyleRule[] {
  const rules: StyleRule[] = [];
  // Without `map: false`, PostCSS would open a source map that a comment names.
  parseCss(sheet, { map: false }).walkRules(rule => {
    if (!showsOnScreen(rule)) return note('ignored a nested or conditional style');
    const declarations = declarationsIn(rule);
    for (const selector of rule.selectors) {
      try {
        const specificity = sumOf(parseSelector(selector).flat(), weightOf);
        rules.push({ matches: compile(selector, { xmlMode: true }), specificity, declarations });
      } catch {
        note(`ignored the style for "${selector}"`);
      }
    }
  });
  return rules;
}

/** Gives what the file's style sheets and `style` attributes say of each element, with the winning values last. */
export function cascadeOf(root: XmlElement, note: (text: string) => void): (element: XmlElement) => Declaration[] {
  const rules = descendantsOf(root)
    .flatMap(({ name, text }) => (name === 'style' ? rulesIn(text, note) : []))
    .sort((a, b) => a.specificity - b.specificity);

  const nodes = new Map<XmlElement, Element>();
  const nodeOf = (element: XmlElement): Element => {
    const children = element.children.map(nodeOf);
    const parent = new Element(element.name, element.attributes as Element['attribs'], children);
    children.forEach((child, index) => Object.assign(child, { parent, prev: children[index - 1] ?? null }));
    nodes.set(element, parent);
    return parent;
  };
  nodeOf(root);

  return element => {
    const node = nodes.get(element);
    const fromSheets = rules.filter(rule => node && rule.matches(node)).flatMap(rule => rule.declarations);
    const own = declarationsIn(parseCss(element.attributes.style ?? '', { map: false }));
    return [...fromSheets, ...own].sort((a, b) => Number(a.important ?? false) - Number(b.important ?? false));
  };
}
