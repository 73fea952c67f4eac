import { cpSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fillWithEverything } from './support/everything';
import { aDesign, save } from './support/journeys';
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
});
