import { aMotif } from './support/artwork';
import { aDesign, itemsAt, placementsOf, save } from './support/journeys';
import { useTestServer } from './support/testServer';

describe('storage', () => {
  const server = useTestServer({ settings: { ACCOUNT_STORAGE_MB: '1' } });
  const motif = aMotif('patch', 2, 'cream');
  /** About 0.4 MB. */
  const aLargeDesign = () => aDesign({ placements: Array.from({ length: 1300 }, () => placementsOf(motif)[0]) });

  test('a full account is refused more, keeps what it has, and can make room', async () => {
    const [quilter, other] = [await server.signIn(), await server.signIn()];
    const [small, first, second, third] = [aDesign(), aLargeDesign(), aLargeDesign(), aLargeDesign()];
    for (const design of [small, first, second]) await save(quilter, design).expect(200);
    const { body } = await save(quilter, third).expect(413);
    expect(body).toEqual({ code: 'storage_full', message: expect.stringContaining('1 MB of cloud storage is full') });
    await save(quilter, { ...third, id: small.id }, 1).expect(413);
    expect((await quilter.get(`/designs/${small.id}`)).body).toMatchObject({ version: 1, design: small });
    const usedBytes = 20_000 + JSON.stringify(first).length + JSON.stringify(second).length;
    await quilter.get('/account/storage').expect(200, { usedBytes, limitBytes: 1_000_000 });

    await save(quilter, { ...first, name: 'An edit that still fits' }, 1).expect(200);
    await save(other, aLargeDesign()).expect(200);
    await quilter.delete(`/designs/${second.id}?baseVersion=1`).expect(200);
    await save(quilter, third).expect(200);
  });

  test("feedback's copies of a design count too, and a message with no room for one is still kept", async () => {
    const [quilter, design] = [await server.signIn(), aLargeDesign()];
    await save(quilter, design).expect(200);
    for (const message of ['First', 'Second']) {
      await quilter.post('/feedback').send({ category: 'patternError', message, designId: design.id }).expect(204);
    }
    expect((await quilter.get('/account/storage')).body.usedBytes).toBe(2 * JSON.stringify(design).length);
    expect(await server.admin('feedback', 'list')).toContain('2 messages');
  });
});

describe('comments', () => {
  const server = useTestServer();

  test('the same one is posted once, and an account can post 60 in an hour', async () => {
    const [flooder, other] = [await server.signIn(), await server.signIn()];
    const [{ id: galleryId }] = await itemsAt(server.guest, '/gallery');
    await other.post('/comments').send({ galleryId, text: 'Lovely' }).expect(201);
    await other
      .post('/comments')
      .send({ galleryId, text: 'Lovely' })
      .expect(422, /already posted/);
    for (let count = 1; count <= 60; count++)
      await flooder
        .post('/comments')
        .send({ galleryId, text: `Number ${count}` })
        .expect(201);
    await flooder
      .post('/comments')
      .send({ galleryId, text: 'One more' })
      .expect(429, /60 times an hour/);
    await other.post('/comments').send({ galleryId, text: 'One more' }).expect(201);
    await flooder.put(`/gallery/${galleryId}/favorite`).expect(200);
  });
});

describe.each([
  ['by default', undefined, 204],
  ['with one trusted proxy', '1', 204],
  ['with no trusted proxy', '0', 429],
])('sign-ins through a proxy on this machine, %s', (_name, TRUSTED_PROXIES, secondClientGets) => {
  const server = useTestServer({ settings: { TRUSTED_PROXIES, SIGN_INS_PER_CLIENT_PER_HOUR: '1' } });
  const askFrom = (addresses: string) =>
    server.guest.post('/auth/request-code').set('X-Forwarded-For', addresses).send({ email: 'quilter@example.com' });

  test(`a second client gets ${secondClientGets}, and the first cannot pass for another`, async () => {
    await askFrom('203.0.113.1').expect(204);
    await askFrom('198.51.100.7, 203.0.113.1').expect(429);
    await askFrom('203.0.113.2').expect(secondClientGets);
  });
});
