import { startCrashReports } from '../../src/infrastructure/adapters/crashReports';
import { nativeSentry } from './support/nativeModules';

const TOKEN = 'kJ3v_Qm9xTz0-Lw8Rb2nYc5HdFa7Ue1SgPo4Vi6XqAB';

/** What the real SDK hands to its native half for sending. */
const nextEnvelope = () =>
  new Promise<string>(resolve => {
    nativeSentry.captureEnvelope.mockImplementationOnce(async base64 =>
      resolve(Buffer.from(base64, 'base64').toString()),
    );
  });

beforeAll(() => {
  // A release build, which does not ask Metro for symbols.
  Object.assign(globalThis, { __DEV__: false });
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network in tests'));
  jest.useFakeTimers({ advanceTimers: true });
});

describe('without a DSN', () => {
  it('Sentry never starts, and a report does no harm', () => {
    startCrashReports('').report(new Error('Lost'));
    expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
  });
});

describe('with a DSN', () => {
  let report: (error: unknown) => void;
  let nativeOptions: unknown;
  let rejections: { onUnhandled(id: number, error: unknown): void };

  beforeAll(() => {
    ErrorUtils.setGlobalHandler(jest.fn());
    const HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: given => (rejections = given) };
    Object.assign(globalThis, { HermesInternal });
    ({ report } = startCrashReports('https://key@sentry.invalid/1'));
    nativeOptions = nativeSentry.initNativeSdk.mock.lastCall?.[0];
  });

  it('native crashes are caught, with no breadcrumbs and no backlog', () => {
    expect(nativeOptions).toMatchObject({
      enableNativeCrashHandling: true,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      maxCacheItems: 1,
    });
  });

  it('an uncaught error is sent', async () => {
    const envelope = nextEnvelope();
    ErrorUtils.getGlobalHandler()(new TypeError('The canvas broke'), true);
    expect(await envelope).toContain('The canvas broke');
    expect(await envelope).toContain('"handled":false');
  });

  it('so is a rejection that Hermes finds unhandled', async () => {
    const envelope = nextEnvelope();
    rejections.onUnhandled(1, new Error('Nobody waited'));
    expect(await envelope).toContain('Nobody waited');
  });

  const request = { headers: { Authorization: `Bearer ${TOKEN}` }, data: { street: '12 Batik Lane' } };
  it.each([
    ['a message', new Error(`Refused ruth+quilts@example.com, Bearer short-token, ${TOKEN}`), 'Refused [removed]'],
    ['a URL', new Error('GET /inbox/ruth%40example.com and /pdf?signature=signed-link'), '/pdf[removed]'],
    ['a cause', new Error('Sync failed', { cause: new Error('No user ruth@example.com') }), 'No user [removed]'],
    ["an error's request", Object.assign(new Error('Status 500'), { config: request }), 'Status 500'],
    ['a thrown object', request, 'data, headers'],
    ['a thrown string', 'Bad code for ruth@example.com', 'Bad code for [removed]'],
  ])('no token or address leaves in %s', async (_case, error, kept) => {
    const envelope = nextEnvelope();
    report(error);
    expect(await envelope).toContain(kept);
    expect(await envelope).not.toMatch(new RegExp(`${TOKEN}|short-token|signed-link|ruth|Batik Lane|install-id`));
    expect(await envelope).toContain('"infer_ip":"never"');
  });

  it('a report that cannot be sent is dropped, and the next one goes', async () => {
    nativeSentry.captureEnvelope.mockRejectedValueOnce(new Error('Unreachable'));
    const envelope = nextEnvelope();
    report(new Error('First'));
    report(new Error('Second'));
    expect(await envelope).toContain('Second');
  });
});
