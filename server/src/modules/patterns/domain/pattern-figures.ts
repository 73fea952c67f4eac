import { sumOf, type Fabric } from '@pressleaf/core';
import type { PatternSummary, ReadySummary, SummaryFabric } from '@pressleaf/core/api';
import { costOf } from '@pressleaf/core/yardage';

interface Measured extends Omit<ReadySummary, 'fabrics' | 'fabricCostCents'> {
  readonly fabrics: readonly Omit<SummaryFabric, 'costCents' | 'discontinued'>[];
}

/** The slow part of a summary, which holds for as long as the design and the look of its fabrics do. */
export type PatternFigures = Measured | Extract<PatternSummary, { status: 'refused' }>;

/** Prices each fabric as the kit does. The quilter's own are not among those `sold`. */
export function priceFigures(figures: PatternFigures, sold: ReadonlyMap<string, Fabric>): PatternSummary {
  if (figures.status === 'refused') return figures;
  const fabrics = figures.fabrics.map((line): SummaryFabric => {
    const fabric = sold.get(line.fabricId);
    const costCents = fabric ? costOf(line.buyYards, fabric) : null;
    return { ...line, costCents, discontinued: fabric?.discontinued === true };
  });
  return { ...figures, fabrics, fabricCostCents: sumOf(fabrics, line => line.costCents ?? 0) };
}
