import { colorDistance, fabricIdsOf } from '@pressleaf/core';
import { bundledCatalog, publisherDesigns } from '@pressleaf/library';
import { onSaleFabricId, withFabricsOnSale } from '../../src/data/catalog/onSale';

function catalogWithout(ids: readonly string[]) {
  const fabrics = bundledCatalog().fabrics.map(fabric => ({ ...fabric, discontinued: ids.includes(fabric.id) }));
  return { fabrics, fabric: (id: string) => fabrics.find(fabric => fabric.id === id) };
}

it('replaces only a discontinued fabric, and with one that looks like it', () => {
  const catalog = catalogWithout(['tan']);
  const colorOf = (id: string) => catalog.fabric(id)?.color ?? '';
  expect(onSaleFabricId('red', catalog)).toBe('red');
  expect(onSaleFabricId('tan', catalog)).not.toBe('tan');
  expect(colorDistance(colorOf('tan'), colorOf(onSaleFabricId('tan', catalog)))).toBeLessThan(6);
});

it('starts a quilt with no discontinued fabric, and merges none of its fabrics', () => {
  for (const starter of publisherDesigns().slice(0, 3)) {
    const gone = fabricIdsOf(starter);
    const used = fabricIdsOf(withFabricsOnSale(starter, catalogWithout(gone)));
    expect(used.filter(id => !gone.includes(id))).toHaveLength(gone.length);
  }
});
