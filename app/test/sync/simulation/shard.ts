// Each shard is a test file that plays every fourth seed, so that Jest spreads the simulation over the cores.
// SYNC_RUNS=500 npx jest app/test/sync/simulation plays more seeds.
import fc from 'fast-check';
import { serverForSuite } from '../server';
import { ODDS, Simulation, type Move } from './Simulation';

const RUNS = Number(process.env.SYNC_RUNS ?? 18);
const SHARDS = 4;
const STEPS = 400;
const TIMEOUT_MS = 120_000 + RUNS * 10_000;
const HAZARDS = [
  'save requestLost',
  'save replyLost',
  'remove replyLost',
  'deletion undone',
  'generate',
  'keep this',
  'keep other',
  'keep both',
];

const server = serverForSuite();

function stepsOf(seed: number, count: number, odds: Partial<typeof ODDS> = ODDS) {
  const moves = Object.entries(odds).map(([move, weight]) => ({ arbitrary: fc.constant(move as Move), weight }));
  const step = fc.record({ move: fc.oneof(...moves), device: fc.nat(1), pick: fc.nat() });
  return fc.sample(step, { seed, numRuns: count, unbiased: true });
}

/** `events` holds what happens before the step of each number. */
async function play(
  seed: number,
  met: Set<string>,
  events: Record<number, (run: Simulation) => unknown> = {},
  odds = ODDS,
) {
  const simulation = new Simulation(server, [await server.signIn(), await server.signIn()], what => met.add(what));
  await simulation.start();
  for (const [index, { move, device, pick }] of stepsOf(seed, STEPS, odds).entries()) {
    await events[index]?.(simulation);
    await simulation.step(move, simulation.devices[device], pick);
    // Autosave's timer.
    jest.advanceTimersByTime(100);
  }
  await simulation.finish().catch(error => simulation.faults.push(error.message));
  expect({ seed, faults: simulation.faults }).toEqual({ seed, faults: [] });
}

beforeEach(
  () =>
    void jest.useFakeTimers({
      doNotFake: [
        'hrtime',
        'performance',
        'nextTick',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
        'setInterval',
        'clearInterval',
      ],
    }),
);
afterEach(() => void jest.useRealTimers());

async function syncBoth(run: Simulation) {
  for (const device of [...run.devices, run.devices[0]]) await run.workAlone(device);
}

/** Conflicts are rare unless the devices hold the same designs, which over a bad connection they seldom do. */
const GOOD_SPELLS = Object.fromEntries([20, 100, 180, 260, 340].map(step => [step, syncBoth]));

/** The server's disk goes back once, and the other device then uses the same version numbers again. */
function oneRollback(seed: number) {
  const changes = stepsOf(seed, 4 + 3 * (seed % 4), { edit: 12, create: 1, remove: 1 });
  let rollBack;
  return {
    async [STEPS / 4](run: Simulation) {
      await syncBoth(run);
      rollBack = await server.snapshot();
    },
    async [STEPS / 2](run: Simulation) {
      await run.workAlone(run.devices[0], changes.slice(0, 4));
      await run.restoreServer(rollBack);
      await run.workAlone(run.devices[1], changes.slice(4));
    },
  };
}

/**
 * Six times over, a device syncs some changes, a backup is made, and a little later any backup so far is restored, older
 * or newer. A restore comes in the middle of whatever the devices are doing, and half of them set the clocks back too.
 */
function restoresInAnyOrder(seed: number) {
  const backups: Awaited<ReturnType<typeof server.snapshot>>[] = [];
  const events = { ...GOOD_SPELLS };
  stepsOf(-seed, 6).forEach(({ device, pick }, turn) => {
    events[60 * turn + 30] = async (run: Simulation) => {
      await run.workAlone(run.devices[device], stepsOf(pick, 3, { edit: 12, choose: 4, remove: 1 }));
      backups.push(await server.snapshot());
    };
    events[60 * turn + 55] = (run: Simulation) => {
      const withClock = (seed + turn) % 2 === 0;
      if (withClock) jest.setSystemTime(Date.now() - pick);
      return run.restoreServer(() => backups[pick % backups.length]({ withClock }));
    };
  });
  return events;
}

export function playShard(firstSeed: number) {
  test(
    'two devices with lost requests and replies, crashes, deletions and changes of account never lose an edit, show a false conflict, or mix accounts',
    async () => {
      const met = new Set<string>();
      // A shard plays on past its share until it has met every hazard.
      const lastSeed = () => (HAZARDS.every(hazard => met.has(hazard)) ? RUNS : RUNS + 60);
      for (let seed = firstSeed; seed <= lastSeed(); seed += SHARDS)
        await play(seed, met, seed > RUNS / 2 ? GOOD_SPELLS : {});
      expect([...met]).toEqual(expect.arrayContaining(HAZARDS));
    },
    TIMEOUT_MS,
  );

  test(
    'no edit is lost when the server’s disk is rolled back, and the other device uses the version numbers again',
    async () => {
      for (let seed = firstSeed; seed <= RUNS / 4; seed += SHARDS) await play(seed, new Set(), oneRollback(seed));
    },
    TIMEOUT_MS,
  );

  test(
    'no edit is lost when backups are restored in any order, clocks are set back and deleted designs are restored',
    async () => {
      for (let seed = firstSeed; seed <= RUNS / 2; seed += SHARDS) {
        await play(seed, new Set(), restoresInAnyOrder(seed), { ...ODDS, undelete: 2 });
      }
    },
    TIMEOUT_MS,
  );
}
