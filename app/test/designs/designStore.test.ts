import { deletePlacements, EMPTY_HISTORY, NO_SELECTION, recordStep, travelTo, type Timeline } from '@pressleaf/core';
import { designWith, emptyDesign, nextId } from '@pressleaf/core/test';
import { DesignStore, UnreadableDesignError } from '../../src/data/designs';
import { splitRows } from '../../src/data/splitRows';
import { newTracePhoto } from '../../src/domain/editor/tracePhoto';
import { memoryFiles, memoryStorage, provideTestServices } from '../support/services';

function device() {
  const rows = new Map<string, string>();
  const storage = memoryStorage(rows);
  const disk = { full: false };
  const setMany = (entries: Record<string, string>) =>
    disk.full ? Promise.reject(new Error('disk full')) : storage.setMany(entries);
  const getMany = (keys: string[]) =>
    keys.some(key => (rows.get(key)?.length ?? 0) > 2e6)
      ? Promise.reject(new Error('Row too big'))
      : storage.getMany(keys);
  const launch = async () => {
    const store = new DesignStore(splitRows({ ...storage, setMany, getMany }), memoryFiles());
    await store.hydrate();
    return store;
  };
  return { rows, disk, launch };
}

const widen = (from: Timeline) =>
  recordStep(
    from,
    { ...from, design: { ...from.design, blockWidthIn: from.design.blockWidthIn + 1 } },
    { id: nextId(), label: 'Widen' },
  );

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('steady editing is stored within a second all the same', async () => {
  const { launch } = device();
  const store = await launch();
  const design = emptyDesign();
  for (let tenth = 0; tenth < 10; tenth++) {
    store.save({ ...design, blockWidthIn: 30 + tenth }, EMPTY_HISTORY);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect((await (await launch()).read(design.id)).blockWidthIn).toBeGreaterThan(30);
});

test('history survives a restart, and steps that fall off it leave nothing behind', async () => {
  const { launch, rows } = device();
  const store = await launch();
  let timeline: Timeline = {
    design: designWith(['flag', 5, 5]).design,
    selection: NO_SELECTION,
    history: EMPTY_HISTORY,
  };
  for (let edit = 0; edit < 60; edit++) {
    timeline = widen(timeline);
    store.save(timeline.design, timeline.history);
    await store.flush();
  }
  const reopened = await (await launch()).open(timeline.design.id);
  expect(reopened).toEqual({ design: timeline.design, history: timeline.history, recovered: false });
  expect(travelTo({ ...reopened, selection: NO_SELECTION }, 0).design.blockWidthIn).toBe(30);
  expect([...rows.keys()].filter(key => key.includes('/history/'))).toHaveLength(50);
});

test('deleting 4,000 pieces writes no row over 1 MB, and is undone after a restart', async () => {
  const { launch, rows } = device();
  const store = await launch();
  const { design: one } = designWith(['square', 5, 5]);
  const placements = Array.from({ length: 4000 }, (_, z) => ({ ...one.placements[0], id: nextId(), z }));
  const design = { ...one, placements };
  store.create(design);
  await store.flush();
  const start = { design, selection: NO_SELECTION, history: EMPTY_HISTORY };
  const emptied = recordStep(start, deletePlacements(design, placements), { id: nextId(), label: 'Delete' });
  store.save(emptied.design, emptied.history);
  await store.flush();
  expect(Math.max(...[...rows.values()].map(row => Buffer.byteLength(row)))).toBeLessThanOrEqual(1e6);
  const reopened = await (await launch()).open(design.id);
  expect(travelTo({ ...reopened, selection: NO_SELECTION }, 0).design).toEqual(design);
});

test('undo and redo reach as far as the steps that can be read, and the design opens', async () => {
  const { launch, rows } = device();
  const store = await launch();
  let timeline: Timeline = { design: emptyDesign(), selection: NO_SELECTION, history: EMPTY_HISTORY };
  for (let edit = 0; edit < 8; edit++) timeline = widen(timeline);
  const { design, history } = travelTo(timeline, 4);
  store.save(design, history);
  await store.flush();
  rows.set(`designs/${design.id}/history/${history.steps[1].id}`, 'x'.repeat(2.1e6));
  rows.set(`designs/${design.id}/history/${history.steps[5].id}`, '{"id":');

  const restarted = await launch();
  const reopened = { ...(await restarted.open(design.id)), selection: NO_SELECTION };
  expect(reopened.design).toEqual(design);
  expect([0, 50].map(position => travelTo(reopened, position).design.blockWidthIn)).toEqual([22, 25]);
  const edited = widen(reopened);
  restarted.save(edited.design, edited.history);
  await restarted.flush();
  expect([...rows.keys()].filter(key => key.includes('/history/'))).toHaveLength(3);
});

test('a failed write shows, is reported once, loses nothing stored, and is retried', async () => {
  const { crashReports } = provideTestServices();
  const { launch, disk } = device();
  const store = await launch();
  const design = emptyDesign();
  store.create(design);
  await store.flush();

  disk.full = true;
  await store.rename(design.id, 'Renamed');
  expect(await store.flush()).toBe(false);
  expect(store.state.getState().saveState).toBe('failed');
  expect((await store.read(design.id)).name).toBe('Renamed');
  expect(await (await launch()).read(design.id)).toEqual(design);
  await jest.advanceTimersByTimeAsync(5000);
  expect(jest.mocked(crashReports.report).mock.calls).toEqual([[new Error('disk full')]]);

  disk.full = false;
  await jest.advanceTimersByTimeAsync(5000);
  expect(store.state.getState().saveState).toBe('saved');
  expect((await launch()).summary(design.id)?.name).toBe('Renamed');
});

describe('a damaged record', () => {
  async function twoDesigns() {
    const phone = device();
    const store = await phone.launch();
    const [design, other] = [emptyDesign(), emptyDesign()];
    store.create(design);
    store.create(other);
    await store.flush();
    await store.rename(design.id, 'Later');
    store.amend(design.id, { syncState: 'synced', version: 4 });
    await store.flush();
    return { ...phone, design, other };
  }

  test('falls back to the last good copy, which no longer passes for the server’s version', async () => {
    const { rows, launch, design, other } = await twoDesigns();
    rows.set(`designs/${design.id}/content`, '{"format":1,"id');
    rows.set(`designs/${design.id}/summary`, '');
    const store = await launch();
    expect(await store.open(design.id)).toEqual({ design, history: EMPTY_HISTORY, recovered: true });
    expect(store.summary(design.id)).toMatchObject({ version: 0, name: design.name });
    expect(await store.read(other.id)).toEqual(other);
    await store.flush();
    expect((await (await launch()).open(design.id)).recovered).toBe(false);
  });

  test('leaves none of its undo steps behind once the good copy has replaced it', async () => {
    const { rows, launch, design } = await twoDesigns();
    const store = await launch();
    const widened = widen({ ...(await store.open(design.id)), selection: NO_SELECTION });
    store.save(widened.design, widened.history);
    await store.flush();
    rows.set(`designs/${design.id}/content`, '{');
    const restarted = await launch();
    await restarted.open(design.id);
    await restarted.flush();
    expect([...rows.keys()].filter(key => key.includes('/history/'))).toEqual([]);
  });

  test('of where a tracing photo lies does not hide the design', async () => {
    const { launch, design } = await twoDesigns();
    const store = await launch();
    store.amend(design.id, { tracePhoto: newTracePhoto('photo', { width: 0, height: 0 }, design) });
    await store.flush();
    expect((await launch()).summary(design.id)).toMatchObject({ name: 'Later', tracePhoto: undefined });
  });

  test('with no good copy is reported, and harms no other design', async () => {
    const { rows, launch, design, other } = await twoDesigns();
    for (const key of rows.keys()) if (key.startsWith(`designs/${design.id}/content`)) rows.set(key, 'null');
    const store = await launch();
    await expect(store.open(design.id)).rejects.toThrow(UnreadableDesignError);
    expect(await store.read(other.id)).toEqual(other);
  });
});

test('a guest’s designs join the first account only, and go with it when it is deleted', async () => {
  const { launch, rows } = device();
  const store = await launch();
  store.create(emptyDesign());
  store.setAccount('first');
  store.setAccount('second');
  expect(store.ownedBy('first')).toMatchObject([{ syncState: 'pending' }]);
  expect(store.ownedBy('second')).toEqual([]);
  await store.forgetAccount('first');
  expect([...rows.keys()]).toEqual([]);
});
