import { roundStored } from '@pressleaf/core';
import { DxfWriter, LWPolylineFlags, Units } from '@tarikjabiri/dxf';
import { strToU8, zipSync } from 'fflate';
import svgpath from 'svgpath';
import type { CutSheet } from './cutShapes';

/** Cricut and Silhouette both read this many of an SVG's units as an inch, whatever the file says. */
const UNITS_PER_INCH = 72;

const toUnits = (inches: number): number => Math.round(inches * UNITS_PER_INCH * 1000) / 1000 + 0;

/** In the SVG's units, with every subpath closed. */
function closedPath(pathData: string): string {
  const commands: string[] = [];
  svgpath(pathData).iterate(([command, ...numbers]) => {
    if (command === 'M' && commands.length > 0) commands.push('Z');
    if (command !== 'Z') commands.push(command + numbers.map(toUnits).join(' '));
  });
  return `${commands.join(' ')} Z`;
}

export function svgOf({ widthIn, heightIn, shapes }: CutSheet, color: string): string {
  const size = `width="${Number(widthIn.toFixed(5))}in" height="${Number(heightIn.toFixed(5))}in"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" version="1.1" ${size} viewBox="0 0 ${toUnits(widthIn)} ${toUnits(heightIn)}">`,
    ...shapes.map(({ id, pathData }) => `  <path id="${id}" fill="${color}" d="${closedPath(pathData)}"/>`),
    '</svg>\n',
  ].join('\n');
}

/** One closed polyline for each outline and each hole. A DXF's y runs up the page, where an SVG's runs down. */
export function dxfOf({ widthIn, heightIn, shapes }: CutSheet): string {
  const dxf = new DxfWriter();
  dxf.setUnits(Units.Inches);
  dxf.setVariable('$EXTMIN', { 10: 0, 20: 0, 30: 0 });
  dxf.setVariable('$EXTMAX', { 10: roundStored(widthIn), 20: roundStored(heightIn), 30: 0 });
  for (const ring of shapes.flatMap(shape => shape.outline)) {
    const vertices = ring.map(({ x, y }) => ({ point: { x: roundStored(x), y: roundStored(heightIn - y) } }));
    dxf.addLWPolyline(vertices, { flags: LWPolylineFlags.Closed });
  }
  return dxf.stringify();
}

export type NamedFile = readonly [name: string, content: string | Uint8Array];

export function zipOf(files: readonly NamedFile[]): Buffer {
  const entries = files.map(([name, content]) => [name, typeof content === 'string' ? strToU8(content) : content]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}
