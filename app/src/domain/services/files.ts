/** A signature is the bytes that every file of the kind starts with. */
export const FILE_KINDS = {
  pdf: { mimeType: 'application/pdf', signature: [0x25, 0x50, 0x44, 0x46] },
  zip: { mimeType: 'application/zip', signature: [0x50, 0x4b] },
  png: { mimeType: 'image/png', signature: [0x89, 0x50, 0x4e, 0x47] },
  jpg: { mimeType: 'image/jpeg', signature: [0xff, 0xd8, 0xff] },
  webp: { mimeType: 'image/webp', signature: [0x52, 0x49, 0x46, 0x46] },
} as const;
export type FileKind = keyof typeof FILE_KINDS;

export const hasSignature = (kind: FileKind, firstBytes: ArrayLike<number>): boolean =>
  FILE_KINDS[kind].signature.every((byte, index) => firstBytes[index] === byte);

/** A download that receives nothing for this long is given up. */
export const DOWNLOAD_STALL_MS = 15_000;

export class DownloadError extends Error {
  /** The server's refusal. Null when the download stalled, was cut off, or was not of the expected kind. */
  readonly status: number | null;

  constructor(status: number | null) {
    super(status === null ? 'The download did not arrive whole' : `The download was refused with ${status}`);
    this.status = status;
  }
}

export interface Download {
  readonly url: string;
  readonly name: string;
  readonly kind: FileKind;
  /** Its size, where the server has told it. A file of any other size is not kept. */
  readonly bytes?: number;
  readonly headers?: Readonly<Record<string, string>>;
}

/** A stored file on its way out of the app. */
export interface OutgoingFile {
  readonly name: string;
  readonly kind: FileKind;
  /** What the recipient sees: safe as a file name, with its extension. */
  readonly shownName: string;
}

const LONGEST_SHOWN_NAME = 60;

/** Turns any title that a user typed into a file name that every file system and mail app takes. */
export function outgoingFile(name: string, kind: FileKind, title: string, suffix = ''): OutgoingFile {
  const words = title
    .normalize('NFC')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Pressleaf'];
  const stem = [...words.join(' ')].slice(0, LONGEST_SHOWN_NAME - suffix.length).join('');
  return { name, kind, shownName: `${`${stem.trim()} ${suffix}`.trim()}.${kind}` };
}

export interface PickedFile {
  readonly name: string;
  readonly base64: string;
}

/** The only files that go into the phone's backup. The others can be made again, or must not leave the device. */
export const FABRIC_PICTURES_FOLDER = 'fabricPictures';

export type Outcome = 'done' | 'cancelled';

/** Names are relative to the app's own folder, such as `patterns/<id>.pdf`. Folders are made as needed. */
export interface FileService {
  writeBase64(name: string, base64: string): Promise<void>;
  readBase64(name: string): Promise<string>;
  /** Keeps the file only when all of it arrived with status 200 and its kind's signature; else a DownloadError. */
  download(download: Download): Promise<void>;
  exists(name: string): Promise<boolean>;
  /** For an image or the PDF view. Never store it: it changes between launches. */
  uri(name: string): string;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(name: string): Promise<void>;
  saveToFiles(file: OutgoingFile): Promise<Outcome>;
  /** Lets the quilter choose a drawing in Files. Null when they back out. */
  pickSvg(mostBytes: number): Promise<PickedFile | 'tooLarge' | null>;
}
