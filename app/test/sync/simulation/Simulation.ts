import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Design } from '@pressleaf/core';
import type { Session } from '@pressleaf/core/api';
import { emptyDesign } from '@pressleaf/core/test';
import { ApiError, OfflineError } from '../../../src/data/api/errors';
import type { ConflictChoice } from '../../../src/data/sync';
import { Device, type Fate } from '../Device';
import type { SyncServer } from '../server';

/** How often each thing happens. `advance` lets a device's disk and connection get a little further. */
export const ODDS = {
  advance: 50,
  sync: 12,
  edit: 14,
  create: 3,
  remove: 2,
  undelete: 0,
  choose: 6,
  generate: 2,
  account: 2,
  crash: 2,
};
export type Move = keyof typeof ODDS;

const FATES: Fate[] = [...Array(6).fill('arrives'), 'requestLost', 'replyLost'];
const CHOICES: ConflictChoice[] = ['this', 'other', 'both'];

const pickFrom = <Item>(items: readonly Item[], pick: number) => items[pick % items.length];

/** Each edit adds one piece with a number of its own, so a design shows which edits it holds. */
const editsIn = (design: Design) => design.placements.map(({ z }) => z);
const onlyIn = (design: Design, other: Design) => editsIn(design).filter(edit => !editsIn(other).includes(edit));

const PIECE = { motifId: 'leaf', pieceId: 'leaf', fabricId: 'moss', x: 1, y: 1, scale: 1, rotationDeg: 0 };
const PLAIN = { flipH: false, flipV: false, groupId: null, underBorders: false, locked: false, stretch: 1 };

/** Two devices and two accounts. Nothing moves until a step lets it, so a seed always plays out the same way. */
export class Simulation {
  readonly devices = [new Device(), new Device()];
  readonly faults: string[] = [];
  private readonly held = new Map(this.devices.map(device => [device, [] as ((pick: number) => unknown)[]]));
  private readonly owners = new Map<string, string>();
  /** The device that made each edit, by the edit's number. */
  private readonly madeOn: Device[] = [];
  /** Edits that a quilter deleted or chose against with them in view. They must be in Recently deleted. */
  private readonly givenUp = new Set<number>();
  /** Edits that a crash caught before autosave. */
  private readonly neverStored = new Set<number>();
  /** Once older content has been put back, a conflict may be between a copy and one that grew from it. */
  private wasRolledBack = false;

  constructor(
    private readonly server: SyncServer,
    private readonly accounts: Session[],
    /** Counts what was met, to show that the runs are not idle. */
    private readonly met: (what: string) => void,
  ) {}

  async start() {
    for (const [device, held] of this.held) {
      device.session = this.accounts[0];
      device.pause = () => new Promise(resolve => held.push(resolve));
      device.fateOf = ({ method, designId = '', userId }) => {
        if ((this.owners.get(designId) ?? userId) !== userId) this.faults.push(`${method} as another account`);
        return new Promise(resolve =>
          held.push(pick => {
            this.met(`${method} ${pickFrom(FATES, pick)}`);
            resolve(pickFrom(FATES, pick));
          }),
        );
      };
      await this.launch(device);
    }
  }

  async step(move: Move, device: Device, pick: number) {
    const { id } = pickFrom(device.shown, pick) ?? {};
    if (move === 'advance') await this.advance(device, pick);
    if (move === 'sync') void device.engine.syncNow();
    if (move === 'create' && device.shown.length < 3) this.edit(device, { ...emptyDesign(), id: randomUUID() });
    if (move === 'edit' && id) this.edit(device, device.onScreen(id));
    if (move === 'remove' && id) this.remove(device, id);
    if (move === 'undelete') this.undelete(device, pick);
    if (move === 'choose') void this.choose(device, pickFrom(CHOICES, pick));
    if (move === 'generate' && id) this.generate(device, id);
    if (move === 'account') device.signIn(pickFrom([this.accounts[0], ...this.accounts, null], pick));
    if (move === 'crash') await this.crash(device);
    await device.idle();
  }

  /** One device syncs each of these steps over a good connection, while the other is offline. */
  async workAlone(device: Device, steps: { move: Move; pick: number }[] = []) {
    await this.runFreely('requestLost');
    device.signIn(this.accounts[0]);
    await device.sync();
    for (const { move, pick } of steps) {
      await this.step(move, device, pick);
      await device.sync();
    }
    await this.runFreely('requestLost');
    await this.start();
  }

  /** The devices are not told, and carry on from wherever they are in a round. */
  async restoreServer(restore: () => Promise<void>) {
    await restore();
    this.wasRolledBack = true;
  }

