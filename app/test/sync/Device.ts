import { setImmediate as nextTurn } from 'node:timers/promises';
import { EMPTY_HISTORY, readDesign, type Design } from '@pressleaf/core';
import type { Session } from '@pressleaf/core/api';
import { OfflineError } from '../../src/data/api/errors';
import { DesignStore, isVisible } from '../../src/data/designs';
import { recentlyDeletedIn } from '../../src/data/designs/recentlyDeleted';
import { sessionState } from '../../src/data/session/sessionState';
import { designServer, type DesignServer } from '../../src/data/sync/designServer';
import { SyncEngine } from '../../src/data/sync/SyncEngine';
import { memoryFiles, memoryStorage } from '../support/services';

export type Fate = 'arrives' | 'requestLost' | 'replyLost';

export interface Call {
  method: keyof DesignServer;
  designId: string | undefined;
  userId: string | undefined;
}

const NEVER = new Promise<never>(() => undefined);

const wrapped = <Service extends object>(service: Service, wrap): Service =>
  Object.fromEntries(Object.entries(service).map(([name, method]) => [name, wrap(method, name)])) as Service;

/** The app's own design store, sync and API client, on a phone whose disk and connection a test controls. */
export class Device {
  readonly rows = new Map<string, string>();
  readonly calls: Call[] = [];
  session: Session | null = null;
  designs!: DesignStore;
  engine!: SyncEngine;
  diskFull = false;
  fateOf: (call: Call) => Fate | Promise<Fate> = () => 'arrives';
  /** Awaited before each use of the disk, and while each reply is on its way. */
  pause: () => unknown = () => undefined;
  private onWire: unknown;
  private life = { over: false };
  private inMemory = new Map<string, Design | undefined>();

  /** Kills the app wherever it is, and starts it on what it had stored. */
  async launch() {
    this.life.over = true;
    const life = (this.life = { over: false });
    let started = false;
    const pause = async () => {
      if (started && !life.over) await this.pause();
      if (life.over) await NEVER;
    };
    const storage = wrapped(memoryStorage(this.rows), (method, name) => async (...args) => {
      await pause();
      if (this.diskFull && name.startsWith('set')) throw new Error('disk full');
      return method(...args);
    });
    const server = wrapped(designServer, (method, name) => async (...args) => {
      const { session } = this;
      const call = { method: name, designId: args[0]?.design?.id ?? args[0], userId: session?.user.id };
      this.calls.push(call);
      const fate = await this.fateOf(call);
      if (life.over) await NEVER;
      if (fate === 'requestLost') throw new OfflineError();
      // Both devices share the API client, which reads the session as the call is made.
      sessionState.setState({ session });
      const reply = method(...args);
      await (this.onWire = Promise.allSettled([reply]));
      await pause();
      if (fate === 'replyLost') throw new OfflineError();
      return reply;
    });

    const inMemory = (this.inMemory = new Map());
    this.designs = new DesignStore(storage, memoryFiles());
    this.designs.onContent((id, content) => inMemory.set(id, content?.design));
    this.engine = new SyncEngine({ designs: this.designs, storage, server });
    await this.designs.hydrate();
    started = true;
    this.signIn(this.session);
    return this;
  }

  /** Resolves once the app can get no further without the test. */
  async idle() {
    await nextTurn();
    await this.onWire;
    await nextTurn();
  }

  async restart() {
    await this.designs.flush();
    await this.launch();
  }

  signIn(session: Session | null) {
    this.session = session;
    this.designs.setAccount(session?.user.id ?? null);
    this.engine.setOwner(session?.user ?? null);
  }

  get status() {
    return this.engine.status.getState();
  }

  get shown() {
    const { summaries, accountId } = this.designs.state.getState();
    return Object.values(summaries).filter(summary => isVisible(summary, accountId));
  }

  get recentlyDeleted() {
    return recentlyDeletedIn(this.designs.state.getState());
  }

  /** My Designs, as `name: state`. */
  get cards() {
    return this.shown.map(({ name, syncState }) => `${name}: ${syncState}`).sort();
  }

  /** What an editor open on the design would be showing. */
  onScreen(id: string): Design {
    return this.inMemory.get(id) ?? readDesign(JSON.parse(this.rows.get(`designs/${id}/content`) ?? ''));
  }

  edit(id: string, change: Partial<Design>) {
    this.designs.save({ ...this.onScreen(id), ...change }, EMPTY_HISTORY);
  }

  /** One round, in which calls meet the given fates, or have something happen first. */
  async sync(during: Partial<Record<Call['method'], Fate | (() => unknown)>> = {}) {
    this.fateOf = async ({ method }) => {
      const given = during[method];
      if (typeof given === 'string') return given;
      await given?.();
      return 'arrives';
    };
    await this.engine.syncNow();
    this.fateOf = () => 'arrives';
  }
}
