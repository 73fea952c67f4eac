import path from 'node:path';
import { summaryOf, type Motif } from '@pressleaf/core';
import { MOTIF_SOURCES_DIR } from '../folders';
import { drawingRecipes } from '../sources/drawings';
import { makeCached, type Made, type Recipe } from '../sources/recipe';

function figuresOf(motif: Motif): string {
  const { pieceCount, fabricCount } = summaryOf(motif);
  const kilobytes = (JSON.stringify(motif).length / 1000).toFixed(1);
  return `${motif.widthIn}×${motif.heightIn} in, ${pieceCount} pieces, ${fabricCount} fabrics, ${kilobytes} KB`;
}

function verdictOn(id: string, { motif, problems, notes }: Made, listNames: boolean): string {
  return [
    `${problems.length > 0 ? 'FAIL' : 'ok  '} ${id}${motif ? `: ${figuresOf(motif)}` : ''}`,
    ...problems.map(problem => `problem: ${problem}`),
    ...notes,
    ...(motif && listNames ? [`pieces: ${motif.pieces.map(piece => piece.name).join('; ')}`] : []),
  ].join('\n       ');
}

interface Review {
  readonly motifs: Motif[];
  readonly verdicts: string[];
  readonly passed: boolean;
}

/** Makes and judges the motifs named by id, category or source file; all of them if none is named. */
export async function reviewSources(names: readonly string[], listNames = false): Promise<Review> {
  const all = drawingRecipes(MOTIF_SOURCES_DIR);
  const named = (name: string): Recipe[] =>
    all.filter(({ id, group }) => [id, group].includes(path.basename(name, '.ts')));
  const results: { id: string; made: Made }[] = [];
  for (const recipe of new Set(names.length > 0 ? names.flatMap(named) : all)) {
    results.push({ id: recipe.id, made: await makeCached(recipe) });
  }
  for (const id of names.filter(name => named(name).length === 0)) {
    results.push({ id, made: { problems: ['no motif or category has this name'], notes: [] } });
  }
  return {
    motifs: results.flatMap(({ made }) => made.motif ?? []),
    verdicts: results.map(({ id, made }) => verdictOn(id, made, listNames)),
    passed: results.every(({ made }) => made.problems.length === 0),
  };
}
