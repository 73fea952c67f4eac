import { cpSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fillWithEverything } from './support/everything';
import {
  aDesign,
  anOriginal,
  generate,
  itemsAt,
  kitRequest,
  orderKit,
  publish,
  reportPayment,
  save,
  submit,
  uploaded,
} from './support/journeys';
import { onBackground, shelveFabric } from './support/ownFabrics';
import { TestServer, useTestServer } from './support/testServer';

const server = useTestServer();
let restored: TestServer;
beforeEach(() => void (restored = new TestServer()));
afterEach(() => restored.discard());

async function backUp() {
  const backup = server.newFolder();
  await server.admin('backup', backup);
  return backup;
}

async function restore(...args: string[]) {
  const printed = await restored.admin('restore', ...args);
  await restored.start();
  return printed;
}

test('a restore ends every session and sign-in code, and says what it has brought back', async () => {
  const {
    token,
    user: { id, email },
  } = await server.signIn();
  await server.guest.post('/auth/request-code').send({ email }).expect(204);
  expect(await restore(await backUp())).toContain('Accounts deleted since the backup are back');
  await restored.withToken(token).get('/account').expect(401);
  await restored.guest
    .post('/auth/verify')
    .send({ email, code: server.outbox.codeFor(email) })
    .expect(422);
  expect((await restored.signIn(email)).user.id).toBe(id);
});

