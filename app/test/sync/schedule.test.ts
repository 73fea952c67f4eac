import { emptyDesign } from '@pressleaf/core/test';
import { scheduleSync } from '../../src/data/sync/schedule';
import { sessionOf } from '../account/sessions';
import { Device } from './Device';

const design = emptyDesign();
let phone: Device;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await new Device().launch();
  phone.fateOf = () => 'requestLost';
  phone.signIn(sessionOf('ada'));
  phone.designs.create(design);
  scheduleSync(phone.designs, phone.engine);
});
afterEach(() => void jest.useRealTimers());

async function editEachSecond(seconds: number) {
  for (let second = 0; second < seconds; second++) {
    phone.edit(design.id, { name: `Edit ${second}` });
    await jest.advanceTimersByTimeAsync(1000);
  }
}

test('a run of edits starts one round, after a pause', async () => {
  await editEachSecond(10);
  expect(phone.calls).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(2000);
  expect(phone.calls).toHaveLength(1);
});

test('steady editing cannot hold off a round', async () => {
  await editEachSecond(65);
  expect(phone.calls).toHaveLength(2);
});

test('an unreachable server is tried less and less often, down to once a minute', async () => {
  await editEachSecond(1);
  await jest.advanceTimersByTimeAsync(75_000);
  expect(phone.calls.splice(0)).toHaveLength(4);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(phone.calls).toHaveLength(10);
});
