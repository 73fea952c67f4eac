import { convertLrgbToRgb, convertOklabToLrgb, oklab } from 'culori';
import { mix } from '../kit/points';
import { at, fieldOf, TILE_AREA, type Field } from './field';
import type { Random } from './random';
import { broadNoise, dyeBlotches, fineNoise, mediumNoise } from './textures';

/** A color in OKLab. */
interface Dye {
  readonly l: number;
  readonly a: number;
  readonly b: number;
}

interface Dyes {
  readonly base: Dye;
  readonly light: Dye;
  readonly deep: Dye;
  /** What shows where wax kept the other dyes out. */
  readonly resist: Dye;
}

function dyeOf(hex: string | undefined): Dye {
  const dye = oklab(`#${hex}`);
  if (!dye) throw new Error(`"${hex}" is not a hex color`);
  return dye;
}

/** Reads "base light deep", with the resist as an optional fourth. */
export function readDyes(hexes: string): Dyes {
  const [baseHex, lightHex, deepHex, resistHex] = hexes.split(' ');
  const [base, light] = [dyeOf(baseHex), dyeOf(lightHex)];
  const resist = resistHex ? dyeOf(resistHex) : { ...light, l: Math.min(0.97, base.l + 0.15) };
  return { base, light, deep: dyeOf(deepHex), resist };
}

const GAMMA_STEPS = 4096;
const GAMMA = Float32Array.from({ length: GAMMA_STEPS + 1 }, (_, step) =>
  Math.round(convertLrgbToRgb({ r: step / GAMMA_STEPS, g: 0, b: 0 }).r * 255),
);
const toByte = (linear: number): number => at(GAMMA, Math.round(Math.min(1, Math.max(0, linear)) * GAMMA_STEPS));

const chromaOf = (a: number, b: number): number => Math.sqrt(a * a + b * b);
const MOST_CHROMA_RESTORED = 1.4;

type Amount = (pixel: number, x: number, y: number) => number;

/** One tile of cloth on the dyer's table. */
export class Cloth {
  readonly broad: readonly [Field, Field];
  readonly medium: readonly [Field, Field];
  readonly fine: readonly [Field, Field];
  /** How unevenly the cloth dried. */
  readonly drying: Field;
  /** Pale cloth looks soiled under full-strength shading, so it gets less. */
  readonly contrast: number;
  private readonly l: Field;
  private readonly a: Field;
  private readonly b: Field;

  constructor(
    readonly dyes: Dyes,
    readonly random: Random,
  ) {
    this.broad = [broadNoise(random), broadNoise(random)];
    this.medium = [mediumNoise(random), mediumNoise(random)];
    this.fine = [fineNoise(random), fineNoise(random)];
    this.drying = dyeBlotches(random);
    this.contrast = dyes.base.l > 0.85 ? 0.45 : dyes.base.l > 0.75 ? 0.7 : 1;
    this.l = new Float32Array(TILE_AREA).fill(dyes.base.l);
    this.a = new Float32Array(TILE_AREA).fill(dyes.base.a);
    this.b = new Float32Array(TILE_AREA).fill(dyes.base.b);
  }

  /** Blends toward a dye by 0 to 1. Unlike hues would meet in gray mud, so the lost chroma is put back. */
  dye(dye: Dye, amountAt: Amount): void {
    const amounts = fieldOf(amountAt);
    const dyeChroma = chromaOf(dye.a, dye.b);
    for (let pixel = 0; pixel < TILE_AREA; pixel++) {
      const amount = at(amounts, pixel);
      if (amount === 0) continue;
      const a = mix(at(this.a, pixel), dye.a, amount);
      const b = mix(at(this.b, pixel), dye.b, amount);
      const wanted = mix(chromaOf(at(this.a, pixel), at(this.b, pixel)), dyeChroma, amount);
      const boost = Math.min(MOST_CHROMA_RESTORED, wanted / (chromaOf(a, b) || 1));
      this.l[pixel] = mix(at(this.l, pixel), dye.l, amount);
      this.a[pixel] = a * boost;
      this.b[pixel] = b * boost;
    }
  }

  /** Adds to the lightness, which runs from 0 to 1. */
  lighten(amountAt: Amount): void {
    const amounts = fieldOf(amountAt);
    for (let pixel = 0; pixel < TILE_AREA; pixel++) this.l[pixel] = at(this.l, pixel) + at(amounts, pixel);
  }

  toRgb(): Buffer {
    const bytes = Buffer.alloc(TILE_AREA * 3);
    for (let pixel = 0; pixel < TILE_AREA; pixel++) {
      const linear = convertOklabToLrgb({ l: at(this.l, pixel), a: at(this.a, pixel), b: at(this.b, pixel) });
      bytes[pixel * 3] = toByte(linear.r);
      bytes[pixel * 3 + 1] = toByte(linear.g);
      bytes[pixel * 3 + 2] = toByte(linear.b);
    }
    return bytes;
  }
}

/** One thing that the dyer does to the cloth. */
export type Step = (cloth: Cloth) => void;
