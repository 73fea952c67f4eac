import { Platform } from 'react-native';
import sharp from 'sharp';
import type { Picture } from '../../src/domain/services';
import { withoutMetadata } from '../../src/infrastructure/adapters/jpegEncoding';
import { pictures, removeTemporaryPictures } from '../../src/infrastructure/adapters/pictures';
import { blobUtil, disk } from './support/fakeDisk';
import { heldBitmaps } from './support/fakeManipulator';
import { nativeImagePicker, nativePermissions } from './support/nativeModules';

const PICKED = '/cache/rn_image_picker_lib_temp_1';

/** 400×200, with its left half red. */
const halves = (right = 'blue') =>
  sharp(
    Buffer.from(
      `<svg width="400" height="200"><path d="M0 0H200V200H0Z" fill="red"/><path d="M200 0H400V200H200Z" fill="${right}"/></svg>`,
    ),
  );

function pickerReplies(reply: object) {
  Object.values(nativeImagePicker).forEach(launch => launch.mockImplementation((_options, done) => done(reply)));
}

function pickerGives(bytes: Buffer | undefined, type: string | null) {
  if (bytes) disk.set(PICKED, bytes).set('/cache/rn_image_picker_lib_temp_original', bytes);
  pickerReplies({ assets: [{ uri: `file://${PICKED}`, type }] });
}

async function firstAndLastPixels() {
  const picture = (await pictures.pick('library')) as Picture;
  const whole = { left: 0, top: 0, right: picture.width, bottom: picture.height };
  const { data } = await pictures.readPixels(picture, whole, { width: 150, height: 300 });
  return { picture, first: [...data.subarray(0, 4)], last: [...data.subarray(-4)] };
}

const near = (...channels: number[]) => channels.map(value => expect.closeTo(value, -1));

afterEach(() => jest.restoreAllMocks());

it.each(['android', 'ios'] as const)(
  'on %s turns a photo upright, drops its location, and leaves no other copy',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    const sideways = halves()
      .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 8 });
    pickerGives(await sideways.jpeg().toBuffer(), 'image/jpeg');

    const { picture, first, last } = await firstAndLastPixels();

    expect(picture).toMatchObject({ width: 200, height: 400 });
    expect([first, last]).toEqual([near(0, 0, 255, 255), near(255, 0, 0, 255)]);
    expect([...disk.keys()].map(path => `file://${path}`)).toEqual([picture.uri]);
    expect((await sharp([...disk.values()][0]).metadata()).exif).toBeUndefined();
    expect(heldBitmaps.size).toBe(0);
  },
);

it('has the phone shrink a huge photo, and asks for no permission to choose one', async () => {
  pickerReplies({ didCancel: true });
  expect(await pictures.pick('library')).toBeNull();
  expect(nativeImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 2048,
    maxHeight: 2048,
    includeExtra: false,
    includeBase64: false,
  });
  expect(nativePermissions.request).not.toHaveBeenCalled();
});

it.each([
  ['library', nativeImagePicker.launchImageLibrary],
  ['camera', nativeImagePicker.launchCamera],
] as const)(
  'shows the %s on the whole screen, since a sheet that is swiped away can crash iOS',
  async (source, launch) => {
    pickerReplies({ didCancel: true });
    expect(await pictures.pick(source)).toBeNull();
    expect(launch.mock.lastCall[0].presentationStyle).toBe('fullScreen');
  },
);

it.each([
  ['android', []],
  ['ios', [['ios.permission.CAMERA']]],
] as const)('asks for the camera as %s needs', async (os, requests) => {
  jest.replaceProperty(Platform, 'OS', os);
  pickerReplies({ didCancel: true });
  await pictures.pick('camera');
  expect(nativePermissions.request.mock.calls).toEqual(requests);
});

it.each(['image/heic', null])('makes a small JPEG of a photo of type %s that the picker did not shrink', async type => {
  pickerGives(await halves().resize(4200, 21, { fit: 'fill' }).jpeg().toBuffer(), type);
  expect(await pictures.pick('library')).toMatchObject({ width: 2048, height: 10 });
  expect(await sharp([...disk.values()][0]).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 10 });
});

