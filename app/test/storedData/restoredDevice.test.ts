import { emptyDesign } from '@pressleaf/core/test';
import { DesignStore } from '../../src/data/designs';
import { forgetFilesNotRestored } from '../../src/data/restoredDevice';
import { memoryFiles, memoryStorage, provideTestServices } from '../support/services';

async function launch(rows: Map<string, string>, fileNames: Set<string>) {
  const { storage, files } = provideTestServices({ storage: memoryStorage(rows), files: memoryFiles(fileNames) });
  const designs = new DesignStore(storage, files);
  await forgetFilesNotRestored();
  await designs.hydrate();
  return designs;
}

test('a phone restored from a backup has its designs, and makes or fetches its other files again', async () => {
  const catalogKeys = ['catalog/fabrics', 'catalog/fabrics/0', 'catalog/geometry/caribou'];
  const [rows, fileNames] = [new Map(catalogKeys.map(key => [key, '{}'])), new Set<string>()];
  const keptCatalogKeys = () => catalogKeys.filter(key => rows.has(key));
  const design = emptyDesign();
  const first = await launch(rows, fileNames);
  first.create(design);
  await first.keepThumbnail(design.id, 1, '');
  await first.flush();

  expect((await launch(rows, fileNames)).summary(design.id)).toMatchObject({ thumbnailRevision: 1 });
  expect(keptCatalogKeys()).toEqual(catalogKeys);

  const restored = await launch(rows, new Set());
  expect(await restored.read(design.id)).toEqual(design);
  expect(restored.summary(design.id)).toMatchObject({ thumbnailPath: null, thumbnailRevision: 0 });
  expect(keptCatalogKeys()).toEqual(['catalog/geometry/caribou']);
});
