import { AppState, Platform } from 'react-native';
import { DOWNLOAD_STALL_MS, DownloadError } from '../../src/domain/services';
import { keepDownloadsOutOfBackups } from '../../src/infrastructure/adapters/backup';
import { files } from '../../src/infrastructure/adapters/files';
import { blobUtil, disk, serve } from './support/fakeDisk';

const PATTERN = { url: 'https://api.invalid/patterns/1/pdf', name: 'patterns/1.pdf', kind: 'pdf' } as const;
const STORED = '/my documents/patterns/1.pdf';

const contents = () => Object.fromEntries([...disk].map(([path, bytes]) => [path, bytes.toString()]));
const answer = (status: number, body: Buffer | string) =>
  serve.mockImplementation(transfer => {
    transfer.receive(body);
    transfer.finish(status);
  });

afterEach(() => jest.useRealTimers());

describe('a download', () => {
  beforeEach(async () => {
    answer(200, '%PDF first');
    await files.download(PATTERN);
  });

  async function expectFailure(download: Promise<void>, status: number | null) {
    const error = await download.catch(caught => caught);
    expect(error).toBeInstanceOf(DownloadError);
    expect(error.status).toBe(status);
    expect(contents()).toEqual({ [STORED]: '%PDF first' });
  }

  it('sends its headers and replaces the older file', async () => {
    answer(200, '%PDF second');
    await files.download({ ...PATTERN, headers: { Authorization: 'Bearer abc' } });
    expect(serve.mock.lastCall?.[0].headers).toEqual({ Authorization: 'Bearer abc' });
    expect(contents()).toEqual({ [STORED]: '%PDF second' });
  });

  it('can run beside others into a new folder', async () => {
    answer(200, Buffer.from([0xff, 0xd8, 0xff, 0xe0]));
    const names = ['fabrics/dawn.jpg', 'fabrics/dusk.jpg', 'fabrics/dusk.jpg'];
    await Promise.all(names.map(name => files.download({ ...PATTERN, name, kind: 'jpg' })));
    expect(await Promise.all(names.map(files.exists))).toEqual([true, true, true]);
  });

  it.each([
    ['refused', 401, '{"code":"unauthorized"}', 401],
    ["answered by a Wi-Fi's sign-in page", 200, '<html>', null],
    ['empty', 200, '', null],
  ])('keeps the older file when it is %s', async (_case, status, body, reported) => {
    answer(status, body);
    await expectFailure(files.download(PATTERN), reported);
  });

  it('keeps the older file when it is cut off', async () => {
    serve.mockImplementation(transfer => {
      transfer.receive('%PDF sec');
      transfer.fail('Download interrupted.');
    });
    await expectFailure(files.download(PATTERN), null);
  });

  it('is kept only at the size that was expected', async () => {
    answer(200, '%PDF second');
    await expectFailure(files.download({ ...PATTERN, bytes: 12 }), null);
    await files.download({ ...PATTERN, bytes: 11 });
    expect(contents()).toEqual({ [STORED]: '%PDF second' });
  });

  it('is cancelled when it stalls', async () => {
    jest.useFakeTimers();
    serve.mockImplementation(transfer => transfer.receive('%PDF sec'));
    await Promise.all([expectFailure(files.download(PATTERN), null), jest.advanceTimersByTimeAsync(DOWNLOAD_STALL_MS)]);
    expect(blobUtil.cancelRequest).toHaveBeenCalledTimes(1);
  });

  it('may be slow for as long as bytes keep coming', async () => {
    jest.useFakeTimers();
    const pause = DOWNLOAD_STALL_MS - 1;
    serve.mockImplementation(transfer => {
      setTimeout(() => transfer.receive('%PDF '), pause);
      setTimeout(() => transfer.receive('slow'), 2 * pause);
      setTimeout(() => transfer.finish(200), 3 * pause);
    });
    await Promise.all([files.download(PATTERN), jest.advanceTimersByTimeAsync(3 * pause)]);
    expect(contents()).toEqual({ [STORED]: '%PDF slow' });
  });
});

describe('stored files', () => {
  it('are addressed by an encoded file URI', () => {
    expect(files.uri(PATTERN.name)).toBe('file:///my%20documents/patterns/1.pdf');
  });

  it('go with their folder, and a second removal is no error', async () => {
    await files.writeBase64('patterns/1.pdf', btoa('pattern'));
    await files.writeBase64('pictures/1.png', btoa('picture'));
    await files.remove('patterns');
    await files.remove('patterns');
    expect(contents()).toEqual({ '/my documents/pictures/1.png': 'picture' });
  });

  it('report a removal that left the file behind', async () => {
    await files.writeBase64(PATTERN.name, btoa('pattern'));
    jest.spyOn(blobUtil, 'unlink').mockImplementationOnce((_path, reply) => reply('Read-only file system'));
    await expect(files.remove(PATTERN.name)).rejects.toThrow('Read-only');
  });
});

it('iOS is told to leave all but the fabric pictures out of backups', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const listen = jest.spyOn(AppState, 'addEventListener');
  for (const folder of ['accounts', 'fabricPictures', 'thumbnails']) await files.writeBase64(`${folder}/1`, '');
  keepDownloadsOutOfBackups({ report: jest.fn() });
  listen.mock.lastCall[1]('background');
  await new Promise(setImmediate);
  expect(blobUtil.excludeFromBackupKey.mock.calls.flat()).toEqual([
    'file:///my%20documents/accounts',
    'file:///my%20documents/thumbnails',
  ]);
});
