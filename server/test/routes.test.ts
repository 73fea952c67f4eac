import { apiErrorSchema } from '@pressleaf/core/api';
import { fillWithEverything, type Everything } from './support/everything';
import { kitRequest } from './support/journeys';
import { useTestServer } from './support/testServer';

// The statuses for a guest, another quilter, a moderator and the owner.
const open = (status = 200) => [status, status, status, status];
const signedIn = (status = 200) => [401, status, status, status];
const owned = (status = 200) => [401, 404, 404, status];
const moderated = (status = 200) => [401, 403, status, 403];

/** No cache may keep any other reply. */
const PUBLIC_FILE = /^GET \/(gallery|motifs|fabrics|videos)\/\{id\}\/(thumbnail|picture|swatch|stream|poster)$/;

type Step = [route: string, statuses: number[], input?: { id?: string; body?: object; query?: object }];

function stepsFor(everything: Everything): Step[] {
  const { design, item, pattern, submission, comment, order, motif, fabric, video, shelved } = everything;
  const picture = { id: shelved.item.pictureId };
  const approve = { decision: 'approve' };
  return [
    ['GET /health', open()],
    ['POST /auth/request-code', open(204), { body: { email: 'walk@example.com' } }],
    ['POST /auth/verify', open(422), { body: { email: 'nobody@example.com', code: '123456' } }],
    ['GET /account', signedIn()],
    ['PATCH /account', signedIn(), { body: { paper: 'a4' } }],
    ['GET /account/storage', signedIn()],
    ['GET /contact', open()],
    ['GET /terms', open()],
    ['GET /privacy', open()],
    ['GET /delete-account', open()],
    ['GET /accounts/{id}/status', open(), { id: 'unknown' }],
    ['GET /designs', signedIn()],
    ['GET /designs/{id}', owned(), design],
    ['GET /designs/{id}/versions/{version}', owned(), design],
    ['PUT /designs/{id}', owned(), { id: design.id, body: { baseVersion: 1, design } }],
    ['GET /shelf-items', signedIn()],
    ['GET /shelf-items/{id}', owned(), shelved.item],
    ['GET /shelf-items/{id}/versions/{version}', owned(), shelved.item],
    ['PUT /shelf-items/{id}', owned(), { id: shelved.item.id, body: { baseVersion: 1, item: shelved.item } }],
    ['GET /pictures', signedIn()],
    // It is open for the sake of gallery quilts' pictures, and this one is private.
    ['GET /pictures/{id}', [404, 404, 404, 200], picture],
    ['PUT /pictures/{id}', signedIn(204), { ...picture, body: { jpeg: shelved.jpeg.toString('base64') } }],
    ['DELETE /shelf-items/{id}', owned(), { id: shelved.item.id, query: { baseVersion: 1 } }],
    ['POST /motif-imports', signedIn(422), { body: { fileName: 'empty.svg' } }],
    ['GET /store', signedIn()],
    ['POST /entitlements', signedIn(422), { body: { receipt: 'unsigned' } }],
    ['GET /entitlements', signedIn()],
    ['GET /patterns/quote', signedIn()],
    ['GET /patterns/summary', open(), { query: { galleryId: item.id } }],
    ['POST /patterns', owned(201), { body: { designId: design.id, designVersion: 1 } }],
    ['GET /patterns', signedIn()],
    ['GET /patterns/{id}', owned(), pattern],
    ['DELETE /patterns/{id}', owned(403), pattern],
    ['GET /patterns/{id}/pdf', owned(), pattern],
    ['GET /patterns/{id}/cut-files', owned(), pattern],
    ['POST /patterns/{id}/extras', owned(), { id: pattern.id, body: { extra: 'copy-shop' } }],
    ['GET /patterns/{id}/extras/{file}', owned(), pattern],
    ['GET /patterns/{id}/thumbnail', owned(), pattern],
    ['POST /kit-orders/quote', owned(), { body: { patternId: pattern.id } }],
    ['POST /kit-orders', owned(201), { body: { ...kitRequest(pattern.id), id: order.id } }],
    ['GET /kit-orders', signedIn()],
    ['GET /kit-orders/{id}', owned(), order],
    ['POST /kit-orders/{id}/checkout', owned(), order],
    ['POST /kit-orders/{id}/cancel', owned(), order],
    ['POST /kit-orders/payment-result', open(400), { body: { orderId: order.id, outcome: 'paid' } }],
    ['GET /gallery', open()],
    ['GET /gallery/{id}', open(), item],
    ['GET /gallery/{id}/design', open(), item],
    ['GET /gallery/{id}/thumbnail', open(), item],
    ['GET /gallery/{id}/picture', open(), item],
    ['GET /gallery/{id}/comments', open(), item],
    ['PUT /gallery/{id}/favorite', signedIn(), item],
    ['DELETE /gallery/{id}/favorite', signedIn(), item],
    ['GET /quilts/{id}', open(), item],
    ['POST /comments', signedIn(201), { body: { galleryId: item.id, text: 'Hello' } }],
    ['POST /comments/{id}/report', signedIn(204), comment],
    ['GET /moderation/submissions', moderated()],
    ['GET /moderation/submissions/{id}/picture', moderated(), submission],
    ['POST /moderation/submissions/{id}', moderated(204), { id: submission.id, body: approve }],
    ['GET /moderation/comments', moderated()],
    ['POST /moderation/comments/{id}', moderated(204), { id: comment.id, body: approve }],
    ['DELETE /moderation/comments/{id}', moderated(204), comment],
    ['DELETE /comments/{id}', owned(204), comment],
    ['POST /gallery/{id}/report', signedIn(204), item],
    ['GET /moderation/quilts', moderated()],
    ['GET /moderation/quilts/{id}/picture', moderated(), item],
    ['POST /moderation/quilts/{id}', moderated(204), { id: item.id, body: approve }],
    ['GET /submissions', signedIn()],
    ['DELETE /submissions/{id}', owned(204), submission],
    ['DELETE /gallery/{id}', owned(204), item],
    ['DELETE /moderation/quilts/{id}', moderated(204), item],
    ['GET /moderation/suspensions', moderated()],
    ['PUT /moderation/suspensions/{id}', moderated(204), { id: item.authorId }],
    ['DELETE /moderation/suspensions/{id}', moderated(204), { id: item.authorId }],
    ['GET /blocks', signedIn()],
    ['PUT /blocks/{id}', [401, 204, 204, 422], { id: item.authorId }],
    ['DELETE /blocks/{id}', signedIn(204), { id: item.authorId }],
    ['GET /motifs', open()],
    ['GET /motifs/{id}', open(), motif],
    ['GET /motifs/{id}/thumbnail', open(), motif],
    ['GET /motifs/{id}/svg', open(), motif],
    ['GET /fabrics', open()],
    ['GET /fabrics/{id}', open(), fabric],
    ['GET /fabrics/{id}/swatch', open(), fabric],
    ['GET /videos', open()],
    ['GET /videos/{id}/stream', open(), video],
    ['GET /videos/{id}/poster', open(), video],
    ['POST /feedback', signedIn(204), { body: { category: 'feature', message: 'Hello' } }],
    ['DELETE /designs/{id}', owned(), { id: design.id, query: { baseVersion: 1 } }],
    ['POST /auth/signout', signedIn(204)],
    ['DELETE /account', signedIn(204)],
  ];
}

