import { PhotoMaker } from '../../src/domain/photo/PhotoMaker';
import { PictureError } from '../../src/domain/services';

const fabrics = ['#000000', '#777777', '#ffffff'].map((color, index) => ({
  id: `gray-${index}`,
  name: color,
  color,
  repeatIn: 8,
}));
const settings = { sizeIn: 6, pieceCount: 20, fabricCount: 3, fabrics };
/** Black above and white below. */
const pixels = {
  width: 108,
  height: 108,
  data: new Uint8Array(108 * 108 * 4).map((_, byte, all) => (byte % 4 === 3 || byte >= all.length / 2 ? 255 : 0)),
};

async function opened() {
  const maker = new PhotoMaker();
  await maker.open(Promise.resolve(pixels));
  return maker;
}

it('shows only the preview of the latest settings', async () => {
  const maker = await opened();
  const shown = new Set<number | undefined>();
  maker.store.subscribe(({ layers }) => shown.add(layers?.length));
  await Promise.all([maker.preview(settings), maker.preview({ ...settings, fabrics: fabrics.slice(1, 2) })]);
  expect([...shown]).toEqual([undefined, 1]);
  expect(maker.state.job).toBeNull();
});

it('gives no motif once it is cancelled, and can then finish after all', async () => {
  const maker = await opened();
  const cancelled = maker.finish(settings, 'Photo', () => 'a');
  maker.cancel();
  expect(await cancelled).toBeUndefined();
  const finished = await maker.finish(settings, 'Photo', () => 'a');
  expect(finished?.motif.pieces.map(piece => piece.name).sort()).toEqual(['black at top', 'white at bottom']);
});

it('keeps the reason that a picture could not be read', async () => {
  const maker = await opened();
  await maker.open(Promise.reject(new PictureError('deviceFull')));
  expect(maker.state).toMatchObject({ whole: null, job: null, error: { problem: 'deviceFull' } });
});