  /** With the connection mended and both copies kept in every conflict, everyone must come to hold the same. */
  async finish() {
    await this.runFreely('arrives');
    const [kept, restorable] = [new Set<number>(), new Set<number>()];
    for (const account of this.accounts) {
      for (const device of this.devices) device.signIn(account);
      for (const device of [...this.devices, ...this.devices, ...this.devices]) {
        await device.sync();
        while (device.status.askingId) await this.choose(device, 'both').then(() => device.sync());
      }
      const stored = await this.server.designsOf(account);
      for (const design of stored) {
        expect(this.owners.get(design.id)).toBe(account.user.id);
        editsIn(design).forEach(edit => kept.add(edit));
      }
      for (const device of this.devices) {
        expect(device.shown.filter(({ syncState }) => syncState !== 'synced')).toEqual([]);
        expect(new Set(device.shown.map(({ id }) => device.onScreen(id)))).toEqual(new Set(stored));
        for (const { id } of device.recentlyDeleted) editsIn(device.onScreen(id)).forEach(edit => restorable.add(edit));
      }
    }
    for (const edit of this.madeOn.keys()) {
      if (kept.has(edit) || this.neverStored.has(edit)) continue;
      if (!this.givenUp.has(edit)) this.faults.push(`edit ${edit} is lost`);
      else if (!restorable.has(edit)) this.faults.push(`edit ${edit} is not in Recently deleted`);
    }
  }

  private async launch(device: Device) {
    await device.launch();
    this.noteOwners(device);
    device.designs.state.subscribe(() => this.noteOwners(device));
    device.engine.status.subscribe(({ otherCopies, problems, broughtBack }, before) => {
      if (broughtBack && broughtBack !== before.broughtBack) this.met('deletion undone');
      this.faults.push(...Object.values(problems).map(String));
      for (const { id, document: other } of Object.values(otherCopies)) {
        if (otherCopies[id] === before.otherCopies[id] || this.wasRolledBack) continue;
        const mine = device.onScreen(id);
        if (onlyIn(mine, other).length === 0 || onlyIn(other, mine).length === 0) {
          this.faults.push(`false conflict between [${editsIn(mine)}] and [${editsIn(other)}]`);
        }
      }
    });
  }

  private noteOwners(device: Device) {
    for (const { id, ownerId } of device.shown) {
      if (ownerId && !this.owners.has(id)) this.owners.set(id, ownerId);
      if ((this.owners.get(id) ?? null) !== ownerId) this.faults.push('a design is shown to another account');
    }
  }

  private async advance(device: Device, pick: number) {
    for (let count = 0; count <= pick % 7; count++) {
      this.held.get(device)?.shift()?.(pick >> (3 * count + 3));
      await device.idle();
    }
  }

  private async runFreely(fate: Fate) {
    for (const [device, held] of this.held) {
      device.pause = () => undefined;
      device.fateOf = () => fate;
      for (const release of held.splice(0)) release(FATES.indexOf(fate));
      await device.engine.syncNow();
      await device.designs.flush();
      await nextTurn();
    }
  }

  private edit(device: Device, design: Design) {
    const piece = { ...PIECE, ...PLAIN, id: randomUUID(), objectId: randomUUID(), z: this.madeOn.push(device) - 1 };
    const edited = { ...design, placements: [...design.placements, piece] };
    if (design.placements.length === 0) device.designs.create(edited);
    else device.edit(design.id, edited);
  }

  private remove(device: Device, id: string) {
    editsIn(device.onScreen(id)).forEach(edit => this.givenUp.add(edit));
    device.designs.remove(id);
  }

  private undelete(device: Device, pick: number) {
    const { id } = pickFrom(device.recentlyDeleted, pick) ?? {};
    if (!id) return;
    this.wasRolledBack = true;
    device.designs.restore(id);
  }

  private async choose(device: Device, choice: ConflictChoice) {
    const other = device.status.otherCopies[device.status.askingId ?? ''];
    if (device.designs.summary(other?.id)?.syncState !== 'conflict') return device.engine.askAbout(null);
    this.met(`keep ${choice}`);
    const mine = device.onScreen(other.id);
    const dropped = { this: onlyIn(other.document, mine), other: onlyIn(mine, other.document), both: [] };
    dropped[choice].forEach(edit => this.givenUp.add(edit));
    return device.engine.resolve(other, choice);
  }

  private generate(device: Device, id: string) {
    const shown = device.onScreen(id);
    const check = (version: number) => {
      this.met('generate');
      if (device.designs.summary(id)?.version !== version || onlyIn(device.onScreen(id), shown).length > 0) {
        this.faults.push('uploadNow gave the version of something else');
      }
    };
    device.engine.uploadNow(id).then(check, error => {
      if (!(error instanceof OfflineError || error instanceof ApiError)) this.faults.push(String(error));
    });
  }

  private async crash(device: Device) {
    for (const id of Object.keys(device.designs.state.getState().summaries)) {
      const stored = JSON.parse(device.rows.get(`designs/${id}/content`) ?? '{"placements":[]}');
      onlyIn(device.onScreen(id), stored)
        .filter(edit => this.madeOn[edit] === device)
        .forEach(edit => this.neverStored.add(edit));
      // A guest's design that had not been stored as the account's is a guest's still.
      if (JSON.parse(device.rows.get(`designs/${id}/summary`) ?? '{}').ownerId === null) this.owners.delete(id);
    }
    this.held.get(device)?.splice(0);
    await this.launch(device);
  }
}
