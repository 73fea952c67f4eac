import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LEGAL_PAGES } from '@pressleaf/core/api';
import { useTestServer } from './support/testServer';

const server = useTestServer({ settings: { MAIL_FROM: 'Pressleaf <hello@pressleaf.example>' } });

test("with no settings of their own, the pages and the app give the mail sender's address", async () => {
  await server.guest.get('/contact').expect(200, { email: 'hello@pressleaf.example' });
  for (const page of LEGAL_PAGES) {
    await server.guest
      .get(`/${page}`)
      .expect('Content-Type', /html/)
      .expect(200, /"mailto:hello@pressleaf.example"/);
  }
});

test('staff can delete an account for a quilter who asks by e-mail, as the deletion page promises', async () => {
  const quilter = await server.signIn();
  expect(await server.admin('accounts', 'delete', quilter.user.email)).toContain('--apply');
  await quilter.get('/account').expect(200);
  await server.admin('accounts', 'delete', quilter.user.email, '--apply');
  await quilter.get('/account').expect(401);
  await server.guest.get(`/accounts/${quilter.user.id}/status`).expect(200, { deleted: true });
});

test('the publisher can replace any page, and the contact address', async () => {
  const LEGAL_PAGES_DIR = server.newFolder();
  writeFileSync(join(LEGAL_PAGES_DIR, 'terms.html'), '<h1>Our own terms</h1>');
  await server.restart({ settings: { LEGAL_PAGES_DIR, CONTACT_EMAIL: 'care@quilts.example' } });
  await server.guest.get('/terms').expect(200, '<h1>Our own terms</h1>');
  await server.guest.get('/privacy').expect(200, /mailto:care@quilts.example/);
});

test('a folder of pages that does not exist stops the server, rather than showing the wrong terms', async () => {
  const settings = { LEGAL_PAGES_DIR: join(server.newFolder(), 'missing') };
  await expect(server.restart({ settings })).rejects.toThrow('LEGAL_PAGES_DIR must be a folder that exists');
});
