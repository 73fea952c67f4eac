/** A color's value, from 0 for black to 1 for white. */
export function lightnessOf(hex: string): number {
  const linear = (at: number): number => (parseInt(hex.slice(at, at + 2), 16) / 255) ** 2.2;
  return (0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5)) ** (1 / 2.2);
}
