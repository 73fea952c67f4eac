import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  loadPickerChoices,
  noteRecentFabric,
  noteRecentMotif,
  toggleStar,
  pickerChoices,
} from '../../src/data/account/pickerChoices';
import { provideTestServices } from '../support/services';

function choose(id: string) {
  toggleStar(id);
  noteRecentMotif(id);
  noteRecentFabric(id, []);
}

async function expectChoicesOf(userId: string | null, ids: string[]) {
  await loadPickerChoices(userId);
  expect(pickerChoices.getState()).toEqual({ starredMotifIds: ids, recentMotifIds: ids, recentFabricIds: ids });
}

beforeEach(() => void provideTestServices());

test('stars and recent picks belong to one account, and a guest’s join the account that signs in', async () => {
  await expectChoicesOf('ada', []);
  choose('fox');
  await expectChoicesOf('bea', []);
  await expectChoicesOf(null, []);
  choose('owl');
  await expectChoicesOf('ada', ['owl', 'fox']);
  await expectChoicesOf(null, []);
  await expectChoicesOf('bea', []);
});

test('a star given while an account’s choices are loading is added to them', async () => {
  await loadPickerChoices('ada');
  toggleStar('fox');
  await loadPickerChoices(null);
  void loadPickerChoices('ada');
  toggleStar('owl');
  await nextTurn();
  expect(pickerChoices.getState().starredMotifIds).toEqual(['owl', 'fox']);
});
