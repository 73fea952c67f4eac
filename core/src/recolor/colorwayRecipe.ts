import type { Range } from '../limits';
import type { Dye } from './dyes';
import type { Role } from './roles';
import type { UsableFabric } from './swatch';

/** The colors that a quilt should take. `applyColorway` finds the fabrics for them. */
export interface Colorway {
  readonly name: string;
  /** A fabric's new lightness. It never falls as the old one rises, so light and dark keep their order. */
  readonly lightness: (was: number, background: number) => number;
  /** A role that is left out is dyed as a `thing`. */
  readonly dyes: Partial<Record<Role, Dye>> & { readonly thing: Dye };
  /** The ids of prints on its theme, which it prefers for wide borders. */
  readonly prints?: readonly string[];
  /** A wide border sets the mood, so it may be held within a range. */
  readonly borderLightness?: Range;
  /** The roles that keep their fabrics. Lettering still changes if it could no longer be read. */
  readonly spares?: readonly Role[];
  /** It takes in animals and people too. */
  readonly isOneColor?: boolean;
  /** Goes on the widest border, or else on the largest area that may change. */
  readonly featured?: UsableFabric;
}
