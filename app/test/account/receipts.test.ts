import { buyAndClaim, claimKeptReceipts, uncreditedPurchases } from '../../src/data/account/receipts';
import { api } from '../../src/data/api/client';
import { ApiError, OfflineError } from '../../src/data/api/errors';
import { beginSession, currentUser } from '../../src/data/session/sessionState';
import { buy } from '../../src/data/store/offers';
import { provideTestServices } from '../support/services';
import { sessionOf } from './sessions';

const post = jest.spyOn(api, 'post');
const credit = { credited: true, gemBalance: 5, entitlement: { userId: 'buyer' } };

beforeEach(() => {
  post.mockReset();
  provideTestServices();
  return beginSession(sessionOf('buyer'));
});

it.each([
  ['waiting', new OfflineError()],
  ['refused', new ApiError({ code: 'receipt_refused', message: 'No' })],
])('keeps a %s receipt for its buyer alone, until the server credits it', async (result, error) => {
  post.mockRejectedValueOnce(error).mockResolvedValue(credit);
  expect(await buyAndClaim(async () => 'receipt')).toBe(result);
  expect(await uncreditedPurchases.queryFn()).toEqual({ waiting: 0, refused: 0, [result]: 1 });

  await beginSession(sessionOf('other'));
  await claimKeptReceipts();
  expect(post).toHaveBeenCalledTimes(1);

  await beginSession(sessionOf('buyer'));
  await claimKeptReceipts();
  await claimKeptReceipts();
  expect(post.mock.calls.map(([, , body]) => body)).toEqual([{ receipt: 'receipt' }, { receipt: 'receipt' }]);
  expect(currentUser()?.gemBalance).toBe(5);
  expect(await uncreditedPurchases.queryFn()).toEqual({ waiting: 0, refused: 0 });
});

it("does not show one account's new balance to the next", async () => {
  post.mockImplementation(() => beginSession(sessionOf('other')).then(() => credit));
  await buyAndClaim(async () => 'receipt');
  expect(currentUser()).toMatchObject({ id: 'other', gemBalance: 0 });
});

it('credits the other kept receipts when one cannot be verified just now', async () => {
  post.mockRejectedValue(new OfflineError());
  for (const receipt of ['stuck', 'good']) await buyAndClaim(async () => receipt);
  post.mockRejectedValueOnce(new ApiError({ code: 'server_error', message: 'Later' })).mockResolvedValue(credit);
  await claimKeptReceipts();
  expect(currentUser()?.gemBalance).toBe(5);
  expect(await uncreditedPurchases.queryFn()).toEqual({ waiting: 1, refused: 0 });
});

it('pays once for a double tap', async () => {
  post.mockResolvedValue(credit);
  const offer = { kind: 'gems', amount: 5, price: '$1', pay: jest.fn(async () => 'receipt') } as const;
  expect(await Promise.all([buy(offer), buy(offer)])).toEqual(['credited', 'credited']);
  expect(offer.pay).toHaveBeenCalledTimes(1);
});
