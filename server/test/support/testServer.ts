import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sessionSchema } from '@pressleaf/core/api';
import { agent } from 'supertest';
import { productionServices, readConfig, startServer, type RunningServer, type Settings } from '../../src';
import { runAdmin } from '../../src/admin/run-admin';
import { workerSaveChecker } from '../../src/modules/designs/application/worker-save-checker';
import { workerPatternRenderer } from '../../src/modules/patterns/application/worker-pattern-renderer';
import { workerPictureRenderer } from '../../src/modules/pictures/application/picture-renderer';
import { workerSvgImporter } from '../../src/modules/shelves/application/svg-importer';
import { BillingVendor, InstantRenderer, Outbox, RecordingProcessor, TestClock } from './doubles';

export const RUN_TYPESCRIPT = ['-r', '@swc-node/register'];

interface Options {
  settings?: Settings;
  /** Draws real patterns and pictures, in worker threads with these Node options. */
  workerOptions?: string[];
  noCardProcessor?: boolean;
}

export type Quilter = Awaited<ReturnType<TestServer['signIn']>>;

/** The real server on a real database, in a temporary folder. */
export class TestServer {
  readonly clock = new TestClock();
  readonly outbox = new Outbox();
  readonly vendor = new BillingVendor();
  readonly processor = new RecordingProcessor();
  readonly renderer = new InstantRenderer();
  private readonly root = mkdtempSync(join(tmpdir(), 'pressleaf-'));
  dataDir = join(this.root, '.data');
  private running?: RunningServer;

  constructor(private readonly options: Options = {}) {}

  async start({ settings, workerOptions, noCardProcessor } = this.options) {
    const config = readConfig({
      DATA_DIR: this.dataDir,
      PORT: '0',
      PUBLIC_URL: 'https://api.pressleaf.example',
      SMTP_URL: 'smtp://mail.pressleaf.example',
      MAIL_FROM: 'hello@pressleaf.example',
      RECEIPT_PUBLIC_KEY: this.vendor.publicKey,
      SIGN_INS_PER_CLIENT_PER_HOUR: '1000',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'fatal',
      ...settings,
    });
    this.running = await startServer({
      ...productionServices(config),
      clock: this.clock,
      // A test that gives its own SMTP_URL gets the real mailer.
      ...(settings?.SMTP_URL ? {} : { mailer: this.outbox }),
      cardProcessor: noCardProcessor ? null : this.processor,
      patternRenderer: workerOptions ? workerPatternRenderer(config, workerOptions) : this.renderer,
      pictureRenderer: workerOptions ? workerPictureRenderer(config, workerOptions) : this.renderer,
      saveChecker: workerSaveChecker(workerOptions ?? RUN_TYPESCRIPT),
      svgImporter: workerSvgImporter(config, RUN_TYPESCRIPT),
    });
  }

  async stop() {
    await this.running?.close();
    this.running = undefined;
  }

  async restart(options?: Options) {
    await this.stop();
    await this.start(options);
  }

  async discard() {
    await this.stop();
    rmSync(this.root, { recursive: true });
  }

  newFolder() {
    return mkdtempSync(join(this.root, 'folder-'));
  }

  private get started() {
    if (!this.running) throw new Error('The server is not running');
    return this.running;
  }

  get app() {
    return this.started.app;
  }

  get guest() {
    return agent(this.started.url);
  }

  withToken(token: string) {
    return this.guest.auth(token, { type: 'bearer' });
  }

  async signIn(email = `${randomUUID()}@example.com`) {
    await this.guest.post('/auth/request-code').send({ email }).expect(204);
    const { body } = await this.guest.post('/auth/verify').send({ email, code: this.outbox.codeFor(email) });
    const session = sessionSchema.parse(body);
    return Object.assign(this.withToken(session.token), session);
  }

  async buy(quilter: Quilter, productId: string) {
    const receipt = await this.vendor.receipt(quilter.user.id, productId);
    return (await quilter.post('/entitlements').send({ receipt }).expect(200)).body;
  }

  async customer(productId = 'gems-5') {
    const quilter = await this.signIn();
    await this.buy(quilter, productId);
    return quilter;
  }

  async moderator() {
    const moderator = await this.signIn();
    await this.admin('moderators', 'grant', moderator.user.email);
    return moderator;
  }

  /** Runs a staff command on a database connection of its own, and returns what it printed. */
  async admin(...args: string[]) {
    const printed: string[] = [];
    await runAdmin(args, {
      settings: { DATA_DIR: this.dataDir },
      clock: this.clock,
      print: text => printed.push(text),
    });
    return printed.join('\n');
  }
}

export function useTestServer(options?: Options) {
  const server = new TestServer(options);
  beforeAll(() => server.start());
  afterAll(() => server.discard());
  return server;
}
