import { randomUUID } from 'node:crypto';
import type { Session } from '@pressleaf/core/api';
import { emptyDesign } from '@pressleaf/core/test';
import { account } from '../../src/data/account/account';
import { deleteAccount, DeletionCheck } from '../../src/data/account/deletion';
import { rememberOwner } from '../../src/data/account/owner';
import { loadPickerChoices, toggleStar } from '../../src/data/account/pickerChoices';
import { api } from '../../src/data/api/client';
import { OfflineError } from '../../src/data/api/errors';
import { designStore } from '../../src/data/designs';
import { beginSession, currentUser } from '../../src/data/session/sessionState';
import { signOut } from '../../src/data/session/signOut';
import { memoryFiles, memoryStorage } from '../support/services';
import { serverForSuite } from '../sync/server';

const rows = new Map<string, string>();
const fileNames = new Set<string>();
const storage = memoryStorage(rows);
const files = memoryFiles(fileNames);
const server = serverForSuite({ storage, files });

const EVERYTHING = { rows: 8, files: 2 };
const NOTHING = { rows: 0, files: 0 };

/** Signs in, with a design, a star and a downloaded pattern. Gives a count of what the device holds of that account. */
async function use(session: Session) {
  const design = { ...emptyDesign(), id: randomUUID() };
  const pattern = `accounts/${session.user.id}/patterns/heron`;
  await beginSession(session);
  await rememberOwner(storage, session.user);
  await loadPickerChoices(session.user.id);
  toggleStar('fox');
  designStore().setAccount(session.user.id);
  designStore().create(design);
  await designStore().keepThumbnail(design.id, 1, '');
  await Promise.all([
    designStore().flush(),
    storage.set(pattern, '{}'),
    files.writeBase64(`${pattern}/pattern.pdf`, ''),
  ]);
  const count = (names: Iterable<string>) =>
    [...names].filter(name => name.includes(session.user.id) || name.includes(design.id)).length;
  return () => ({ rows: count(rows.keys()), files: count(fileNames) });
}

function loseNextReply() {
  const send = api.delete;
  jest.spyOn(api, 'delete').mockImplementationOnce(async (...call) => {
    await send(...call);
    throw new OfflineError();
  });
}

const eraseDeletedAccounts = () => new DeletionCheck().eraseDeleted();
const expectA401 = () => expect(account.queryFn()).rejects.toMatchObject({ code: 'signed_out' });

let session: Session;
let held: () => object;

beforeEach(async () => {
  session = await server.signIn();
  held = await use(session);
});
afterEach(() => void jest.restoreAllMocks());

describe('a deleted account leaves nothing on the device', () => {
  afterEach(() => expect([held(), currentUser()]).toEqual([NOTHING, null]));

  test('when the reply is lost', async () => {
    loseNextReply();
    await expect(deleteAccount()).rejects.toThrow(OfflineError);
    await expectA401();
    expect(held()).toEqual(EVERYTHING);
    expect(await eraseDeletedAccounts()).toEqual([session.user.id]);
  });

  test('when the reply is lost and the quilter tries again', async () => {
    loseNextReply();
    await expect(deleteAccount()).rejects.toThrow(OfflineError);
    await deleteAccount();
  });

  test('when erasing it is cut off', async () => {
    const { remove } = files;
    jest
      .spyOn(files, 'remove')
      .mockImplementation(name => (name.startsWith('accounts/') ? Promise.reject(new Error('Busy')) : remove(name)));
    await expect(deleteAccount()).rejects.toThrow('Busy');
    jest.restoreAllMocks();
    await eraseDeletedAccounts();
  });

  test('when another device deleted it after this one signed out', async () => {
    await signOut();
    await server
      .as(await server.signIn(session.user.email))
      .delete('/account')
      .expect(204);
    await eraseDeletedAccounts();
  });
});

describe('an account that was not deleted keeps everything', () => {
  afterEach(async () => {
    await eraseDeletedAccounts();
    expect(held()).toEqual(EVERYTHING);
  });

  test('when the request to delete it is lost, and its session then ends', async () => {
    jest.spyOn(api, 'delete').mockRejectedValueOnce(new OfflineError());
    await expect(deleteAccount()).rejects.toThrow(OfflineError);
    await server.as(session).post('/auth/signout').expect(204);
    await expect(deleteAccount()).rejects.toMatchObject({ code: 'signed_out' });
  });

  test('when it has the address of one that was', async () => {
    const heldOfFirst = held;
    await server.as(session).delete('/account').expect(204);
    held = await use(await server.signIn(session.user.email));
    await signOut();
    await eraseDeletedAccounts();
    expect(heldOfFirst()).toEqual(NOTHING);
  });
});

test('an account that a restored server forgot is kept, until the next account of its address is deleted', async () => {
  const rollBack = await server.snapshot();
  const forgotten = await server.signIn();
  held = await use(forgotten);
  await rollBack();
  await expectA401();
  await eraseDeletedAccounts();
  expect(held()).toEqual(EVERYTHING);

  await use(await server.signIn(forgotten.user.email));
  await deleteAccount();
  expect(held()).toEqual(NOTHING);
});

test('repeated checks search storage once, and still notice an account that signed in later', async () => {
  const check = new DeletionCheck();
  await check.eraseDeleted();
  const later = await server.signIn();
  held = await use(later);
  check.watch(later.user.id);
  const listings = jest.spyOn(storage, 'keys');
  await check.eraseDeleted();
  expect(listings).not.toHaveBeenCalled();

  await server.as(later).delete('/account').expect(204);
  await expectA401();
  expect(await Promise.all([check.eraseDeleted(), check.eraseDeleted()])).toEqual([[later.user.id], []]);
  expect(held()).toEqual(NOTHING);
});
