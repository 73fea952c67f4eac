// GET  /dev/inbox?to=EMAIL                                -> mail, newest first; a page when a browser opens it
// POST /dev/receipts           {userId, productId}        -> a signed receipt
// GET  /dev/receipts?userId=ID                            -> those signed since the server started
// GET  /dev/checkout/:orderId                             -> a page that pays or declines
// POST /dev/users              {email, gems?, passDays?, role?} -> Session, with the gems and days added
// POST /dev/fail-next-pattern  {email}                    -> 204
// POST /dev/fabrics/:id        {discontinued}             -> the fabric
import { emailSchema } from '@pressleaf/core/api';
import { FabricsService, parseInput, type RunningServer } from '@pressleaf/server';
import { json, Router, urlencoded } from 'express';
import { z } from 'zod';
import type { FailingRenderer } from './failingRenderer';
import { outcomeSchema, type FakeCardProcessor } from './fakeCardProcessor';
import type { Inbox } from './inbox';
import { renderPage } from './pages';
import type { ReceiptSigner } from './receiptSigner';
import { testUserSchema, TestUsers } from './testUsers';

interface StandIns {
  readonly inbox: Inbox;
  readonly receipts: ReceiptSigner;
  readonly cardProcessor: FakeCardProcessor;
  readonly renderer: FailingRenderer;
}

const purchaseSchema = z.object({ userId: z.string(), productId: z.string() });

export async function devRoutes(app: RunningServer['app'], standIns: StandIns): Promise<Router> {
  const { inbox, receipts, cardProcessor, renderer } = standIns;
  const fabrics = app.get(FabricsService);
  const testUsers = new TestUsers(app);
  await testUsers.createLogins();
  const router = Router().use(json(), urlencoded());

  router.get('/inbox', (request, response) => {
    const mail = inbox.mailFor(parseInput(z.object({ to: z.string().optional() }), request.query).to);
    if (request.accepts('json', 'html') === 'html') response.send(renderPage('inbox', { mail }));
    else response.json(mail);
  });

  router.post('/receipts', async (request, response) => {
    const { userId, productId } = parseInput(purchaseSchema, request.body);
    response.json(await receipts.sign(userId, productId));
  });
  router.get('/receipts', (request, response) => {
    response.json(receipts.signedFor(parseInput(purchaseSchema.pick({ userId: true }), request.query).userId));
  });

  router.get('/checkout/:orderId', (request, response) => {
    response.send(renderPage('checkout', cardProcessor.session(request.params.orderId)));
  });
  router.post('/checkout/:orderId', async (request, response) => {
    await cardProcessor.settle(request.params.orderId, parseInput(outcomeSchema, request.body).outcome);
    response.redirect(303, request.originalUrl);
  });

  router.post('/users', async (request, response) => {
    response.json(await testUsers.signIn(parseInput(testUserSchema, request.body)));
  });
  router.post('/fail-next-pattern', async (request, response) => {
    const { email } = parseInput(z.object({ email: emailSchema }), request.body);
    renderer.failNextPatternOf(await testUsers.idOf(email));
    response.sendStatus(204);
  });
  router.post('/fabrics/:id', async (request, response) => {
    const change = parseInput(z.strictObject({ discontinued: z.boolean() }), request.body);
    const fabric = { ...(await fabrics.get(request.params.id)), ...change };
    await fabrics.publish([{ fabric }]);
    response.json(fabric);
  });

  return router;
}