describe('a restore that carries deletions over', () => {
  test('leaves nothing of an account that was deleted after the backup', async () => {
    const { owner, moderator } = await fillWithEverything(server);
    const backup = await backUp();
    await owner.delete('/account').expect(204);
    await restore(backup, '--deletions-from', server.dataDir);

    await restored.guest.get(`/accounts/${owner.user.id}/status`).expect(200, { deleted: true });
    expect((await restored.signIn(moderator.user.email)).user.id).toBe(moderator.user.id);
    await restored.stop();
    expect(readdirSync(join(restored.dataDir, 'patterns'))).toEqual([]);
    const bytes = readFileSync(join(restored.dataDir, 'pressleaf.sqlite'));
    expect([owner.user.id, owner.user.email].filter(detail => bytes.includes(detail))).toEqual([]);
  });

  test('deletes the designs that were deleted after the backup, and no others', async () => {
    const quilter = await server.signIn();
    const [kept, deleted] = [aDesign(), aDesign()];
    for (const design of [kept, deleted]) await save(quilter, design).expect(200);
    const backup = await backUp();
    await save(quilter, { ...deleted, name: 'Edited first' }, 1).expect(200);
    await quilter.delete(`/designs/${deleted.id}?baseVersion=2`).expect(200);
    await restore(backup, '--deletions-from', server.dataDir);

    const again = await restored.signIn(quilter.user.email);
    await again.get(`/designs/${kept.id}`).expect(200);
    await again.get(`/designs/${deleted.id}`).expect(404);
  });

  test('deletes shelf items too, and the pictures that only deleted things used', async () => {
    const quilter = await server.signIn();
    const [kept, deleted] = [await shelveFabric(quilter), await shelveFabric(quilter)];
    const design = aDesign(onBackground(deleted));
    await save(quilter, design).expect(200);
    const backup = await backUp();
    await quilter.delete(`/shelf-items/${deleted.item.id}?baseVersion=1`).expect(200);
    await quilter.delete(`/designs/${design.id}?baseVersion=1`).expect(200);
    await restore(backup, '--deletions-from', server.dataDir);

    const again = await restored.signIn(quilter.user.email);
    await again.get(`/shelf-items/${kept.item.id}`).expect(200);
    await again.get(`/shelf-items/${deleted.item.id}`).expect(404);
    await again.get('/pictures').expect(200, { items: [kept.item.pictureId] });
  });

  test('shows nothing again that was withdrawn, taken down or suspended', async () => {
    const [author, leaver, suspended] = [await server.customer(), await server.customer(), await server.customer()];
    const moderator = await server.moderator();
    const fabric = await shelveFabric(leaver);
    const [withdrawn, takenDown] = [await publish(author, moderator), await publish(author, moderator)];
    const withdrawnBeforeLeaving = await publish(leaver, moderator, anOriginal(onBackground(fabric)));
    const [leftBehind, bySuspended] = [await publish(leaver, moderator), await publish(suspended, moderator)];
    const inReview = await submit(author);
    const { body: comment } = await author.post('/comments').send({ galleryId: leftBehind.id, text: 'Spam' });
    const backup = await backUp();
    await author.delete(`/gallery/${withdrawn.id}`).expect(204);
    await author.delete(`/submissions/${inReview.id}`).expect(204);
    await leaver.delete(`/gallery/${withdrawnBeforeLeaving.id}`).expect(204);
    await leaver.delete('/account').expect(204);
    await moderator.delete(`/moderation/quilts/${takenDown.id}`).expect(204);
    await moderator.delete(`/moderation/comments/${comment.id}`).expect(204);
    await moderator.put(`/moderation/suspensions/${suspended.user.id}`).expect(204);
    await server.admin('moderators', 'revoke', moderator.user.email);
    await restore(backup, '--deletions-from', server.dataDir);

    for (const { id } of [withdrawn, takenDown, withdrawnBeforeLeaving, bySuspended]) {
      await restored.guest.get(`/gallery/${id}`).expect(404);
    }
    await restored.guest.get(fabric.url).expect(404);
    expect(await itemsAt(restored.guest, `/gallery/${leftBehind.id}/comments`)).toEqual([]);
    const submissions = await itemsAt(await restored.signIn(author.user.email), '/submissions');
    expect(submissions).toMatchObject([{ state: 'takenDown' }]);
    expect((await restored.signIn(moderator.user.email)).user.role).toBe('quilter');
  });

  test('has no kit shipped twice, no payment refunded twice, and no paid order shown as unpaid', async () => {
    const buyer = await server.customer();
    const order = async () =>
      orderKit(buyer, kitRequest((await generate(buyer, await uploaded(buyer, anOriginal()))).id));
    const [shipped, paid, refunded] = [await order(), await order(), await order()];
    const leaver = await server.customer();
    const leaversKit = await orderKit(leaver, kitRequest((await generate(leaver, await uploaded(leaver))).id));
    for (const each of [shipped, leaversKit]) await reportPayment(server, each).expect(204);
    await leaver.delete('/account').expect(204);
    const backup = await backUp();
    // A deleted account's address is kept only until its kit ships.
    for (const each of [shipped, leaversKit]) await server.admin('orders', 'ship', each.number);
    await buyer.post(`/kit-orders/${refunded.id}/cancel`).expect(200);
    for (const each of [paid, refunded]) await reportPayment(server, each).expect(204);
    await server.admin('orders', 'refunded', refunded.number);
    await restore(backup, '--deletions-from', server.dataDir);

    expect(await restored.admin('orders', 'list')).toBe(await server.admin('orders', 'list'));
    await reportPayment(restored, refunded).expect(204);
    expect(await restored.admin('orders', 'refunds')).not.toContain(refunded.number);
  });

  test('undoes nothing when the backup is newer than the folder that it replaces', async () => {
    const [author, moderator] = [await server.customer(), await server.moderator()];
    const design = anOriginal();
    const quilt = await publish(author, moderator, design);
    await author.delete(`/gallery/${quilt.id}`).expect(204);
    const order = await orderKit(author, kitRequest((await itemsAt(author, '/patterns'))[0].id));
    await reportPayment(server, order).expect(204);
    const older = await backUp();
    await server.admin('orders', 'ship', order.number);
    const { id } = await generate(author, {
      designId: design.id,
      designVersion: 1,
      paper: 'letter',
      submitToStore: true,
    });
    await moderator.post(`/moderation/submissions/${id}`).send({ decision: 'approve' }).expect(204);
    await restore(await backUp(), '--deletions-from', older);

    await restored.guest.get(quilt.designSnapshotUrl).expect(200);
    expect(await restored.admin('orders', 'list', '--status', 'shipped')).toContain(order.number);
  });

  test('is refused, with nothing written, when the folder has no database', async () => {
    await expect(restore(await backUp(), '--deletions-from', server.newFolder())).rejects.toThrow('has no database');
    expect(existsSync(restored.dataDir)).toBe(false);
  });

  test('works on a backup made by release 1.0.0', async () => {
    const backup = join(__dirname, 'fixtures/releases/1.0.0');
    const [{ token, reply: user }] = JSON.parse(readFileSync(join(backup, 'readings.json'), 'utf8'));
    await server.stop();
    cpSync(backup, (server.dataDir = server.newFolder()), { recursive: true });
    await server.start();
    await server.withToken(token).delete('/account').expect(204);
    await restore(backup, '--deletions-from', server.dataDir);
    expect((await restored.signIn(user.email)).user.id).not.toBe(user.id);
  });

  test('works from a folder that only release 1.0.0 has opened', async () => {
    const [backup, replaced] = [join(__dirname, 'fixtures/releases/1.0.0'), server.newFolder()];
    cpSync(backup, replaced, { recursive: true });
    await restore(backup, '--deletions-from', replaced);
    expect(await restored.admin('orders', 'list', '--status', 'paid')).toContain('Bobbin Lane');
  });
});
