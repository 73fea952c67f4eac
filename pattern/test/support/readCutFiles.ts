import { regionBounds, type Point } from '@pressleaf/core';
import DxfParser, { type ILwpolylineEntity } from 'dxf-parser';
import { parseSync } from 'svgson';
import { mapPoints, ringsOfPath } from './truth';

/** As cutter software reads it, at 72 units to the inch. */
export function readSvg(file: Uint8Array | string) {
  const shapes = parseSync(Buffer.from(file).toString()).children.map(({ attributes: { id, d } }) => ({
    id,
    rings: mapPoints(ringsOfPath(d, 24), ({ x, y }) => ({ x: x / 72, y: y / 72 })),
  }));
  const rings = shapes.flatMap(shape => shape.rings);
  return { shapes, rings, bounds: regionBounds(rings) };
}

/** With y turned to run down the page, as an SVG's does. */
export function readDxf(file: Uint8Array | string) {
  const { header, entities } = new DxfParser().parseSync(Buffer.from(file).toString());
  const lines = entities as ILwpolylineEntity[];
  const heightIn = (header.$EXTMAX as Point).y;
  return {
    isInInches: header.$INSUNITS === 1,
    isAllClosed: lines.every(line => line.type === 'LWPOLYLINE' && line.shape),
    rings: lines.map(line => line.vertices.map(({ x, y }) => ({ x, y: heightIn - y }))),
  };
}
