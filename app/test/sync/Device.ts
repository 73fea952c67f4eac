import { setImmediate as nextTurn } from 'node:timers/promises';
import { EMPTY_HISTORY, readDesign, type Design, type ShelfItem } from '@pressleaf/core';
import type { Session } from '@pressleaf/core/api';
import { Mutex } from 'async-mutex';
import { OfflineError } from '../../src/data/api/errors';
import { DesignStore, isVisible } from '../../src/data/designs';
import { recentlyDeletedIn } from '../../src/data/designs/recentlyDeleted';
import { sessionState } from '../../src/data/session/sessionState';
import { FabricPictures } from '../../src/data/shelves/FabricPictures';
import { ShelfStore } from '../../src/data/shelves/ShelfStore';
import { DESIGNS, SHELF_ITEMS, type DocumentKind } from '../../src/data/sync/documentKinds';
import { designServer, shelfServer, type DocumentServer } from '../../src/data/sync/servers';
import { SyncEngine } from '../../src/data/sync/SyncEngine';
import { memoryFiles, memoryStorage } from '../support/services';

export type Fate = 'arrives' | 'requestLost' | 'replyLost';

export interface Call {
  method: keyof DocumentServer<Design>;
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
  engine!: SyncEngine<Design>;
  shelves!: ShelfStore;
  shelfEngine!: SyncEngine<ShelfItem>;
  pictures!: FabricPictures;
  files = memoryFiles();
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
    const overWire =
      (method, name) =>
      async (...args) => {
        const { session } = this;
        const call = { method: name, designId: args[0]?.id ?? args[0], userId: session?.user.id };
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
      };

    const inMemory = (this.inMemory = new Map());
    this.designs = new DesignStore(storage, memoryFiles());
    this.designs.onContent((id, content) => inMemory.set(id, content?.design));
    this.shelves = new ShelfStore(storage);
    this.pictures = new FabricPictures(storage, this.files);
    const shared = { storage, pictures: this.pictures, turn: new Mutex() };
    const engineFor = <Doc extends Design | ShelfItem>(kind: DocumentKind<Doc>, store, server) =>
      new SyncEngine<Doc>({ ...shared, kind, store, server: wrapped(server, overWire) });
    this.engine = engineFor(DESIGNS, this.designs, designServer);
    this.shelfEngine = engineFor(SHELF_ITEMS, this.shelves, shelfServer);
    await Promise.all([this.designs, this.shelves, this.pictures].map(part => part.hydrate()));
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
    for (const store of [this.designs, this.shelves]) store.setAccount(session?.user.id ?? null);
    for (const engine of [this.engine, this.shelfEngine]) engine.setOwner(session?.user ?? null);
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
