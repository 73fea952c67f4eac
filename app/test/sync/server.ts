import { cpSync } from 'node:fs';
import type { Design } from '@pressleaf/core';
import type { DesignList, Session } from '@pressleaf/core/api';
import { TestServer } from '../../../server/test/support/testServer';
import type { Services } from '../../src/domain/services';
import { provideTestServices } from '../support/services';

/** The real server and database, with the app's API client pointed at it. */
export function serverForSuite(device: Partial<Services> = {}) {
  const server = new TestServer({ settings: { SIGN_INS_PER_CLIENT_PER_HOUR: '100000' } });
  const crashes: unknown[] = [];
  const connect = () =>
    void provideTestServices({
      ...device,
      config: { apiUrl: server.guest.get('').url },
      crashReports: { report: error => void crashes.push(error) },
    });
  beforeAll(() => server.start().then(connect));
  afterAll(() => server.discard());
  afterEach(() => expect(crashes.splice(0)).toEqual([]));

  return {
    crashes,
    as: ({ token }: Session) => server.withToken(token),

    async signIn(email?: string): Promise<Session> {
      const { token, user } = await server.signIn(email);
      return { token, user };
    },

    async designsOf(session: Session): Promise<Design[]> {
      const { items }: DesignList = (await this.as(session).get('/designs').expect(200)).body;
      const live = items.filter(item => !item.deleted);
      return Promise.all(live.map(async ({ id }) => (await this.as(session).get(`/designs/${id}`)).body.design));
    },

    /** Starts again on a copy of a data folder. As with a disk snapshot, the server is not told that it has gone back. */
    async startOn(folder: string) {
      await server.stop();
      cpSync(folder, (server.dataDir = server.newFolder()), { recursive: true });
      await server.start();
      connect();
    },

    /** Gives the way back to this moment, which can be taken any number of times. */
    async snapshot() {
      const [copy, time] = [server.newFolder(), server.clock.now()];
      await server.admin('backup', copy);
      return ({ withClock = false } = {}) => {
        if (withClock) server.clock.advance(time - server.clock.now());
        return this.startOn(copy);
      };
    },
  };
}

export type SyncServer = ReturnType<typeof serverForSuite>;
