import type { Design } from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';
import { strFromU8, unzipSync } from 'fflate';
import { parseSync } from 'svgson';
import { generatePattern, type PatternRequest } from '../../src';
import { readPdf } from './readPdf';

export async function generateAndRead(design: Design, choices: Partial<PatternRequest> = {}) {
  const { pdf, cutFiles, ...rest } = await generatePattern({
    design,
    catalog: bundledCatalog(),
    paper: 'letter',
    ...choices,
  });
  const svgs = Object.entries(unzipSync(cutFiles)).map(([name, bytes]) => ({ name, svg: parseSync(strFromU8(bytes)) }));
  return { ...rest, ...(await readPdf(pdf)), svgs };
}

export type ReadPattern = Awaited<ReturnType<typeof generateAndRead>>;
