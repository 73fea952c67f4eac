import { join } from 'node:path';
import { productionServices, readConfig, startServer, type Settings } from '@pressleaf/server';
import { devRoutes } from './devRoutes';
import { FailingRenderer } from './failingRenderer';
import { FakeCardProcessor } from './fakeCardProcessor';
import { Inbox } from './inbox';
import { ReceiptSigner } from './receiptSigner';

/** The environment may override these. */
const DEFAULTS = {
  DATA_DIR: join(__dirname, '../../.data'),
  LOG_LEVEL: 'warn',
  CODES_PER_ADDRESS_PER_HOUR: '20',
  // Every browser test signs in from the same client.
  SIGN_INS_PER_CLIENT_PER_HOUR: '5000',
};

// Anyone who reaches the dev routes can sign in as anyone, so they answer this machine and its own pages only.
const LOOPBACK = '127.0.0.1';
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

interface DevServer {
  readonly url: string;
  readonly dataDir: string;
  close(): Promise<void>;
}

/** The real server, with stand-ins for the mail server, the billing vendor and the card processor. */
export async function startDevServer(settings: Settings): Promise<DevServer> {
  const inbox = await Inbox.open(LOOPBACK);
  const config = readConfig({
    ...DEFAULTS,
    ...settings,
    HOST: LOOPBACK,
    PUBLIC_URL: `http://${LOOPBACK}`,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Pressleaf <hello@pressleaf.example>',
  });
  const receipts = new ReceiptSigner(config.DATA_DIR);
  config.RECEIPT_PUBLIC_KEY = receipts.publicKey;

  const services = productionServices(config);
  const cardProcessor = new FakeCardProcessor();
  const renderer = new FailingRenderer(services.patternRenderer);
  const server = await startServer({ ...services, cardProcessor, patternRenderer: renderer }, async app => {
    app.enableCors({ origin: LOCAL_ORIGIN, maxAge: 600 });
    app.use('/dev', await devRoutes(app, { inbox, receipts, cardProcessor, renderer }));
  });
  // With PORT=0 the address is known only now.
  config.PUBLIC_URL = server.url;

  return {
    url: server.url,
    dataDir: config.DATA_DIR,
    close: async () => {
      await server.close();
      await inbox.close();
    },
  };
}
