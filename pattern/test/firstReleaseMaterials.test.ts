import { readDesign } from '@pressleaf/core';
import { firstReleaseMaterialsOf } from '@pressleaf/core/yardage';
import { bundledCatalog, publisherDesigns } from '@pressleaf/library';
// Written by release 1.0.0, and so never made again.
import released from './fixtures/buyYards-1.0.0.json';

const designs = publisherDesigns();
const { design: odd, buyYards: oddYards } = released.hiddenAndOffQuilt;

test.each([
  ...released.publisherDesigns.map(pinned => ({ ...pinned, design: designs.find(({ id }) => id === pinned.id) })),
  { name: odd.name, design: odd, buyYards: oddYards },
])('the kit of $name holds every fabric that its 1.0.0 PDF asks for, and no less of it', ({ design, buyYards }) => {
  const { lines } = firstReleaseMaterialsOf(readDesign(design), bundledCatalog());
  expect(lines.map(line => line.fabricId).sort()).toEqual(Object.keys(buyYards).sort());
  expect(lines.filter(line => line.buyYards < buyYards[line.fabricId]).map(line => line.fabricId)).toEqual([]);
});
