import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { fieldOf, TILE_PX, type Field } from './field';
import { TURN, type Random } from './random';

/** White is wax, and black is bare cloth. */
export type Pen = SKRSContext2D;

/** Where the wax goes on a whole tile. */
export type WaxPattern = (pen: Pen, random: Random) => void;

export const SIDES = [-1, 1] as const;

/** From 0 for bare cloth to 1 for wax. */
export function drawnField(pattern: WaxPattern, random: Random): Field {
  const canvas = createCanvas(TILE_PX, TILE_PX);
  const pen = canvas.getContext('2d');
  pen.fillRect(0, 0, TILE_PX, TILE_PX);
  pen.fillStyle = pen.strokeStyle = '#fff';
  pen.lineCap = pen.lineJoin = 'round';
  pen.lineWidth = 2.5;
  pattern(pen, random);
  const rgba = canvas.data();
  return fieldOf(pixel => (rgba[pixel * 4] ?? 0) / 255);
}

/** Draws with the origin moved and turned. */
export function from(pen: Pen, x: number, y: number, angle: number, draw: () => void): void {
  pen.save();
  pen.translate(x, y);
  pen.rotate(angle);
  draw();
  pen.restore();
}

/** Draws again beyond each edge that the drawing reaches, so `draw` must do the same each time. */
export function wrapping(pen: Pen, x: number, y: number, reach: number, draw: () => void): void {
  const copies = (start: number): number[] =>
    [start - TILE_PX, start, start + TILE_PX].filter(copy => copy > -reach && copy < TILE_PX + reach);
  for (const copyX of copies(x)) for (const copyY of copies(y)) from(pen, copyX, copyY, 0, draw);
}

export function around(pen: Pen, count: number, draw: (index: number) => void): void {
  for (let index = 0; index < count; index++) from(pen, 0, 0, (index / count) * TURN, () => draw(index));
}

/** What is drawn inside takes wax away. */
export function scraping(pen: Pen, draw: () => void): void {
  pen.fillStyle = pen.strokeStyle = '#000';
  draw();
  pen.fillStyle = pen.strokeStyle = '#fff';
}

/** Finishes the current path as a solid with its details scraped out, or as an outline with them drawn in. */
export function solidOrOutline(pen: Pen, isSolid: boolean, details: () => void): void {
  if (isSolid) {
    pen.fill();
    scraping(pen, details);
  } else {
    pen.stroke();
    details();
  }
}

export function dot(pen: Pen, x: number, y: number, radius: number): void {
  pen.beginPath();
  pen.arc(x, y, radius, 0, TURN);
  pen.fill();
}

export function oval(pen: Pen, x: number, y: number, radiusX: number, radiusY = radiusX): void {
  pen.beginPath();
  pen.ellipse(x, y, radiusX, radiusY, 0, 0, TURN);
  pen.stroke();
}

export type Spot = readonly [x: number, y: number];

export const toward = (angle: number, distance: number): Spot => [
  Math.cos(angle) * distance,
  Math.sin(angle) * distance,
];

export function line(pen: Pen, ...spots: Spot[]): void {
  pen.beginPath();
  for (const spot of spots) pen.lineTo(...spot);
  pen.stroke();
}

export function curve(pen: Pen, start: Spot, pull: Spot, end: Spot): void {
  pen.beginPath();
  pen.moveTo(...start);
  pen.quadraticCurveTo(...pull, ...end);
  pen.stroke();
}

/** Starts a path shaped like a leaf that points along x from the origin. */
export function leafPath(pen: Pen, length: number, width: number): void {
  pen.beginPath();
  pen.moveTo(0, 0);
  pen.bezierCurveTo(length * 0.15, -width, length * 0.65, -width, length, 0);
  pen.bezierCurveTo(length * 0.6, width * 0.8, length * 0.2, width * 1.1, 0, 0);
}

export function leaflet(pen: Pen, [x, y]: Spot, angle: number, length: number, width: number): void {
  from(pen, x, y, angle, () => {
    leafPath(pen, length, width);
    pen.fill();
  });
}
