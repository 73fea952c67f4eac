import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Role, Session } from '@pressleaf/core/api';
import { spawnServer, type ServerProcess } from '@pressleaf/dev/tools/serverProcess';
import { DEV_SERVER, ROOT } from '@pressleaf/dev/tools/spawnApi';

export interface NewUser {
  readonly email?: string;
  readonly gems?: number;
  readonly passDays?: number;
  readonly role?: Role;
}

export const newEmail = () => `quilter-${randomUUID().slice(0, 8)}@example.com`;

/** The real dev server, on a free port with an empty database. */
export class Backend {
  private constructor(
    private readonly server: ServerProcess,
    readonly dataDir: string,
  ) {}

  get url() {
    return this.server.url;
  }

  static async start(settings: Record<string, string> = {}): Promise<Backend> {
    const dataDir = await mkdtemp(path.join(tmpdir(), 'pressleaf-e2e-'));
    const env = { ...process.env, ...settings, PORT: '0', DATA_DIR: dataDir };
    return new Backend(await spawnServer(DEV_SERVER, ROOT, env), dataDir);
  }

  async stop() {
    await this.server.stop('SIGKILL');
    await rm(this.dataDir, { recursive: true, force: true });
  }

  /** `call('PUT /designs/1', { as: session, body })`. Throws when the server refuses. */
  async call<Reply = unknown>(route: string, { as, body }: { as?: Session; body?: object } = {}): Promise<Reply> {
    const [method, address] = route.split(' ');
    const response = await fetch(this.url + address, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(as && { Authorization: `Bearer ${as.token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${route} answered ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  createUser(user: NewUser = {}) {
    return this.call<Session>('POST /dev/users', { body: { email: newEmail(), ...user } });
  }

  /** The sign-in code in the newest mail to this address. */
  async latestCode(email: string) {
    const mails = await this.call<{ code: string | null }[]>(`GET /dev/inbox?to=${encodeURIComponent(email)}`);
    return mails[0]?.code ?? '';
  }
}
