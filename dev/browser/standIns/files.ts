import {
  DOWNLOAD_STALL_MS,
  DownloadError,
  hasSignature,
  type Download,
  type FileService,
} from '@pressleaf/app/src/domain/services';
import { fromByteArray } from 'base64-js';
import { FILE_CACHE } from '../settings';

const keyOf = (name: string): string => `/${encodeURIComponent(name)}`;
const nameOf = (key: Request): string => decodeURIComponent(new URL(key.url).pathname.slice(1));

export const base64Of = async (content: Blob | Response): Promise<string> =>
  fromByteArray(new Uint8Array(await content.arrayBuffer()));

export const chooseFile = (attributes: Record<string, string>): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

async function receive({ url, headers, kind, bytes: expected }: Download): Promise<Blob> {
  const stop = new AbortController();
  let stall = setTimeout(() => stop.abort(), DOWNLOAD_STALL_MS);
  const watchProgress = new TransformStream({
    transform(chunk, stream) {
      clearTimeout(stall);
      stall = setTimeout(() => stop.abort(), DOWNLOAD_STALL_MS);
      stream.enqueue(chunk);
    },
  });
  try {
    const response = await fetch(url, { headers, signal: stop.signal, cache: 'no-store' });
    if (response.status !== 200) throw new DownloadError(response.status);
    const bytes = new Uint8Array(await new Response(response.body?.pipeThrough(watchProgress)).arrayBuffer());
    if (!hasSignature(kind, bytes) || bytes.length !== (expected ?? bytes.length)) throw new DownloadError(null);
    return new Blob([bytes]);
  } catch (error) {
    throw error instanceof DownloadError ? error : new DownloadError(null);
  } finally {
    clearTimeout(stall);
  }
}

/** Files live in the browser's Cache Storage. Saving one to Files downloads it. */
export async function openBrowserFiles(): Promise<FileService> {
  const cache = await caches.open(FILE_CACHE);
  const uris = new Map<string, string>();
  for (const key of await cache.keys()) {
    const stored = await cache.match(key);
    if (stored) uris.set(nameOf(key), URL.createObjectURL(await stored.blob()));
  }

  async function keep(name: string, content: Blob): Promise<void> {
    await cache.put(keyOf(name), new Response(content));
    uris.set(name, URL.createObjectURL(content));
  }

  return {
    writeBase64: (name, base64) => keep(name, new Blob([Uint8Array.from(atob(base64), byte => byte.charCodeAt(0))])),
    readBase64: async name => base64Of(await fetch(uris.get(name) ?? '')),
    download: async wanted => keep(wanted.name, await receive(wanted)),
    exists: async name => uris.has(name),
    uri: name => uris.get(name) ?? '',
    async remove(name) {
      for (const stored of [...uris.keys()].filter(other => other === name || other.startsWith(`${name}/`))) {
        uris.delete(stored);
        await cache.delete(keyOf(stored));
      }
    },
    async saveToFiles({ name, shownName }) {
      const href = uris.get(name);
      if (!href) throw new Error(`There is no file named ${name}`);
      Object.assign(document.createElement('a'), { href, download: shownName }).click();
      return 'done';
    },
    async pickSvg(mostBytes) {
      const file = await chooseFile({ accept: '.svg,.svgz' });
      if (!file) return null;
      return file.size > mostBytes ? 'tooLarge' : { name: file.name, base64: await base64Of(file) };
    },
  };
}
