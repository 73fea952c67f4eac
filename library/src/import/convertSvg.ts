import { type Dropped, type Fabric, finishArtwork, MOTIF_UNDERLAP_IN, type MotifGeometry } from '@pressleaf/core';
import { fabricLayers, UNNAMED, type FabricChoices } from './fabricLayers';
import { madeOpaque } from './glazes';
import { NothingToCut } from './ImportError';
import { normalizeSvg } from './normalizeSvg';
import type { Page } from './pages';
import { sizedMarks } from './sizedMarks';

export interface Conversion {
  /** The page's name or number, in a file that has several. */
  readonly pageName?: string;
  readonly geometry: MotifGeometry;
  /** The fabric that each color, or each layer with a chosen fabric, went to. */
  readonly matches: ReadonlyMap<string, string>;
  /** What was left out or repaired. */
  readonly notes: string[];
}

const DROPPED: Record<Dropped['reason'], string> = {
  empty: 'is empty',
  hidden: 'is hidden by others',
  'too small': 'is too small to cut',
};

export const UNNAMED_NOTE = 'some shapes have no layer name for quilters to read';

function tallied(notes: readonly string[]): string[] {
  return [...new Set(notes)].map(note => {
    const count = notes.filter(other => other === note).length;
    return count > 1 ? `${note} (${count} times)` : note;
  });
}

/** Turns each page of an SVG into pieces whose longer side is `sizeIn`. Throws an ImportError for what cannot be cut. */
export function convertSvg(
  text: string,
  sizeIn: number,
  fabrics: readonly Fabric[],
  choices: FabricChoices = new Map(),
): Conversion[] {
  const fileNotes: string[] = [];
  const svg = normalizeSvg(text, remark => void fileNotes.push(remark));

  const convertPage = (page: Page): Conversion => {
    const notes = [...fileNotes];
    const note = (remark: string): void => void notes.push(remark);
    const { layers, matches } = fabricLayers(madeOpaque(sizedMarks(svg, page, sizeIn, note), note), fabrics, choices);
    if (layers.some(layer => layer.name === UNNAMED)) note(UNNAMED_NOTE);
    const { geometry, dropped, repairs } = finishArtwork(layers, { sizeIn, underlapIn: MOTIF_UNDERLAP_IN });
    notes.push(
      ...repairs,
      ...dropped.map(({ layer, reason }) => `left out a part of "${layer.name}" that ${DROPPED[reason]}`),
    );
    return { pageName: page.name, geometry, matches, notes: tallied(notes) };
  };

  const conversions: Conversion[] = [];
  for (const page of svg.pages) {
    try {
      conversions.push(convertPage(page));
    } catch (error) {
      const isLastChance = conversions.length === 0 && page === svg.pages.at(-1);
      if (!(error instanceof NothingToCut) || isLastChance) throw error;
    }
  }
  return conversions;
}
