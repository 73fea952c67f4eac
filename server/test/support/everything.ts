import { digest } from '../../src/shared/text';
import { addVideo, aMotif, importFabrics, publishPack } from './artwork';
import { aDesign, itemsAt, kitRequest, orderKit, placementsOf, publish, reportPayment, submit } from './journeys';
import { onBackground, shelveFabric } from './ownFabrics';
import type { TestServer } from './testServer';

/** Puts a row in every table and a file in every folder, as users and staff would. */
export async function fillWithEverything(server: TestServer) {
  const csv = 'Manufacturer,SKU,Name,Price,Repeat\nTest Mill,007,Lagoon,12.50,8';
  await importFabrics(server, csv, { '007.png': 'teal' });
  const [fabric] = (await server.guest.get('/fabrics')).body.fabrics;
  const motif = aMotif('kept-patch', 2, fabric.id);
  await publishPack(server, 'kept', '2028-05-01', [motif]);
  await addVideo(server, 'Mitered corners');
  const video = (await server.guest.get('/videos')).body.items.at(-1);

  const [owner, moderator] = [await server.customer(), await server.moderator()];
  await owner.patch('/account').send({ handle: 'Zoë Stitches', paper: 'a4' }).expect(200);
  const [shelved, published] = [await shelveFabric(owner), await shelveFabric(owner)];
  const design = aDesign({ name: 'Lagune à l’aube 🌅', placements: placementsOf(motif), ...onBackground(published) });
  const item = await publish(owner, moderator, design);
  const [pattern] = await itemsAt(owner, '/patterns');
  const submission = await submit(owner);
  await owner.delete(`/designs/${submission.designId}?baseVersion=1`).expect(200);
  await server.buy(owner, 'pass-365');
  await owner.put(`/gallery/${item.id}/favorite`).expect(200);
  const { body: comment } = await owner.post('/comments').send({ galleryId: item.id, text: 'Lovely' }).expect(201);
  await moderator.post(`/comments/${comment.id}/report`).expect(204);
  await moderator.post(`/gallery/${item.id}/report`).send({ reason: 'copied' }).expect(204);
  await moderator.put(`/blocks/${owner.user.id}`).expect(204);
  const order = await orderKit(owner, kitRequest(pattern.id));
  await reportPayment(server, order).expect(204);
  await reportPayment(server, order, { orderId: 'forgotten' }).expect(204);
  await owner.post('/feedback').send({ category: 'patternError', message: 'Piece 1', designId: design.id }).expect(204);
  await (await server.signIn()).delete('/account').expect(204);

  return { owner, moderator, design, item, pattern, submission, comment, order, motif, fabric, video, shelved };
}

export type Everything = Awaited<ReturnType<typeof fillWithEverything>>;

interface Reading {
  token: string;
  path: string;
  reply?: unknown;
}

export function readingsOf({
  owner,
  moderator,
  design,
  item,
  pattern,
  motif,
  fabric,
  video,
  shelved,
}: Everything): Reading[] {
  const ownerPaths = [
    ...['/account', '/designs', '/entitlements', '/patterns', '/kit-orders', '/gallery?filter=favorites'],
    ...[`/designs/${design.id}`, `/gallery/${item.id}/comments`, `/motifs/${motif.id}`, `/fabrics/${fabric.id}`],
    ...[item.designSnapshotUrl, pattern.pdfUrl, pattern.svgZipUrl, fabric.swatchUrl, video.streamUrl, video.posterUrl],
    ...['/shelf-items', `/shelf-items/${shelved.item.id}`, shelved.url],
  ];
  return [
    ...ownerPaths.map(path => ({ token: owner.token, path })),
    ...['/moderation/submissions', '/moderation/comments'].map(path => ({ token: moderator.token, path })),
  ];
}

/** A file's reply is its hash. */
export const takeReadings = (server: TestServer, readings: Reading[]) =>
  Promise.all(
    readings.map(async ({ token, path }) => {
      const { body, type } = await server.withToken(token).get(path).responseType('blob').expect(200);
      return { token, path, reply: type === 'application/json' ? JSON.parse(body) : digest(body) };
    }),
  );
