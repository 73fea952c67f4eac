import { sumOf } from '@pressleaf/core';
import { rgb, type Rgb } from 'culori';
import { refuseUncuttable, type NormalSvg } from './normalizeSvg';
import { descendantsOf, type XmlElement } from './xml';

export type Ink = Required<Rgb>;

export const WHITE: Ink = { mode: 'rgb', r: 1, g: 1, b: 1, alpha: 1 };

const inkOf = (color = '#000', opacity = '1'): Ink => ({
  ...(rgb(color) ?? WHITE),
  alpha: color === 'none' ? 0 : Number(opacity),
});

/** The shares add up to 1. Clear inks thin the result without tinting it. */
function meanInk(parts: readonly (readonly [Ink, share: number])[]): Ink {
  const total = (value: (ink: Ink) => number): number => sumOf(parts, ([ink, share]) => value(ink) * ink.alpha * share);
  const alpha = total(() => 1);
  const channel = (name: 'r' | 'g' | 'b'): number => total(ink => ink[name]) / (alpha || 1);
  return { mode: 'rgb', r: channel('r'), g: channel('g'), b: channel('b'), alpha };
}

export const inkOver = (ink: Ink, beneath: Ink): Ink =>
  meanInk([
    [ink, 1],
    [beneath, 1 - ink.alpha],
  ]);

/** Each stop counts for the stretch of the gradient that is nearest to it. */
function gradientInk({ children: stops }: XmlElement): Ink {
  const offsets = stops.map(stop => Number(stop.attributes.offset));
  const border = (index: number): number =>
    index === 0 ? 0 : index === stops.length ? 1 : ((offsets[index - 1] ?? 0) + (offsets[index] ?? 1)) / 2;
  return meanInk(
    stops.map(({ attributes }, index) => [
      inkOf(attributes['stop-color'], attributes['stop-opacity']),
      border(index + 1) - border(index),
    ]),
  );
}

function patternInk(svg: NormalSvg, pattern: XmlElement): Ink {
  const paths = descendantsOf(pattern).filter(({ name }) => name === 'path');
  paths.forEach(refuseUncuttable);
  const inks = paths.flatMap(path => [paintOf(svg, path, 'fill'), paintOf(svg, path, 'stroke')]);
  return { ...meanInk(inks.map(ink => [ink, 1 / inks.length])), alpha: 1 };
}

/** A path's fill or stroke as one color. */
export function paintOf(svg: NormalSvg, { attributes }: XmlElement, part: 'fill' | 'stroke'): Ink {
  const server = svg.target(attributes[part]);
  const opacity = attributes[`${part}-opacity`];
  if (!server) return inkOf(attributes[part], opacity);
  const ink = server.name === 'pattern' ? patternInk(svg, server) : gradientInk(server);
  return { ...ink, alpha: ink.alpha * Number(opacity ?? 1) };
}
