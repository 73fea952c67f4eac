import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { videoListSchema } from '@pressleaf/core/api';
import { addVideo, MP4_BYTES } from './support/artwork';
import { aDesign, save } from './support/journeys';
import { useTestServer } from './support/testServer';

const server = useTestServer();

test('granting and revoking the moderator role take effect in a session that is open', async () => {
  const quilter = await server.signIn();
  await server.admin('moderators', 'grant', quilter.user.email.toUpperCase());
  await quilter.get('/moderation/comments').expect(200);
  expect(await server.admin('moderators', 'list')).toContain(quilter.user.email);
  await server.admin('moderators', 'revoke', quilter.user.email);
  await quilter.get('/moderation/comments').expect(403);
  await expect(server.admin('moderators', 'grant', 'typo@example.com')).rejects.toThrow('No account has');
});

test('staff read feedback once and as text, with the design as it was when reported', async () => {
  const quilter = await server.signIn();
  const design = aDesign();
  await save(quilter, design);
  const feedback = {
    id: randomUUID(),
    category: 'patternError',
    message: 'Piece 4\x1b[2J\nis short',
    designId: design.id,
  };
  for (let tries = 0; tries < 2; tries++) await quilter.post('/feedback').send(feedback).expect(204);
  await save(quilter, { ...design, name: 'Edited since' }, 1);

  expect(await server.admin('feedback', 'list')).toMatch(
    /patternError.*\n {2}Piece 4 \[2J\n {2}is short\n\n1 message$/,
  );
  const file = join(server.newFolder(), 'design.json');
  await server.admin('feedback', 'design', feedback.id, file);
  expect(JSON.parse(readFileSync(file, 'utf8'))).toEqual(design);
});

describe('videos', () => {
  const videos = async () => videoListSchema.parse((await server.guest.get('/videos')).body).items;

  test("the tutorials and staff's own videos stream with Range support", async () => {
    await addVideo(server, 'Mitered corners');
    expect((await videos()).at(-1)).toMatchObject({ title: 'Mitered corners', durationSec: 150 });
    for (const { streamUrl, posterUrl } of await videos()) {
      const part = await server.guest.get(streamUrl).set('Range', 'bytes=4-7').expect(206);
      expect([part.type, String(part.body)]).toEqual(['video/mp4', 'ftyp']);
      await server.guest.get(streamUrl).set('Range', 'bytes=99999999-').expect(416);
      await server.guest
        .get(posterUrl)
        .expect(200)
        .expect('Content-Type', /^image/);
    }
  });

  test('an added video can be replaced and removed, and a file that is no MP4 is refused', async () => {
    const before = await videos();
    await expect(addVideo(server, 'Binding', Buffer.from('plain text'))).rejects.toThrow('is not an MP4');
    await addVideo(server, 'Binding');
    const [replaced] = (await videos()).slice(before.length);
    await addVideo(server, 'Binding', Buffer.concat([MP4_BYTES, MP4_BYTES]));
    const [added] = (await videos()).slice(before.length);
    expect([added.streamUrl === replaced.streamUrl, added.posterUrl === replaced.posterUrl]).toEqual([false, false]);
    await server.guest.get(added.streamUrl).expect('Content-Length', String(2 * MP4_BYTES.length));
    await server.admin('videos', 'remove', added.id);
    expect(await videos()).toEqual(before);
  });
});

test('a relative path starts from the folder in which npm was run', async () => {
  const folder = server.newFolder();
  const env = jest.replaceProperty(process, 'env', { ...process.env, INIT_CWD: folder });
  await server.admin('backup', 'tonight').finally(() => env.restore());
  expect(readdirSync(join(folder, 'tonight'))).toContain('pressleaf.sqlite');
});
