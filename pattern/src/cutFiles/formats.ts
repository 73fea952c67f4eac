import { constants, deflateRawSync } from 'node:zlib';
import { chainMatrices, roundStored } from '@pressleaf/core';
import { DxfWriter, LWPolylineFlags, Units } from '@tarikjabiri/dxf';
import { Zip, ZipPassThrough } from 'fflate';
import svgpath from 'svgpath';
import { outlineInFile, type CutShape, type CutSheet } from './cutShapes';

/** Cricut and Silhouette both read this many of an SVG's units as an inch, whatever the file says. */
const UNITS_PER_INCH = 72;
/** The zip format's number for this method of compression. */
const DEFLATED = 8;

const toUnits = (inches: number): number => Math.round(inches * UNITS_PER_INCH * 1000) / 1000 + 0;

/** In the SVG's units, with every subpath closed. */
function closedPath({ curves, matrix }: CutShape): string {
  const commands: string[] = [];
  svgpath(curves.pathData)
    .matrix([...chainMatrices(curves.matrix, matrix)])
    .iterate(([command, ...numbers]) => {
      if (command === 'M' && commands.length > 0) commands.push('Z');
      if (command !== 'Z') commands.push(command + numbers.map(toUnits).join(' '));
    });
  return `${commands.join(' ')} Z`;
}

export function svgOf({ widthIn, heightIn, shapes }: CutSheet, color: string): string {
  const size = `width="${Number(widthIn.toFixed(5))}in" height="${Number(heightIn.toFixed(5))}in"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" version="1.1" ${size} viewBox="0 0 ${toUnits(widthIn)} ${toUnits(heightIn)}">`,
    ...shapes.map(shape => `  <path id="${shape.id}" fill="${color}" d="${closedPath(shape)}"/>`),
    '</svg>\n',
  ].join('\n');
}

/** One closed polyline for each outline and each hole. A DXF's y runs up the page, where an SVG's runs down. */
export function dxfOf({ widthIn, heightIn, shapes }: CutSheet): string {
  const dxf = new DxfWriter();
  dxf.setUnits(Units.Inches);
  dxf.setVariable('$EXTMIN', { 10: 0, 20: 0, 30: 0 });
  dxf.setVariable('$EXTMAX', { 10: roundStored(widthIn), 20: roundStored(heightIn), 30: 0 });
  for (const ring of shapes.flatMap(outlineInFile)) {
    const vertices = ring.map(({ x, y }) => ({ point: { x: roundStored(x), y: roundStored(heightIn - y) } }));
    dxf.addLWPolyline(vertices, { flags: LWPolylineFlags.Closed });
  }
  return dxf.stringify();
}

export type NamedFile = readonly [name: string, content: string | Uint8Array];

/** Compressed by Node's own zlib, which is several times quicker than fflate's JavaScript. */
class ZipEntry extends ZipPassThrough {
  override compression = DEFLATED;

  protected override process(whole: Uint8Array): void {
    this.ondata(null, deflateRawSync(whole, { level: constants.Z_BEST_SPEED }), true);
  }
}

export function zipOf(files: readonly NamedFile[]): Buffer {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [name, content] of files) {
    const entry = new ZipEntry(name);
    zip.add(entry);
    entry.push(Buffer.from(content), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}
