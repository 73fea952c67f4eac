import type { Design } from '@pressleaf/core';
import type { Paper } from '@pressleaf/core/api';
import { bundledCatalog, type ArtCatalog } from '@pressleaf/library';
import { strFromU8, unzipSync } from 'fflate';
import { parseSync } from 'svgson';
import { generatePattern } from '../../src';
import { readPdf } from './readPdf';

export async function generateAndRead(design: Design, paper: Paper = 'letter', catalog: ArtCatalog = bundledCatalog()) {
  const { pdf, cutFiles, ...rest } = await generatePattern({ design, catalog, paper });
  const svgs = Object.entries(unzipSync(cutFiles)).map(([name, bytes]) => ({ name, svg: parseSync(strFromU8(bytes)) }));
  return { ...rest, ...(await readPdf(pdf)), svgs };
}

export type ReadPattern = Awaited<ReturnType<typeof generateAndRead>>;
