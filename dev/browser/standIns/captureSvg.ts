import type { CaptureSvg } from '@pressleaf/app/src/domain/services';
import type { RefObject } from 'react';

const inlined = new Map<string, Promise<string>>();

async function loadImage(src: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src });
  await image.decode();
  return image;
}

function paint(image: HTMLImageElement, type: string): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL(type, 0.85);
}

/** Goes through an image, not fetch, so that a tile already on screen is found while offline. */
function dataUrlOf(href: string): Promise<string> {
  const dataUrl =
    inlined.get(href) ??
    loadImage(href).then(
      image => paint(image, 'image/jpeg'),
      () => {
        inlined.delete(href);
        return '';
      },
    );
  inlined.set(href, dataUrl);
  return dataUrl;
}

function svgElement(tag: string, attributes: Record<string, string>): SVGElement {
  const element = document.createElementNS('http://www.w3.org/2000/svg', tag);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  return element;
}

/** An SVG drawn as an image may load nothing, so each fabric goes inside it: once, as a symbol. */
async function inlineImages(svg: SVGSVGElement): Promise<void> {
  const images = [...svg.querySelectorAll('image')];
  const hrefs = [...new Set(images.map(image => image.href.baseVal))];
  for (const image of images) {
    const attributes = Object.fromEntries([...image.attributes].map(({ name, value }) => [name, value]));
    const { x = '0', y = '0', width = '0', height = '0', ...rest } = attributes;
    // A use's x and y would move its clip too, so a group takes the clip.
    const group = svgElement('g', rest);
    group.append(svgElement('use', { x, y, width, height, href: `#inlined-${hrefs.indexOf(image.href.baseVal)}` }));
    image.replaceWith(group);
  }
  (await Promise.all(hrefs.map(dataUrlOf))).forEach((href, index) => {
    const symbol = svgElement('symbol', {
      id: `inlined-${index}`,
      viewBox: '0 0 1 1',
      preserveAspectRatio: 'none',
      overflow: 'visible',
    });
    if (href) symbol.append(svgElement('image', { href, width: '1', height: '1', preserveAspectRatio: 'none' }));
    svg.append(symbol);
  });
}

export const captureSvg: CaptureSvg = async (svg, { width, height }) => {
  const element = (svg as unknown as { elementRef: RefObject<SVGSVGElement> }).elementRef.current;
  const copy = element.cloneNode(true) as SVGSVGElement;
  if (!copy.hasAttribute('viewBox')) copy.setAttribute('viewBox', `0 0 ${element.clientWidth} ${element.clientHeight}`);
  copy.setAttribute('width', String(width));
  copy.setAttribute('height', String(height));
  copy.removeAttribute('style');
  await inlineImages(copy);

  const url = URL.createObjectURL(new Blob([new XMLSerializer().serializeToString(copy)], { type: 'image/svg+xml' }));
  try {
    return paint(await loadImage(url), 'image/png').replace('data:image/png;base64,', '');
  } finally {
    URL.revokeObjectURL(url);
  }
};
