import path from 'node:path';
import { designSchema, type Design } from '@pressleaf/core';
import { idsOfDesign, slugOfDesign } from '../designs/designIds';
import { CATALOG_DIR } from '../folders';
import { filesIn, readChecked } from './files';

/** The publisher's designs in the gallery's order. No file is opened, since its name gives the design's id. */
export const publisherDesignFiles = (): { id: string; file: string }[] =>
  filesIn(path.join(CATALOG_DIR, 'designs'), '.json').map(file => {
    const newId = idsOfDesign(slugOfDesign(path.basename(file, '.json')));
    return { id: newId(), file };
  });

export const publisherDesigns = (): Design[] =>
  publisherDesignFiles().map(({ file }) => readChecked(file, designSchema));
