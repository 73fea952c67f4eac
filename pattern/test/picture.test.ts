import { createCanvas, loadImage } from '@napi-rs/canvas';
import { bundledCatalog } from '@pressleaf/library';
import { renderQuiltPicture } from '../src';
import { designWith } from './support/designs';

it('paints the background, tucked pieces, borders, other pieces and a chosen binding in that order', async () => {
  // With no tiles each fabric is its one mean color.
  const catalog = { ...bundledCatalog(), tilePath: () => undefined };
  const design = designWith({
    blockHeightIn: 8,
    borderWidths: [2],
    pieces: [
      { shape: 'square', fabricId: 'gold', x: 20, y: 4 },
      { shape: 'square', fabricId: 'teal', x: 0, y: 4, underBorders: true },
    ],
  });
  const image = await loadImage(await renderQuiltPicture({ ...design, bindingFabricId: 'teal' }, catalog, 2400));
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const fabricAt = (xIn: number) => {
    const pixel = context.getImageData((xIn + 2) * 100, 600, 1, 1).data;
    return ['dawn', 'gold', 'teal', 'indigo'].find(id =>
      Buffer.from(catalog.fabric(id)?.color.slice(1) ?? '', 'hex').every(
        (level, at) => Math.abs(level - (pixel[at] ?? 0)) < 12,
      ),
    );
  };

  expect([image.width, image.height]).toEqual([2400, 1200]);
  expect([-0.5, 0.5, 10, 20.5, 21.9].map(fabricAt)).toEqual(['indigo', 'teal', 'dawn', 'gold', 'teal']);
});
