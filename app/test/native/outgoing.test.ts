import { emptyDesign } from '@pressleaf/core/test';
import { Platform } from 'react-native';
import { DesignStore } from '../../src/data/designs';
import { sharePicture } from '../../src/data/designs/sharePicture';
import { outgoingFile } from '../../src/domain/services';
import { files } from '../../src/infrastructure/adapters/files';
import { mail } from '../../src/infrastructure/adapters/mail';
import { share } from '../../src/infrastructure/adapters/share';
import { provideTestServices } from '../support/services';
import { disk } from './support/fakeDisk';
import { nativeMail, nativePicker, nativeShare } from './support/nativeModules';

const pattern = outgoingFile('patterns/1.pdf', 'pdf', 'Appliqué Heron');
const draft = { subject: 'Heron', body: 'Here it is.', attachment: pattern };
const COPY_PATH = '/cache/outgoing/patterns/1.pdf/Appliqué Heron.pdf';
const COPY_URI = 'file:///cache/outgoing/patterns/1.pdf/Appliqu%C3%A9%20Heron.pdf';

const nativeError = (code: string, message = code) => Object.assign(new Error(message), { code });
const runOn = (os: 'android' | 'ios') => beforeEach(() => void jest.replaceProperty(Platform, 'OS', os));

beforeEach(() => files.writeBase64(pattern.name, btoa('%PDF')));

describe.each(['android', 'ios'] as const)('on %s', os => {
  runOn(os);

  describe('the share sheet', () => {
    it('gets a copy in the cache under the shown name, as often as asked', async () => {
      nativeShare.open.mockResolvedValue({ success: true });
      expect([await share.shareFile(pattern), await share.shareFile(pattern)]).toEqual(['done', 'done']);
      const { url, urls } = nativeShare.open.mock.lastCall[0];
      expect(urls ?? [url]).toEqual([COPY_URI]);
      expect(disk.get(COPY_PATH)?.toString()).toBe('%PDF');
    });

    it('leaves no copy once the file is removed', async () => {
      nativeShare.open.mockResolvedValue({ success: true });
      await share.shareFile(pattern);
      await files.remove('patterns');
      expect(disk.size).toBe(0);
    });

    it('leaves a quilt’s picture for the chosen app to read, until the design goes', async () => {
      const { storage } = provideTestServices({ files, share });
      const design = { ...emptyDesign(), name: 'Heron' };
      const pictures = () => [...disk.keys()].filter(path => path.endsWith('.png'));
      nativeShare.open.mockResolvedValue({ success: true });
      await sharePicture(design, btoa('picture'));
      const { url, urls = [url] } = nativeShare.open.mock.lastCall[0];
      expect(pictures().map(path => `file://${path}`)).toContain(urls[0]);
      new DesignStore(storage, files).purge(design.id);
      await new Promise(resolve => setImmediate(resolve));
      expect(pictures()).toEqual([]);
    });

    it('can be dismissed', async () => {
      nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
      expect(await share.shareLink({ title: 'Heron', url: 'https://api.invalid/q/1' })).toBe('cancelled');
    });

    it('passes a failure on', async () => {
      nativeShare.open.mockRejectedValue(nativeError('EUNSPECIFIED', 'Something went wrong'));
      await expect(share.shareFile(pattern)).rejects.toThrow('Something went wrong');
    });

    it('does not open for a file that is gone', async () => {
      await files.remove(pattern.name);
      await expect(share.shareFile(pattern)).rejects.toThrow('No such file');
      expect(nativeShare.open).not.toHaveBeenCalled();
    });
  });

  describe('an SVG from Files', () => {
    function choose(size: number | null) {
      const [uri, copy] = ['content://drawings/1', '/cache/1 2/picked.svg'];
      nativePicker.pick.mockResolvedValueOnce([{ uri, name: 'Moon.svg', type: 'image/svg+xml', size }]);
      nativePicker.keepLocalCopy.mockImplementation(async () => {
        disk.set(copy, Buffer.from('<svg/>'));
        return [{ status: 'success', sourceUri: uri, localUri: `file://${encodeURI(copy)}` }];
      });
    }
    const copies = () => [...disk.keys()].filter(path => path.endsWith('.svg'));

    it('is asked for by the type that this phone knows, and is read from a copy that is then removed', async () => {
      choose(6);
      expect(await files.pickSvg(6)).toEqual({ name: 'Moon.svg', base64: btoa('<svg/>') });
      expect(nativePicker.pick.mock.lastCall[0].type).toEqual([os === 'ios' ? 'public.svg-image' : 'image/svg+xml']);
      expect(copies()).toEqual([]);
    });

    it.each([6, null])('is refused if it is too large, when its size is given as %s', async size => {
      choose(size);
      expect(await files.pickSvg(5)).toBe('tooLarge');
      expect(copies()).toEqual([]);
    });

    it('can be backed out of', async () => {
      nativePicker.pick.mockRejectedValueOnce(nativeError('OPERATION_CANCELED'));
      expect(await files.pickSvg(6)).toBeNull();
    });

    it('fails when it cannot be copied', async () => {
      choose(6);
      nativePicker.keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No data was copied' }]);
      await expect(files.pickSvg(6)).rejects.toThrow('No data was copied');
    });
  });

  describe('Save to Files', () => {
    const dialog = os === 'android' ? nativePicker.saveDocument : nativePicker.writeDocuments;

    it('saves a copy under the shown name', async () => {
      nativePicker.writeDocuments.mockResolvedValueOnce([{ error: null }]);
      expect(await files.saveToFiles(pattern)).toBe('done');
      const options = { sourceUris: [COPY_URI], fileName: pattern.shownName, mimeType: 'application/pdf', copy: true };
      expect(dialog).toHaveBeenCalledWith(options);
    });

    it('can be cancelled', async () => {
      dialog.mockRejectedValueOnce(nativeError('OPERATION_CANCELED'));
      expect(await files.saveToFiles(pattern)).toBe('cancelled');
    });

    it('fails when the dialog does, or when the result carries an error', async () => {
      dialog.mockRejectedValueOnce(nativeError('NULL_PRESENTER'));
      await expect(files.saveToFiles(pattern)).rejects.toThrow('NULL_PRESENTER');
      nativePicker.writeDocuments.mockResolvedValueOnce([{ error: 'No space left' }]);
      await expect(files.saveToFiles(pattern)).rejects.toThrow('No space left');
    });
  });
});

