import { readDesign } from '@pressleaf/core';
import { firstReleaseMaterialsOf } from '@pressleaf/core/yardage';
import { bundledCatalog } from '@pressleaf/library';
// Written by release 1.0.0, and so never made again.
import released from './fixtures/buyYards-1.0.0.json';
import { firstReleaseDesigns } from './support/firstReleaseDesigns';

const designs = firstReleaseDesigns();
const { design: odd, buyYards: oddYards } = released.hiddenAndOffQuilt;

test.each([
  ...released.publisherDesigns.map(pinned => ({ ...pinned, design: designs.find(({ id }) => id === pinned.id) })),
  { name: odd.name, design: odd, buyYards: oddYards },
])('the kit of $name holds exactly the cloth that its 1.0.0 PDF asks for', ({ design, buyYards }) => {
  const { lines } = firstReleaseMaterialsOf(readDesign(design), bundledCatalog());
  expect(Object.fromEntries(lines.map(line => [line.fabricId, line.buyYards]))).toEqual(buyYards);
});