it("clears the last run's pictures, and a photo taken after Android ended the app, but nothing else", async () => {
  pickerGives(await halves().jpeg().toBuffer(), 'image/jpeg');
  await pictures.pick('library');
  disk.set(PICKED, Buffer.from('photo')).set('/cache/outgoing/Heron.pdf', Buffer.from('%PDF'));
  await removeTemporaryPictures();
  expect([...disk.keys()]).toEqual(['/cache/outgoing/Heron.pdf']);
});

it('keeps transparency', async () => {
  pickerGives(await halves('none').png().toBuffer(), 'image/png');
  const { first, last } = await firstAndLastPixels();
  expect([first, last[3]]).toEqual([[255, 0, 0, 255], 0]);
});

it('reads a grayscale picture as four channels', async () => {
  pickerGives(await halves('white').toColourspace('b-w').jpeg().toBuffer(), 'image/jpg');
  expect((await firstAndLastPixels()).last).toEqual(near(255, 255, 255, 255));
});

it('reads only the part that is asked for', async () => {
  pickerGives(await halves().png().toBuffer(), 'image/png');
  const picture = (await pictures.pick('camera')) as Picture;
  const part = { left: 220, top: 50, right: 320, bottom: 100 };
  const { data } = await pictures.readPixels(picture, part, { width: 2, height: 1 });
  expect([...data]).toEqual([0, 0, 255, 255, 0, 0, 255, 255]);
});

it('keeps one copy of a picture, out of the phone’s backup', async () => {
  disk.set('/cache/my picture', Buffer.from('picture'));
  await pictures.keep({ uri: 'file:///cache/my%20picture', width: 1, height: 1 }, 'traces/1');
  expect([...disk]).toEqual([['/my documents/traces/1', Buffer.from('picture')]]);
  expect(blobUtil.excludeFromBackupKey).toHaveBeenCalledWith('file:///my%20documents/traces/1');
});

describe('names the problem', () => {
  it('of a damaged picture', async () => {
    pickerGives(Buffer.from('not a picture'), 'image/jpeg');
    await expect(pictures.pick('library')).rejects.toMatchObject({ problem: 'unreadable' });
    expect(disk.size).toBe(0);
  });

  it('of a full device, where the picker names a file that it could not write', async () => {
    pickerGives(undefined, 'image/jpg');
    blobUtil.df.mockImplementationOnce(reply => reply(null, { internal_free: '4096' }));
    await expect(pictures.pick('library')).rejects.toMatchObject({ problem: 'deviceFull' });
  });

  it('of a refused camera, without opening it', async () => {
    nativePermissions.request.mockResolvedValueOnce('blocked');
    await expect(pictures.pick('camera')).rejects.toMatchObject({ problem: 'cameraRefused' });
    expect(nativeImagePicker.launchCamera).not.toHaveBeenCalled();
  });

  it('of a device with no camera', async () => {
    pickerReplies({ errorCode: 'camera_unavailable' });
    await expect(pictures.pick('camera')).rejects.toMatchObject({ problem: 'noCamera' });
  });
});

it('encodes pixels as an upright JPEG, and leaves no file or bitmap behind', async () => {
  const size = { width: 33, height: 66 };
  const data = await halves().rotate(90).resize(size).ensureAlpha().raw().toBuffer();
  const filesBefore = [...disk.keys()];

  const decoded = await sharp(await pictures.encodeJpeg({ ...size, data }))
    .raw()
    .toBuffer();

  expect([[...decoded.subarray(0, 3)], [...decoded.subarray(-3)]]).toEqual([near(255, 0, 0), near(0, 0, 255)]);
  expect([[...disk.keys()], heldBitmaps.size]).toEqual([filesBefore, 0]);
});

it('strips the metadata that a phone adds to a JPEG, and nothing else', async () => {
  const tagged = await halves()
    .withExif({ IFD0: { Make: 'Phone' } })
    .jpeg()
    .toBuffer();
  expect(Buffer.from(withoutMetadata(new Uint8Array(tagged))).equals(await halves().jpeg().toBuffer())).toBe(true);
});