describe('mail on ios', () => {
  runOn('ios');
  const replyWith = (...reply: unknown[]) => nativeMail.mail.mockImplementation((_draft, done) => done(...reply));

  it.each([
    [[null, 'sent'], 'done'],
    [[null, 'saved'], 'done'],
    [[null, 'cancelled'], 'cancelled'],
    [['not_available'], 'unavailable'],
  ])('reads %j as %s', async (reply, outcome) => {
    replyWith(...reply);
    expect(await mail.compose(draft)).toBe(outcome);
    const attachments = [{ path: COPY_PATH, name: pattern.shownName, mimeType: 'application/pdf' }];
    expect(nativeMail.mail.mock.lastCall[0]).toEqual({ subject: 'Heron', body: 'Here it is.', attachments });
  });

  it('passes a failure on', async () => {
    replyWith('failed');
    await expect(mail.compose(draft)).rejects.toThrow('The mail was not sent');
  });
});

describe('mail on android', () => {
  runOn('android');
  beforeEach(() => void nativeShare.isPackageInstalled.mockResolvedValue(true));

  it('opens Gmail with the file attached', async () => {
    nativeShare.shareSingle.mockResolvedValue({ success: true });
    expect(await mail.compose(draft)).toBe('done');
    expect(nativeShare.shareSingle.mock.lastCall[0]).toMatchObject({
      social: 'email',
      subject: 'Heron',
      urls: [COPY_URI],
    });
  });

  it('is unavailable when Gmail is missing or turned off', async () => {
    nativeShare.isPackageInstalled.mockResolvedValueOnce(false);
    expect(await mail.compose(draft)).toBe('unavailable');
    expect(nativeShare.shareSingle).not.toHaveBeenCalled();
    nativeShare.shareSingle.mockRejectedValue(nativeError('EUNSPECIFIED', 'not_available'));
    expect(await mail.compose(draft)).toBe('unavailable');
  });

  it('passes another failure on', async () => {
    nativeShare.shareSingle.mockRejectedValue(nativeError('EUNSPECIFIED', 'Permission Denial'));
    await expect(mail.compose(draft)).rejects.toThrow('Permission Denial');
  });
});