const server = useTestServer();
let everything: Everything;
beforeAll(async () => void (everything = await fillWithEverything(server)));

test('the walk covers every route in the OpenAPI description, which says which are open', async () => {
  const { paths } = (await server.guest.get('/openapi.json').expect(200)).body;
  const described = Object.entries<object>(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => [`${method.toUpperCase()} ${path}`, Boolean(security)]),
  );
  const walked = stepsFor(everything).map(([route, [asGuest]]) => [route, asGuest !== 401]);
  expect(Object.fromEntries(walked)).toEqual(Object.fromEntries(described));
});

test("lists hold nothing of another quilter's", async () => {
  const stranger = await server.signIn();
  for (const path of [
    '/designs',
    '/shelf-items',
    '/pictures',
    '/patterns',
    '/entitlements',
    '/kit-orders',
    '/submissions',
    '/blocks',
    '/gallery?filter=favorites',
  ]) {
    expect((await stranger.get(path)).body.items).toEqual([]);
  }
});

test('requests that cannot be read get an error in the usual form', async () => {
  const { owner } = everything;
  const replies = [
    await owner.post('/feedback').type('json').send('{"category":'),
    await owner.post('/feedback'),
    await owner.post('/feedback').send({ category: 'feature', message: 'Hello', role: 'moderator' }),
    await owner.post('/feedback').send({ category: 'feature', message: 'x'.repeat(9_000_000) }),
    await owner.get('/gallery?cursor=nonsense'),
    await owner.get('/motifs?since=yesterday'),
    await owner.get('/motifs/unknown/svg'),
    await owner.get('/gallery/%E0%A4%A'),
    await owner.get('/nowhere'),
  ];
  expect(replies.map(({ status, body }) => `${status} ${apiErrorSchema.parse(body).code}`)).toEqual([
    '400 bad_request',
    '422 invalid_input',
    '422 invalid_input',
    '413 too_large',
    '422 invalid_input',
    '422 invalid_input',
    '404 not_found',
    '400 bad_request',
    '404 not_found',
  ]);
});

test('every route answers a guest, another quilter, a moderator and the owner as it should', async () => {
  let accounts = [await server.signIn(), everything.moderator, everything.owner];
  for (const [route, expected, { id = '', body, query = {} } = {}] of stepsFor(everything)) {
    const [method, path] = route
      .replace('{id}', id)
      .replace('{version}', '1')
      .replace('{file}', 'copy-shop.pdf')
      .split(' ');
    const statuses = [];
    for (const caller of [server.guest, ...accounts]) {
      const { status, headers } = await caller[method.toLowerCase()](path).query(query).send(body);
      const caching = PUBLIC_FILE.test(route) ? 'public, max-age=86400' : 'no-store';
      expect([route, headers['cache-control']]).toEqual([route, caching]);
      statuses.push(status);
    }
    expect([route, statuses]).toEqual([route, expected]);
    if (path === '/auth/signout') accounts = await Promise.all(accounts.map(({ user }) => server.signIn(user.email)));
  }
});
