import { randomUUID } from 'node:crypto';
import { asOwnFabric, type Design, type ShelfFabric, type ShelfItem } from '@pressleaf/core';
import sharp from 'sharp';
import { digest } from '../../src/shared/text';
import type { Quilter } from './testServer';

let made = 0;

export const aSquare = (background: string, side: number) =>
  sharp({ create: { width: side, height: side, channels: 3, background } });

/** Its picture is red and unlike any other, and its flat color is blue, so a drawing shows which of them was used. */
export async function aFabric(name = 'Red gingham') {
  const jpeg = await aSquare('#ff0000', 16 + ++made)
    .jpeg()
    .toBuffer();
  const item: ShelfFabric = {
    kind: 'fabric',
    id: randomUUID(),
    name,
    color: '#0000ff',
    repeatIn: 6,
    photoWidthIn: 8,
    pictureId: digest(jpeg),
    addedAt: '2028-05-01T00:00:00.000Z',
  };
  return { item, jpeg, own: asOwnFabric(item), url: `/pictures/${item.pictureId}` };
}

export type TestFabric = Awaited<ReturnType<typeof aFabric>>;

export const onBackground = ({ own }: TestFabric): Partial<Design> => ({
  backgroundFabricId: own.id,
  ownFabrics: [own],
});

export const sendPicture = (quilter: Quilter, jpeg: Buffer, id = digest(jpeg)) =>
  quilter.put(`/pictures/${id}`).send({ jpeg: jpeg.toString('base64') });

const saveItem = (quilter: Quilter, item: ShelfItem, baseVersion = 0) =>
  quilter.put(`/shelf-items/${item.id}`).send({ baseVersion, item });

export async function shelveFabric(quilter: Quilter) {
  const fabric = await aFabric();
  await sendPicture(quilter, fabric.jpeg).expect(204);
  await saveItem(quilter, fabric.item).expect(200);
  return fabric;
}

export const anUpload = (shapes: string, fileName = 'two moons.svg') => ({
  fileName,
  sizeIn: 10,
  svg: Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes}</svg>`).toString('base64'),
});
