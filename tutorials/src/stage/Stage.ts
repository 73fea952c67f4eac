import type { Image, SKRSContext2D } from '@napi-rs/canvas';
import { boxCenter, boxHeight, ORIGIN, pointAlong, type Box, type Point } from '@pressleaf/core';
import type { BatikPainter } from '@pressleaf/library';
import { boxAround, type Polyline } from '@pressleaf/pattern/layout';
import type { Shot } from '../recording';
import { COLORS } from './look';
import { mix } from './motion';
import { lineData, pathOf, rounded, type Shape } from './shapes';

export interface View extends Point {
  /** The inches that fit the picture's height. */
  readonly span: number;
}

export interface Pose extends Partial<Point> {
  readonly deg?: number;
  readonly scale?: number;
  /** From 0, face up, to 1, turned over sideways. */
  readonly turn?: number;
  readonly alpha?: number;
  /** The point of the thing that lands on x, y. */
  readonly anchor?: Point;
}

export interface Pen {
  readonly color: string;
  readonly width: number;
  readonly dash?: readonly number[];
}

export interface Supplies {
  /** The page with the fusing guide's map, and how many inches down it the map's step begins. */
  readonly map: { readonly index: number; readonly y: number };
  readonly joinedPages: readonly Image[];
  readonly painter: BatikPainter;
  readonly pages: readonly Image[];
  /** Of the app, while the first quilt was designed in it. */
  readonly shots: readonly (Shot & { readonly image: Image })[];
}

const TABLE = boxAround(ORIGIN, 96, 96);

/** A cutting table seen from above. Everything on it is drawn in inches. */
export class Stage {
  constructor(
    readonly context: SKRSContext2D,
    readonly frame: Box,
    readonly supplies: Supplies,
  ) {}

  /** Starts a picture: aims the camera, partway to a second view if given, and clears the table. */
  look(from: View, to = from, t = 0): void {
    const { x, y } = pointAlong(from, to, t);
    const scale = boxHeight(this.frame) / mix(from.span, to.span, t);
    const middle = boxCenter(this.frame);
    this.context.setTransform(scale, 0, 0, scale, middle.x - x * scale, middle.y - y * scale);
    this.fill(TABLE, COLORS.raised);
    this.context.fillStyle = COLORS.grid;
    for (let inch = TABLE.left; inch < TABLE.right; inch++) {
      this.context.fillRect(inch, TABLE.top, 1.5 / scale, boxHeight(TABLE));
      this.context.fillRect(TABLE.left, inch, boxHeight(TABLE), 1.5 / scale);
    }
  }

  at({ x = 0, y = 0, deg = 0, scale = 1, turn = 0, alpha = 1, anchor = ORIGIN }: Pose, draw: () => void): void {
    if (alpha <= 0) return;
    this.context.save();
    this.context.globalAlpha *= alpha;
    this.context.translate(x, y);
    this.context.rotate((deg * Math.PI) / 180);
    this.context.scale(scale * Math.cos(Math.PI * turn), scale);
    this.context.translate(-anchor.x, -anchor.y);
    draw();
    this.context.restore();
  }

  within(shape: Shape, draw: () => void): void {
    this.context.save();
    this.context.clip(pathOf(shape), 'evenodd');
    draw();
    this.context.restore();
  }

  /** Folds over the part that lies in the direction `deg` from a crease. Past halfway, that part shows its `back`. */
  fold(crease: Point & { deg: number }, turn: number, front: () => void, back = front): void {
    const half = (side: number, angle: number, draw: () => void): void =>
      this.at({ ...crease, turn: angle }, () =>
        this.within(`M${-0.01 * side} -50H${50 * side}V50H${-0.01 * side}Z`, () =>
          this.at({ deg: -crease.deg, anchor: crease }, draw),
        ),
      );
    if (turn === 0) return front();
    half(-1, 0, front);
    half(1, turn, turn > 0.5 ? back : front);
  }

  fill(shape: Shape, color: string): void {
    this.context.fillStyle = color;
    this.context.fill(pathOf(shape), 'evenodd');
  }

  outline(shape: Shape, { color, width, dash = [] }: Pen): void {
    Object.assign(this.context, { strokeStyle: color, lineWidth: width, lineCap: 'round', lineJoin: 'round' });
    this.context.setLineDash([...dash]);
    this.context.stroke(pathOf(shape));
    this.context.setLineDash([]);
  }

  line(line: Polyline, pen: Pen): void {
    this.outline(lineData(line), pen);
  }

  shadow(shape: Shape, liftIn = 0.06): void {
    this.at({ x: liftIn * 0.7, y: liftIn }, () => this.fill(shape, COLORS.shadow));
  }

  /** A real batik is much the same on both sides. Its wrong side is shown pale, so that the two can be told apart. */
  cloth(shape: Shape, fabricId: string, side: 'right' | 'wrong' = 'right'): void {
    this.outline(shape, { color: COLORS.shadow, width: 0.06 });
    this.within(shape, () => this.supplies.painter.paintBox(this.context, TABLE, fabricId));
    if (side === 'wrong') this.fill(shape, 'rgba(255, 255, 255, 0.36)');
  }

  /** Lettering on a thing, centered. */
  write(text: string, at: Point, sizeIn: number, color = COLORS.graphite): void {
    this.at({ ...at, scale: sizeIn / 100 }, () => {
      Object.assign(this.context, { font: '100px Inter', textAlign: 'center', fillStyle: color });
      this.context.fillText(text, 0, 36);
    });
  }

  /** A callout, the same size on screen wherever the camera is. */
  tag(text: string, { x, y }: Point, alpha = 1, color = COLORS.accent): void {
    const { context } = this;
    this.at({ x, y, alpha }, () => {
      const { e, f } = context.getTransform();
      context.setTransform(1, 0, 0, 1, e, f);
      context.font = '28px Inter';
      const pill = rounded(boxAround(ORIGIN, context.measureText(text).width + 32, 48), 14);
      this.fill(pill, COLORS.page);
      this.outline(pill, { color, width: 2 });
      this.write(text, ORIGIN, 28, color);
    });
  }
}
