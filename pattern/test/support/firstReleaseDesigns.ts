import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { readDesign, type Design } from '@pressleaf/core';

/** The 12 publisher designs exactly as release 1.0.0 has them, whatever has become of them since. */
export function firstReleaseDesigns(): Design[] {
  const file = readFileSync(join(__dirname, '../fixtures/publisherDesigns-1.0.0.json.gz'));
  const documents: unknown[] = JSON.parse(gunzipSync(file).toString());
  return documents.map(document => readDesign(document));
}
