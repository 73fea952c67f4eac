import { deflateRawSync } from 'node:zlib';
import { Zip, ZipPassThrough } from 'fflate';

const DEFLATED = 8;

/** Pushed whole, and compressed by Node's zlib, which is several times quicker than fflate's own. */
class DeflatedFile extends ZipPassThrough {
  override compression = DEFLATED;

  protected override process(whole: Uint8Array): void {
    this.ondata(null, deflateRawSync(whole, { level: 1 }), true);
  }
}

export function zipOf(files: readonly { readonly name: string; readonly text: string }[]): Buffer {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { name, text } of files) {
    const file = new DeflatedFile(name);
    zip.add(file);
    file.push(Buffer.from(text), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}
