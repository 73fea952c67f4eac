// SYNC_RUNS=500 npx jest app/test/sync/simulation plays more seeds.
import fc from 'fast-check';
import { serverForSuite } from './server';
import { ODDS, Simulation, type Move } from './Simulation';

const RUNS = Number(process.env.SYNC_RUNS ?? 18);
const STEPS = 400;
const TIMEOUT_MS = RUNS * 10_000;

const server = serverForSuite();

function stepsOf(seed: number, count: number, odds: Partial<typeof ODDS> = ODDS) {
  const moves = Object.entries(odds).map(([move, weight]) => ({ arbitrary: fc.constant(move as Move), weight }));
  const step = fc.record({ move: fc.oneof(...moves), device: fc.nat(1), pick: fc.nat() });
  return fc.sample(step, { seed, numRuns: count, unbiased: true });
}

/** `events` holds what happens before the step of each number. */
async function play(seed: number, met: Set<string>, events: Record<number, (run: Simulation) => unknown> = {}) {
  const simulation = new Simulation(server, [await server.signIn(), await server.signIn()], what => met.add(what));
  await simulation.start();
  for (const [index, { move, device, pick }] of stepsOf(seed, STEPS).entries()) {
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
        'Date',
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

test(
  'two devices with lost requests and replies, crashes, deletions and changes of account never lose an edit, show a false conflict, or mix accounts',
  async () => {
    const met = new Set<string>();
    for (let seed = 1; seed <= RUNS; seed++) await play(seed, met);
    const hazards = ['save requestLost', 'save replyLost', 'remove replyLost', 'deletion undone', 'generate'];
    expect([...met]).toEqual(expect.arrayContaining([...hazards, 'keep this', 'keep other', 'keep both']));
  },
  TIMEOUT_MS,
);

test(
  'nor is an edit lost when the server’s disk is rolled back, and the other device uses the version numbers again',
  async () => {
    for (let seed = 1; seed <= RUNS / 4; seed++) {
      const changes = stepsOf(seed, 4 + 3 * (seed % 4), { edit: 12, create: 1, remove: 1 });
      let rollBack;
      await play(seed, new Set(), {
        async [STEPS / 4](run) {
          for (const device of [...run.devices, run.devices[0]]) await run.workAlone(device);
          rollBack = await server.snapshot();
        },
        async [STEPS / 2](run) {
          await run.workAlone(run.devices[0], changes.slice(0, 4));
          await run.rollServerBack(rollBack);
          await run.workAlone(run.devices[1], changes.slice(4));
        },
      });
    }
  },
  TIMEOUT_MS,
);
