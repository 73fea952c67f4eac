// SYNC_RUNS=500 npx jest app/test/sync/simulation plays more seeds.
import fc from 'fast-check';
import { serverForSuite } from './server';
import { ODDS, Simulation, type Move } from './Simulation';

const RUNS = Number(process.env.SYNC_RUNS ?? 18);
const STEPS = 400;
const TIMEOUT_MS = RUNS * 10_000;

const server = serverForSuite();

const moves = Object.entries(ODDS).map(([move, weight]) => ({ arbitrary: fc.constant(move as Move), weight }));
const step = fc.record({ move: fc.oneof(...moves), device: fc.nat(1), pick: fc.nat() });

async function play(seed: number, met: Set<string>, { restored = false } = {}) {
  const simulation = new Simulation(server, [await server.signIn(), await server.signIn()], what => met.add(what));
  await simulation.start();
  let restore;
  for (const [index, { move, device, pick }] of fc.sample(step, { seed, numRuns: STEPS, unbiased: true }).entries()) {
    if (restored && index === STEPS / 4) restore = await server.backUp();
    if (restore && index === STEPS / 2) await simulation.restoreServer(restore);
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
  'nor is an edit lost when the server is restored from an older backup halfway',
  async () => {
    for (let seed = 1; seed <= RUNS / 6; seed++) await play(seed, new Set(), { restored: true });
  },
  TIMEOUT_MS,
);
